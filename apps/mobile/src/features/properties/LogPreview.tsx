import {
  isDay,
  loggedValue,
  planChanges,
  propertyByKey,
  showChange,
  showValue,
  treeValues,
  type Day,
  type TreeEdit,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Meta } from '@/components/Text';
import { count } from '@/core/format';
import { useToday } from '@/core/use-today';
import { useCollection } from '@/stores/collection';
import { useFormats } from '@/stores/formats';

interface Props {
  edits: readonly TreeEdit[];
  day: Day;
}

interface Outcome {
  key: string;
  /** A newer value stands. */
  isPast: boolean;
  line: string;
}

/** What the save would do to each value. It leaves out those that are only confirmed. */
function useOutcomes({ edits, day }: Props): Outcome[] {
  const [today, formats] = [useToday(), useFormats()];
  const view = useCollection((all) => all);
  return (isDay(day) ? edits : []).flatMap(({ treeId, values }) => {
    const tree = view.trees.get(treeId);
    if (!tree) return [];
    return planChanges(tree, values, view, day, today)
      .filter(({ effect }) => effect !== 'confirmed')
      .map(({ change, effect }) => {
        const [key, isPast] = [change.field, effect === 'past'];
        const { text } = loggedValue(key, treeValues(tree), view);
        const now = showValue(propertyByKey(key, view.properties), text, formats);
        const result = isPast ? `the present value stays ${now}` : 'becomes the present value';
        const line = showChange(change, formats) + (day < today ? ` (${result})` : '');
        return { key, isPast, line };
      });
  });
}

function summaryOf(outcomes: readonly Outcome[], edits: readonly TreeEdit[]): string {
  if (edits.length === 1) return outcomes.map(({ line }) => line).join('; ');
  const present = outcomes.filter(({ isPast }) => !isPast).length;
  return `${count(outcomes.length, 'value')}, of which ${present} will be the present one`;
}

/** For a record of a past day, which keeps its values whether or not they are logged. */
export function RecordPreview(props: Props): ReactNode {
  const outcomes = useOutcomes(props);
  if (outcomes.length === 0) return null;
  return <Meta>{`Will record: ${summaryOf(outcomes, props.edits)}`}</Meta>;
}

/**
 * Says beforehand what a save will log, and whether the present value will change. With logging off
 * it offers to log values that would be kept nowhere, in the form's field `alwaysLog`.
 */
export function LogPreview({ edits, day }: Props): ReactNode {
  const today = useToday();
  const isLogging = useCollection((view) => view.settings.logPropertyChanges);
  const { field: alwaysLog } = useController<{ alwaysLog: boolean }>({ name: 'alwaysLog' });
  const outcomes = useOutcomes({ edits, day });
  const past = outcomes.filter(({ isPast }) => isPast);
  const logs = isLogging || (alwaysLog.value && past.length > 0);
  // A past garden is kept among the tree's former places, with or without the log.
  const kept = outcomes.filter(({ isPast, key }) => logs || !isPast || key === 'garden');
  const unkept = outcomes.length - kept.length;
  const lost = unkept === 1 ? 'This past value' : `${unkept} past values`;
  return (
    <>
      {kept.length > 0 && (logs || day < today) && (
        <Meta numberOfLines={4}>{`Will ${logs ? 'log' : 'save'}: ${summaryOf(kept, edits)}`}</Meta>
      )}
      {unkept > 0 && (
        <Meta>{`${lost} would be kept nowhere, because logging is off and a newer value stands.`}</Meta>
      )}
      {!isLogging && past.length > 0 && (
        <ChoiceRow
          label="Log it this time"
          ticked={alwaysLog.value}
          onPress={() => alwaysLog.onChange(!alwaysLog.value)}
        />
      )}
    </>
  );
}

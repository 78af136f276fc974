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

/**
 * Says beforehand what a save will log, and whether the present value will change. With logging off
 * it offers to log values that would be kept nowhere, in the form's field `alwaysLog`.
 */
export function LogPreview({ edits, day }: Props): ReactNode {
  const today = useToday();
  const formats = useFormats();
  const view = useCollection((all) => all);
  const { field: alwaysLog } = useController<{ alwaysLog: boolean }>({ name: 'alwaysLog' });
  const planned = (isDay(day) ? edits : []).flatMap(({ treeId, values }) => {
    const tree = view.trees.get(treeId);
    if (!tree) return [];
    return planChanges(tree, values, view, day, today)
      .filter(({ effect }) => effect !== 'confirmed')
      .map(({ change, effect }) => {
        const { text } = loggedValue(change.field, treeValues(tree), view);
        const now = showValue(propertyByKey(change.field, view.properties), text, formats);
        return { change, isPast: effect === 'past', now };
      });
  });
  const past = planned.filter(({ isPast }) => isPast);
  // A past garden is kept among the tree's former places, with or without the log.
  const unkept = past.filter(({ change }) => change.field !== 'garden').length;
  const isLogging = view.settings.logPropertyChanges;

  const lines = planned.map(({ change, isPast, now }) => {
    const effect = isPast ? ` (the present value stays ${now})` : ' (becomes the present value)';
    return showChange(change, formats) + (day < today ? effect : '');
  });
  const tally = `${count(planned.length, 'value')}, of which ${planned.length - past.length} will be the present one`;
  const summary = edits.length === 1 ? lines.join('; ') : day < today ? tally : '';
  const lost = unkept === 1 ? 'This past value' : `${unkept} past values`;
  return (
    <>
      {(isLogging || (alwaysLog.value && past.length > 0)) &&
        planned.length > 0 &&
        summary !== '' && <Meta numberOfLines={4}>{`Will log: ${summary}`}</Meta>}
      {!isLogging && unkept > 0 && !alwaysLog.value && (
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

import {
  planChanges,
  showChange,
  type FormSchema,
  type PropertyTexts,
  type PropertyValues,
  type Tree,
} from '@bonsai/domain';
import { useCallback, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { Column } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { RADIUS, themedStyles } from '@/core/theme';
import { useCollection } from '@/stores/collection';
import { useHistory } from '@/stores/history';
import { PastDayField } from '../common/PastDayField';
import { useFormats } from '../common/use-formats';
import { entriesAfter } from './later-entries';

interface Props {
  tree: Tree;
  schema: FormSchema<PropertyTexts, Partial<PropertyValues>>;
}

/** Says what saving the edit form will log, and lets its date be set. */
export function LogPreview({ tree, schema }: Props): ReactNode {
  const styles = useStyles();
  const formats = useFormats();
  const view = useCollection();
  const [texts, date] = useWatch<{ values: PropertyTexts; date: string }, ['values', 'date']>({
    name: ['values', 'date'],
  });
  const { value: entries = [] } = useHistory(
    useCallback(() => entriesAfter([tree.id], date), [tree.id, date]),
  );
  const edit = v.safeParse(schema, texts);
  const planned = edit.success ? planChanges(tree, edit.output, view, { date, entries }) : [];
  return (
    <Column padded gap="m" style={styles.box}>
      <Column>
        <Text kind="label" level={2}>
          Saving will log
        </Text>
        {planned.length === 0 && (
          <Meta>
            {edit.success ? 'Nothing has changed yet.' : 'What changed, once every field is valid.'}
          </Meta>
        )}
        {planned.map(({ change, set }) => (
          <Text key={change.field} kind="meta">
            {showChange(change, formats)}
            {Object.keys(set).length === 0 && ' (in the history only, as a newer value stands)'}
          </Text>
        ))}
      </Column>
      <PastDayField label="Date of the change" />
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { borderRadius: RADIUS.card, backgroundColor: palette.inset },
}));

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
import { Meta } from '@/components/Text';
import { useCollection } from '@/stores/collection';
import { useHistory } from '@/stores/history';
import { useFormats } from '@/stores/formats';
import { entriesAfter } from './later-entries';

interface Props {
  tree: Tree;
  schema: FormSchema<PropertyTexts, Partial<PropertyValues>>;
}

/** Says what saving the edit form will log. */
export function LogPreview({ tree, schema }: Props): ReactNode {
  const formats = useFormats();
  const view = useCollection((all) => all);
  const [texts, date] = useWatch<{ values: PropertyTexts; date: string }, ['values', 'date']>({
    name: ['values', 'date'],
  });
  const { value: entries = [] } = useHistory(
    useCallback(() => entriesAfter([tree.id], date), [tree.id, date]),
  );
  const edit = v.safeParse(schema, texts);
  const changes = (edit.success ? planChanges(tree, edit.output, view, { date, entries }) : []).map(
    ({ change, set }) =>
      showChange(change, formats) + (Object.keys(set).length > 0 ? '' : ' (a newer value stands)'),
  );
  return changes.length > 0 && <Meta numberOfLines={4}>{`Will log: ${changes.join('; ')}`}</Meta>;
}

import type { WorkKind } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { TextField } from '@/components/form/TextField';
import { useFirstRead } from '@/stores/history';
import { readEntriesOfType } from '@/stores/recent-details';
import { Suggestions } from '../fields/Suggestions';

interface Props {
  kind: WorkKind;
  treeIds: readonly string[];
  /** Where the form keeps them. */
  path?: string;
}

/** The few details that fit a kind of work, each offering what was used before. Key it by the type. */
export function DetailFields({ kind, treeIds, path = 'details' }: Props): ReactNode {
  const { value: entries = [] } = useFirstRead(() => readEntriesOfType(kind.type, treeIds));
  return kind.details.map(({ key, label, example, suggestions = [] }) => {
    const name = `${path}.${key}`;
    const usedBefore = entries.flatMap(({ details }) => details[key] ?? []);
    return (
      <TextField key={key} name={name} label={label} placeholder={example}>
        <Suggestions name={name} candidates={[...usedBefore, ...suggestions]} />
      </TextField>
    );
  });
}

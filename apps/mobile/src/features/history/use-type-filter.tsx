import { RECORD_TYPES, labelsOf, type RecordType } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/shallow';
import { Chip, ChipRow } from '@/components/Chip';
import { useCollection } from '@/stores/collection';

/** Gives the chosen type, and the chips that choose among those that the trees have records of. */
export function useTypeFilter(treeIds: readonly string[]): [RecordType | undefined, ReactNode] {
  const [wanted, choose] = useState<RecordType>();
  const present = useCollection(
    useShallow(({ summaries }) =>
      RECORD_TYPES.filter((type) => treeIds.some((id) => summaries.get(id)?.records[type])),
    ),
  );
  const chosen = present.find((type) => type === wanted);
  const chips = present.length > 1 && (
    <ChipRow gutter>
      <Chip label="All" chosen={!chosen} onPress={() => choose(undefined)} />
      {present.map((type) => (
        <Chip
          key={type}
          label={labelsOf(type).action}
          chosen={type === chosen}
          onPress={() => choose(type)}
        />
      ))}
    </ChipRow>
  );
  return [chosen, chips];
}

import { allKinds, kindByKey, tallyOf, type KindKey } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/shallow';
import { Chip, ChipRow } from '@/components/Chip';
import { useCollection, useKinds } from '@/stores/collection';

/** Gives the chosen type, and the chips that choose among those that the trees have records of. */
export function useTypeFilter(treeIds: readonly string[]): [KindKey | undefined, ReactNode] {
  const [wanted, choose] = useState<KindKey>();
  const kinds = useKinds();
  const keys = [...allKinds(kinds).map(({ key }) => key), 'propertyChange'];
  const present = useCollection(
    useShallow(({ summaries }) =>
      keys.filter((key) => treeIds.some((id) => tallyOf(summaries.get(id)?.records, key))),
    ),
  );
  const chosen = present.find((type) => type === wanted);
  const chips = present.length > 1 && (
    <ChipRow gutter>
      <Chip label="All" chosen={!chosen} onPress={() => choose(undefined)} />
      {present.map((type) => (
        <Chip
          key={type}
          label={kindByKey(type, kinds).name}
          chosen={type === chosen}
          onPress={() => choose(type)}
        />
      ))}
    </ChipRow>
  );
  return [chosen, chips];
}

import { allKinds, countsAs, kindByKey, tallyKeysOf, type KindKey } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/shallow';
import { Chip, ChipRow, ToggleChip } from '@/components/Chip';
import { useCollection, useKinds } from '@/stores/collection';

export interface WorkFilter {
  kind: KindKey | undefined;
  /** Leaves out the waterings that have no note, photo or detail. */
  hidesWatering: boolean;
}

interface Props {
  /** The kinds that the trees have records of. */
  offered: readonly KindKey[];
  filter: WorkFilter;
  onChange: (filter: WorkFilter) => void;
}

const ALL_WORK: WorkFilter = { kind: undefined, hidesWatering: false };

/** Gives the props of `WorkFilterChips`. A choice holds only while its chip is there to undo it. */
export function useWorkFilter(treeIds: readonly string[]): Props {
  const [wanted, onChange] = useState(ALL_WORK);
  const keys = [...allKinds(useKinds()).map(({ key }) => key), 'propertyChange'];
  const offered = useCollection(
    useShallow(({ summaries }) => {
      const counted = tallyKeysOf(treeIds, summaries);
      return keys.filter((key) => counted.some((each) => countsAs(each, key)));
    }),
  );
  const kind = offered.find((key) => key === wanted.kind);
  const hidesWatering = wanted.hidesWatering && offered.includes('water');
  return { offered, filter: offered.length > 1 ? { kind, hidesWatering } : ALL_WORK, onChange };
}

export function WorkFilterChips({ offered, filter, onChange }: Props): ReactNode {
  const kinds = useKinds();
  const { kind, hidesWatering } = filter;
  if (offered.length < 2) return null;
  return (
    <ChipRow gutter>
      {offered.includes('water') && (
        <ToggleChip
          label="Hide watering"
          on={hidesWatering}
          onPress={() => onChange({ kind: undefined, hidesWatering: !hidesWatering })}
        />
      )}
      <Chip label="All" chosen={!kind} onPress={() => onChange({ ...filter, kind: undefined })} />
      {offered.map((key) => (
        <Chip
          key={key}
          label={kindByKey(key, kinds).name}
          chosen={key === kind}
          onPress={() => onChange({ kind: key, hidesWatering: hidesWatering && key !== 'water' })}
        />
      ))}
    </ChipRow>
  );
}

import { missingDetail, recordWork, type WorkType } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Column } from '@/components/Layout';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { attempt } from '@/components/overlay/toast';
import { Meta } from '@/components/Text';
import { SPACE } from '@/core/theme';
import { openRecordForm, type Chosen } from '../navigation/destinations';
import { TreeChips } from '../tree-names/TreeChips';
import { Tile, TypeGrid } from '../kinds/TypeGrid';
import { whoOf } from '../tree-names/name-trees';
import { commitWork } from './record-work';

function QuickRecord(chosen: Chosen): ReactNode {
  const { treeIds, onSaved } = chosen;
  const record = async (type: WorkType): Promise<void> => {
    if (!closeSheet()) return;
    if (missingDetail({ type })) return openRecordForm({ ...chosen, type });
    await commitWork(type, (view, moment) =>
      recordWork(treeIds, { type, date: moment.today }, view, moment),
    );
    onSaved?.();
  };
  return (
    <Column gap="m" style={{ paddingHorizontal: SPACE.l }}>
      <Meta>One tap records it for today.</Meta>
      {treeIds.length > 1 && <TreeChips treeIds={treeIds} />}
      <TypeGrid onChoose={(type) => attempt(() => record(type))}>
        <Tile
          wide
          icon="pen"
          label="Add details"
          onPress={() => closeSheet() && openRecordForm(chosen)}
        />
      </TypeGrid>
    </Column>
  );
}

export function quickRecord(chosen: Chosen, title = whoOf(chosen.treeIds)): void {
  openSheet({ title, content: <QuickRecord {...chosen} /> });
}

import { kindOfWork, type Some, type TreeRecord } from '@bonsai/domain';
import { openMenu } from '@/components/overlay/overlays';
import { count, dotted, formatDay } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { readBatch } from '@/stores/record-groups';
import { batchAddressOf, openRecordEditor } from '../navigation/destinations';
import { deleteGroup } from './record-work';

/** For a record from a batch, each choice comes twice: this tree, or all of them. */
export async function openRecordMenu(record: TreeRecord): Promise<void> {
  const address = batchAddressOf(record);
  const others = record.batchId
    ? (await readBatch(address)).filter(({ id }) => id !== record.id)
    : [];
  const batch: Some<TreeRecord> = [record, ...others];
  const all = `all ${count(batch.length, 'tree')}`;
  const inBatch = others.length > 0;
  openMenu(dotted(kindOfWork(record, currentCollection().kinds).done, formatDay(record.date)), [
    {
      label: inBatch ? 'Edit for this tree' : 'Edit',
      onPress: () => openRecordEditor({ ...address, only: record.id }),
    },
    inBatch && { label: `Edit for ${all}`, onPress: () => openRecordEditor(address) },
    {
      label: inBatch ? 'Delete for this tree' : 'Delete',
      destructive: true,
      onPress: () => deleteGroup([record]),
    },
    inBatch && { label: `Delete for ${all}`, destructive: true, onPress: () => deleteGroup(batch) },
  ]);
}

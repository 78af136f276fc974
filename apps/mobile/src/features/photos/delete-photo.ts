import { batchKey, deleteBatchPhoto, deletePhoto, type Photo, type Write } from '@bonsai/domain';
import { openMenu } from '@/components/overlay/overlays';
import { count } from '@/core/format';
import { readHistory } from '@/stores/history';
import { readBatch, readGroup } from '@/stores/record-groups';
import { commit, onTrees } from '../saving/commit';

/** A batch's photo is on each of its trees, so the keeper chooses: this tree, or all of them. */
export async function askToDeletePhoto(photo: Photo, leave: () => void): Promise<void> {
  const { rows } = await readHistory({ table: 'records', treeIds: [photo.bonsaiId] });
  const remove = async (writes: Write[]): Promise<void> => {
    leave();
    await commit(onTrees('Photo deleted'), () => writes);
  };
  const record = rows.find(({ batchId, photoIds }) => batchId && photoIds.includes(photo.id));
  const batch = record ? await readBatch({ batch: batchKey(record), day: record.date }) : [];
  const [first, ...rest] = batch;
  if (!first || rest.length === 0) return remove(deletePhoto(photo, rows));
  const group = await readGroup([first, ...rest]);
  openMenu('Delete this photo?', [
    {
      label: `Delete for all ${count(batch.length, 'tree')}`,
      destructive: true,
      onPress: () => remove(deleteBatchPhoto(photo, group)),
    },
    {
      label: 'Delete for this tree',
      destructive: true,
      onPress: () => remove(deletePhoto(photo, rows)),
    },
  ]);
}

import { deleteBatchPhoto, deletePhoto, type Photo, type Write } from '@bonsai/domain';
import { openMenu } from '@/components/overlay/overlays';
import { count } from '@/core/format';
import { readBatchOf } from '@/stores/photo-records';
import { commit, onTrees } from '../saving/commit';

/** A batch's photo is on each of its trees, so the keeper chooses: this tree, or all of them. */
export async function askToDeletePhoto(photo: Photo, leave: () => void): Promise<void> {
  const batch = await readBatchOf(photo);
  const remove = async (writes: Write[]): Promise<void> => {
    leave();
    await commit(onTrees('Photo deleted'), () => writes);
  };
  const removeFromThisTree = (): Promise<void> => remove(deletePhoto(photo, batch.records));
  if (batch.records.length < 2) return removeFromThisTree();
  openMenu('Delete this photo?', [
    {
      label: `Delete for all ${count(batch.records.length, 'tree')}`,
      destructive: true,
      onPress: () => remove(deleteBatchPhoto(photo, batch)),
    },
    { label: 'Delete for this tree', destructive: true, onPress: removeFromThisTree },
  ]);
}

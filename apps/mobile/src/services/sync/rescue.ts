import {
  inPieces,
  leavesItsGarden,
  rescueTree,
  type OwnedTable,
  type Row,
  type SyncPage,
  type Tree,
} from '@bonsai/domain';
import type { Replica } from './replica';

/** The trees that went with their garden before this device's move out of it had arrived. */
function deletedBeforeTheirMove({ cache, view }: Replica, { deleted }: SyncPage): Tree[] {
  const { rows } = cache.current;
  const goneGardenIds = new Set<string>();
  return deleted.flatMap(({ table, id }) => {
    if (table === 'gardens') goneGardenIds.add(id);
    if (table !== 'bonsai') return [];
    const [synced, shown] = [rows.get('bonsai', id), view.getState().trees.get(id)];
    if (!synced?.gardenId || !shown || !leavesItsGarden(synced, shown)) return [];
    // A garden is listed before the trees that go with it, perhaps on an earlier page.
    const { gardenId } = synced;
    return goneGardenIds.has(gardenId) || !rows.get('gardens', gardenId) ? [shown] : [];
  });
}

/**
 * Queues those trees anew from this device's copy, which storing the page would erase. A crash
 * part-way repeats this, which is harmless.
 */
export async function rescueMovedTrees(replica: Replica, page: SyncPage): Promise<void> {
  if (!page.deleted.some(({ table }) => table === 'bonsai')) return;
  await replica.catchUp();
  const trees = deletedBeforeTheirMove(replica, page);
  if (trees.length === 0) return;
  await replica.settle(async () => {
    for (const tree of trees) {
      const read = async <T extends OwnedTable>(table: T): Promise<Row<T>[]> =>
        (await replica.read({ table, treeIds: [tree.id] })).rows;
      const owned = {
        records: await read('records'),
        todos: await read('todos'),
        photos: await read('photos'),
      };
      for (const writes of inPieces(rescueTree(tree, owned))) {
        const { newId, now } = replica.device.moment();
        const label = `Kept ${tree.name}, which had left a deleted garden`;
        await replica.outbox.add({ id: newId(), label, savedAt: now, writes });
      }
    }
  });
}

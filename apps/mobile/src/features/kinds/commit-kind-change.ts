import { rowOfKind, type WorkKind } from '@bonsai/domain';
import { currentCollection } from '@/stores/collection';
import { commit, type MakeWrites } from '../saving/commit';

/**
 * The first change of a built-in kind stores its row. Undo would delete that row, and a deleted row's
 * id cannot be used again, so that one change has none.
 */
export async function commitKindChange(
  label: string,
  kind: WorkKind,
  change: MakeWrites,
): Promise<void> {
  const { kinds } = currentCollection();
  await commit(label, change, { undoable: kinds.has(rowOfKind(kind, kinds).id) });
}

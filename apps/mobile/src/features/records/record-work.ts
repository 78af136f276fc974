import { todosMetBy, TYPE_LABELS, type TreeRecord, type WorkType } from '@bonsai/domain';
import { attempt } from '@/components/overlay/toast';
import { count, dotted } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { announce, save, type MakeWrites } from '../saving/commit';
import { whoOf } from '../tree-names/name-trees';
import { actionTodos } from '../todos/action-todos';

/** Saves new records. Where to-dos of that work are due, the Undo bar also offers to close them. */
export async function commitWork(
  type: WorkType,
  treeIds: readonly string[],
  change: MakeWrites,
): Promise<void> {
  const label = dotted(TYPE_LABELS[type].done, whoOf(treeIds));
  const { writes, undo } = await save(label, change);
  const recorded = writes
    .flatMap((write) =>
      write.op === 'create' && write.table === 'records' ? [write.row as TreeRecord] : [],
    )
    .filter((record) => record.type === type);
  const met = todosMetBy(recorded, currentCollection().openTodos.values());
  const markDone = {
    label: `Mark ${count(met.length, 'to-do')} done`,
    onPress: () => attempt(() => actionTodos(met, { recorded })),
  };
  announce(label, undo, met.length > 0 ? [markDone] : []);
}

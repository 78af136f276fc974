import {
  deleteRecords,
  labelsOf,
  todosMetBy,
  type Changes,
  type Some,
  type TreeRecord,
  type WorkType,
} from '@bonsai/domain';
import type { Action } from '@/components/Button';
import { attempt } from '@/components/overlay/toast';
import { count } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { readGroup } from '@/stores/record-groups';
import { commit, onTrees, type MakeWrites } from '../saving/commit';
import { actionTodos } from '../todos/action-todos';

function offerToMarkDone({ created }: Changes): Action[] {
  const recorded = created.records.filter(({ type }) => type !== 'propertyChange');
  const met = todosMetBy(recorded, currentCollection().openTodos.values());
  const onPress = (): void => attempt(() => actionTodos(met, { recorded }));
  return met.length > 0 ? [{ label: `Mark ${count(met.length, 'to-do')} done`, onPress }] : [];
}

/** Saves new records. Where to-dos of that work are due, the Undo bar also offers to close them. */
export async function commitWork(type: WorkType, change: MakeWrites): Promise<void> {
  await commit(onTrees(labelsOf(type).done), change, { offers: offerToMarkDone });
}

export async function deleteGroup(records: Some<TreeRecord>): Promise<void> {
  const { photos } = await readGroup(records);
  await commit(onTrees('Record deleted'), () => deleteRecords(records, photos));
}

// Every address holds all that its screen needs, so that a reload or a link shows the same screen.
import {
  batchKey,
  type Day,
  type KindKey,
  type Photo,
  type Todo,
  type TreeRecord,
} from '@bonsai/domain';
import { router } from 'expo-router';
import { openForm } from './after-saving';
import { listing } from './listed-ids';

/** The trees that there were at the tap. */
export interface Chosen {
  treeIds: readonly string[];
  onSaved?: (() => void) | undefined;
}

/** The day says where in the history to look for the batch. */
export type BatchAddress = { batch: string; day: Day };

/** Without `only`, the edit is for every record of the batch. */
export type RecordEditAddress = BatchAddress & { only?: string; from?: 'batch' | 'bar' };

export function batchAddressOf(record: TreeRecord): BatchAddress {
  return { batch: batchKey(record), day: record.date };
}

export function openGarden(id: string, tab = 'trees'): void {
  router.navigate({ pathname: '/garden/[id]', params: { id, tab } });
}

/** Opens a garden on the trees that have not been watered on this day or since. */
export function openUnwatered(id: string, unwatered: Day): void {
  router.navigate({ pathname: '/garden/[id]', params: { id, unwatered } });
}

export function openWalkOrder(garden: string): void {
  router.navigate({ pathname: '/own-order', params: { garden } });
}

export function openTree(id: string): void {
  router.navigate({ pathname: '/tree/[id]', params: { id } });
}

export function openTreeEditor(id: string): void {
  router.navigate({ pathname: '/tree/edit', params: { id } });
}

export function openNewTree(garden: string): void {
  router.navigate({ pathname: '/tree/new', params: { garden } });
}

/** With `todo`, saving the form also actions that to-do. */
export function openRecordForm({
  treeIds,
  onSaved,
  type,
  day,
  todo,
}: Chosen & { type?: KindKey | undefined; day?: Day | undefined; todo?: string }): void {
  const query = new URLSearchParams({
    ...(type && { type }),
    ...(day && { day }),
    ...(todo && { todo }),
  }).toString();
  const trees = listing(treeIds);
  openForm(query ? `/record/new?${query}${trees}` : `/record/new${trees}`, onSaved);
}

function partAddress(address: RecordEditAddress, treeIds: readonly string[] | undefined): string {
  return new URLSearchParams(address).toString() + (treeIds ? listing(treeIds) : '');
}

/** With `treeIds`, it opens only their part of the batch. */
export function openBatch(record: TreeRecord, treeIds?: readonly string[]): void {
  router.navigate(`/record/batch?${partAddress(batchAddressOf(record), treeIds)}`);
}

export function openRecordEditor(address: RecordEditAddress, treeIds?: readonly string[]): void {
  router.navigate(`/record/edit?${partAddress(address, treeIds)}`);
}

export function openTodoForm({ treeIds, onSaved, day }: Chosen & { day?: Day }): void {
  const trees = listing(treeIds);
  openForm(day ? `/todo/new?day=${day}${trees}` : `/todo/new${trees}`, onSaved);
}

export function openTodoEditor(todos: readonly Todo[]): void {
  router.navigate(`/todo/edit${listing(todos.map(({ id }) => id))}`);
}

export function openMeasuringRound({ treeIds, onSaved }: Chosen): void {
  openForm(`/measure${listing(treeIds)}`, onSaved);
}

export function openPhoto({ id, bonsaiId }: Photo): void {
  router.navigate({ pathname: '/photo', params: { tree: bonsaiId, id } });
}

export function openSubstrateEditor(id: string): void {
  router.navigate({ pathname: '/substrate', params: { id } });
}

export function openNewSubstrate(onAdded?: (id: string) => void): void {
  openForm('/substrate', (id) => id && onAdded?.(id));
}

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

/** What follows the `?` in an address that also lists ids. Absent values are left out. */
function queryWith(
  params: Record<string, string | undefined>,
  ids: readonly string[] = [],
): string {
  const given = Object.entries(params).flatMap(([name, value]) => (value ? [[name, value]] : []));
  return new URLSearchParams(given).toString() + (ids.length > 0 ? listing(ids) : '');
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
  openForm(`/record/new?${queryWith({ type, day, todo }, treeIds)}`, onSaved);
}

/** With `treeIds`, it opens only their part of the batch. */
export function openBatch(record: TreeRecord, treeIds?: readonly string[]): void {
  router.navigate(`/record/batch?${queryWith(batchAddressOf(record), treeIds)}`);
}

export function openRecordEditor(address: RecordEditAddress, treeIds?: readonly string[]): void {
  router.navigate(`/record/edit?${queryWith(address, treeIds)}`);
}

export function openTodoForm({ treeIds, onSaved, day }: Chosen & { day?: Day }): void {
  openForm(`/todo/new?${queryWith({ day }, treeIds)}`, onSaved);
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

export function openStory(id: string): void {
  router.navigate({ pathname: '/tree/story', params: { id } });
}

export function openTreeTodos(id: string): void {
  router.navigate({ pathname: '/tree/[id]', params: { id, tab: 'todos' } });
}

export function openTimeline(id: string, key: string): void {
  router.navigate({ pathname: '/tree/property', params: { id, key } });
}

/** Adds a value to a property's timeline, or with `entry` corrects one. */
export function openValueForm(id: string, key: string, entry?: string): void {
  router.navigate({ pathname: '/tree/value', params: { id, key, ...(entry && { entry }) } });
}

export function openThenAndNow(id: string): void {
  router.navigate({ pathname: '/tree/then-and-now', params: { id } });
}

export function openOwnPropertyForm(id?: string): void {
  router.navigate({ pathname: '/own-property', params: { ...(id && { id }) } });
}

export function openKinds(): void {
  router.navigate('/kinds');
}

/** Without a key, it adds a kind. */
export function openKindForm(key?: KindKey): void {
  router.navigate({ pathname: '/kind', params: key ? { key } : {} });
}

export function openRepottingRound({ treeIds, onSaved }: Chosen): void {
  openForm(`/record/repot${listing(treeIds)}`, onSaved);
}

/** The round for a repot that is recorded already. With `treeIds`, only for their part of it. */
export function openNewPots(repot: TreeRecord, treeIds?: readonly string[]): void {
  router.navigate(`/record/pots?${queryWith(batchAddressOf(repot), treeIds)}`);
}

export function openImport(): void {
  router.navigate('/import');
}

/** Not `/export`, which a reload would take for the server's own route. */
export function openExport(): void {
  router.navigate('/export-everything');
}

export function openUnsent(): void {
  router.navigate('/unsent');
}

export function openServerAddress(): void {
  router.navigate('/server-address');
}

/** Closes a form onto the tree's page, whether or not the form was opened from there. */
export function returnToTree(id: string): void {
  router.dismissTo(`/tree/${id}`);
}

export function returnToGardens(): void {
  router.dismissTo('/');
}

export function returnToSettings(): void {
  router.dismissTo('/settings');
}

import type { Photo, RecordGroup, Substrate, Todo, TreeRecord, WorkType } from '@bonsai/domain';
import { router } from 'expo-router';
import { handoff } from './handoff';

/** The trees that there were at the tap. */
export interface Chosen {
  treeIds: readonly string[];
  onSaved?: (() => void) | undefined;
}

export interface Correction {
  group: RecordGroup;
  leaveBatch: boolean;
  /** Where to go after saving, if not back. */
  leave?: () => void;
}

export const recordForm = handoff<Chosen & { type?: WorkType }>('/record/new');
export const recordEditor = handoff<Correction>('/record/edit');
export const batchPage = handoff<{ record: TreeRecord }>('/record/batch');
export const todoForm = handoff<Chosen & { todos?: readonly Todo[] }>('/todo');
export const measuringRound = handoff<Chosen>('/measure');
export const photoPage = handoff<{ photo: Photo }>('/photo');
export const substrateForm = handoff<{ substrate?: Substrate; onAdded?: (id: string) => void }>(
  '/substrate',
);

export const openGarden = (id: string, tab = 'trees'): void =>
  router.navigate(`/garden/${id}?tab=${tab}`);
export const openTree = (id: string): void => router.navigate(`/tree/${id}`);
export const openTreeEditor = (id: string): void => router.navigate(`/tree/edit?id=${id}`);
export const openNewTree = (gardenId: string): void =>
  router.navigate(`/tree/edit?garden=${gardenId}`);

import { collectionOf, DEFAULT_SETTINGS } from '@bonsai/domain';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { CollectionState } from '@/services/sync/replica';
import { FIRST_REVISIONS } from '@/services/sync/revisions';
import { useSession } from './session';

/** What a screen reads in the moment between signing out and being taken away. */
const SIGNED_OUT = createStore<CollectionState>(() => ({
  ...collectionOf(() => new Map(), DEFAULT_SETTINGS),
  openTodos: new Map(),
  summaries: new Map(),
  unsent: [],
  synced: false,
  progress: null,
  revisions: FIRST_REVISIONS,
}));

/** A part of the signed-in account's collection, unsent changes included. It follows every change. */
export function useCollection<Part>(select: (view: CollectionState) => Part): Part {
  return useStore(useSession(({ account }) => account?.replica.view) ?? SIGNED_OUT, select);
}

/** The keeper's kinds of work, for `allKinds`, `kindOfWork` and `kindByKey`. */
export function useKinds(): CollectionState['kinds'] {
  return useCollection((view) => view.kinds);
}

/** What a tree's garden and substrate are named from. */
export function useNames(): Pick<CollectionState, 'gardens' | 'substrates'> {
  return useCollection(useShallow(({ gardens, substrates }) => ({ gardens, substrates })));
}

/** The collection as it is now, for what a tap starts. A render that called it would go stale. */
export function currentCollection(): CollectionState {
  return (useSession.getState().account?.replica.view ?? SIGNED_OUT).getState();
}

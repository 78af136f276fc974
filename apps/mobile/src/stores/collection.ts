import { DEFAULT_SETTINGS } from '@bonsai/domain';
import { create } from 'zustand';
import type { CollectionState } from '@/services/sync/replica';

/** The signed-in account's gardens, trees, mixes and settings, unsent changes included. */
export const useCollection = create<CollectionState>(() => ({
  gardens: new Map(),
  trees: new Map(),
  substrates: new Map(),
  settings: DEFAULT_SETTINGS,
  openTodos: new Map(),
  summaries: new Map(),
  unsent: [],
  synced: false,
  progress: null,
  revision: 0,
}));

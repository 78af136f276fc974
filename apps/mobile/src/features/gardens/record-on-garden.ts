import { inWalkOrder, type Tree } from '@bonsai/domain';
import { dotted } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { quickRecord } from '../records/quick-record';

/** Sheets and rounds list their trees as the keeper walks past them, however the list is sorted. */
export function walkedIds(trees: readonly Tree[]): string[] {
  return inWalkOrder(trees, currentCollection().gardens).map(({ id }) => id);
}

/** `narrowing` says what a filter has left of the garden's trees, and is empty for all of them. */
export function recordOnGarden(name: string, trees: readonly Tree[], narrowing = ''): void {
  quickRecord({ treeIds: walkedIds(trees) }, dotted(name, narrowing));
}

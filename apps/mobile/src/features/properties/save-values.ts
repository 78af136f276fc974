import { changeTrees, existingTrees, type EditOptions, type TreeEdit } from '@bonsai/domain';
import type { Label } from '@/services/sync/replica';
import { currentDay } from '@/core/clock';
import { currentCollection } from '@/stores/collection';
import { commit } from '../saving/commit';

/** Saves what a form of properties holds. */
export async function saveValues(
  label: Label,
  edits: readonly TreeEdit[],
  options: EditOptions,
): Promise<void> {
  const { day = currentDay(), alwaysLog } = options;
  const isUnlogged = !alwaysLog && !currentCollection().settings.logPropertyChanges;
  const unchanged =
    isUnlogged && day < currentDay()
      ? 'Nothing was kept, because logging is off.'
      : 'Nothing changed.';
  await commit(
    label,
    (view, moment) => {
      if (edits.length > 0)
        existingTrees(
          edits.map(({ treeId }) => treeId),
          view,
        );
      return changeTrees(edits, view, moment, options);
    },
    { unchanged },
  );
}

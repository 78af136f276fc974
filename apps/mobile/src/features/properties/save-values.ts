import { enterValues, type EditOptions, type TreeEdit } from '@bonsai/domain';
import type { Label } from '@/services/sync/replica';
import { currentDay } from '@/core/clock';
import { currentCollection } from '@/stores/collection';
import { commit } from '../saving/commit';

/** Saves what a form of properties holds. */
export async function saveValues(
  label: Label,
  edits: readonly TreeEdit[],
  options: EditOptions,
  change = enterValues,
): Promise<void> {
  const { day = currentDay(), alwaysLog } = options;
  const isUnlogged = !alwaysLog && !currentCollection().settings.logPropertyChanges;
  const unchanged =
    isUnlogged && day < currentDay()
      ? 'Nothing was kept, because logging is off.'
      : 'Nothing changed.';
  await commit(label, (view, moment) => change(edits, view, moment, options), { unchanged });
}

import type { Moment, Write } from '@bonsai/domain';
import type { Action } from '@/components/Button';
import { attempt, showToast } from '@/components/overlay/toast';
import { feelSaved } from '@/core/touch-feedback';
import { moment } from '@/services/device/moment';
import type { CollectionState } from '@/services/sync/replica';
import { currentCollection } from '@/stores/collection';
import { currentAccount } from '@/stores/session';

/** One domain function, given the collection as it is at the tap. */
export type MakeWrites<Writes extends Write[] = Write[]> = (
  view: CollectionState,
  moment: Moment,
) => Writes;

/** Stores a change and starts sending it. Gives its writes, and those that would take it back. */
export async function save<Writes extends Write[]>(
  label: string,
  change: MakeWrites<Writes>,
): Promise<{ writes: Writes; undo: Write[] }> {
  const account = currentAccount();
  const writes = change(currentCollection(), moment());
  const undo = await account.replica.save(label, writes);
  void account.syncNow();
  return { writes, undo };
}

/** Tells that a change is saved, with Undo when there is a way back. */
export function announce(label: string, undo: Write[] = [], further: Action[] = []): void {
  const takeBack = async (): Promise<void> => {
    await save(`Undo: ${label}`, () => undo);
    showToast({ message: 'Undone' });
  };
  feelSaved();
  if (undo.length === 0) return showToast({ message: label });
  showToast({
    message: label,
    actions: [...further, { label: 'Undo', onPress: () => attempt(takeBack) }],
  });
}

/** Saves a change and offers Undo. A change that turns out to be none passes in silence. */
export async function commit(label: string, change: MakeWrites): Promise<void> {
  const { writes, undo } = await save(label, change);
  if (writes.length > 0) announce(label, undo);
}

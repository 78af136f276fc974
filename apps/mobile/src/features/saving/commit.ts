import { SubjectGone, type Changes, type Moment, type Write } from '@bonsai/domain';
import type { Action } from '@/components/Button';
import { attempt, showToast, useToast } from '@/components/overlay/toast';
import { dotted } from '@/core/format';
import { feelSaved } from '@/core/touch-feedback';
import { moment } from '@/services/device/moment';
import type { CollectionState, Label, Saved } from '@/services/sync/replica';
import { currentCollection } from '@/stores/collection';
import { currentAccount } from '@/stores/session';
import { whoOf } from '../tree-names/name-trees';

/** One domain function, given the collection as it is at the tap. */
export type MakeWrites<Writes extends Write[] = Write[]> = (
  view: CollectionState,
  moment: Moment,
) => Writes;

interface BarOptions {
  /** What the bar offers beside Undo. */
  offers?: (changes: Changes) => Action[];
  /** What the bar says when nothing changed. Without it, there is no bar then. */
  unchanged?: string;
  /** False where Undo would delete a tree or a substrate, which nothing brings back. */
  undoable?: boolean;
}

/** A label that names the trees that really changed, such as "Watered · 12 trees". */
export function onTrees(what: string): Label {
  return ({ treeIds }) => dotted(what, whoOf(treeIds));
}

/**
 * Stores a change and starts sending it, with no bar. It throws if the change's subject is gone, so
 * that a form stays open with the reason.
 */
export async function save<Writes extends Write[]>(
  label: Label,
  change: MakeWrites<Writes>,
): Promise<Saved & { writes: Writes }> {
  const account = currentAccount();
  const writes = change(currentCollection(), moment());
  const saved = await account.replica.save(label, writes);
  // An Undo that stayed on the screen would seem to take back this change.
  if (!saved.changes.isEmpty && useToast.getState()?.actions) showToast(null);
  void account.syncNow();
  return { ...saved, writes };
}

const DIRECTIONS = {
  Undo: { done: 'undone', whole: 'Undone', opposite: 'Redo' },
  Redo: { done: 'redone', whole: 'Redone', opposite: 'Undo' },
} as const;

/** The button that takes a save back. Its own save can be taken back in turn. */
function takingBack(direction: keyof typeof DIRECTIONS, label: string, undo: Write[]): Action[] {
  const { done, whole, opposite } = DIRECTIONS[direction];
  const takeBack = async (): Promise<void> => {
    const saved = await save(`${direction}: ${label}`, () => undo).catch((error: unknown) => {
      if (!(error instanceof SubjectGone)) throw error;
    });
    if (!saved || saved.changes.isEmpty) {
      return showToast({ message: `Not ${done}: it has been changed since.` });
    }
    const partly = `Partly ${done}: the rest has been changed since.`;
    showBar(saved.changes.isPartial ? partly : whole, takingBack(opposite, label, saved.undo));
  };
  return undo.length > 0 ? [{ label: direction, onPress: () => attempt(takeBack) }] : [];
}

function showBar(message: string, actions: Action[]): void {
  showToast({ message, ...(actions.length > 0 && { actions }) });
}

/** Saves as `save` does, and tells in the bar what really changed, with Undo. */
export async function commit<Writes extends Write[]>(
  label: Label,
  change: MakeWrites<Writes>,
  { offers, unchanged, undoable = true }: BarOptions = {},
): Promise<Saved & { writes: Writes }> {
  const saved = await save(label, change);
  if (saved.changes.isEmpty) {
    if (unchanged) showToast({ message: unchanged });
    return saved;
  }
  feelSaved();
  const undo = takingBack('Undo', saved.label, undoable ? saved.undo : []);
  showBar(saved.label, [...(offers?.(saved.changes) ?? []), ...undo]);
  return saved;
}

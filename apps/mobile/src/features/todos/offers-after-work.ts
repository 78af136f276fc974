import { todosMetBy, type Changes, type Some, type TreeRecord } from '@bonsai/domain';
import type { Action } from '@/components/Button';
import { attempt } from '@/components/overlay/toast';
import { count } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { batchAddressOf, openNewPots, openRecordEditor } from '../navigation/destinations';
import { commitAction } from './commit-action';
import { followUpOffers } from './follow-ups';

/** As many as fit on the bar's two lines with Undo. One that is left out comes after the next tap. */
const MOST_OFFERS = 4;

export const workIn = ({ created }: Changes): TreeRecord[] =>
  created.records.filter(({ type }) => type !== 'propertyChange');

/** Planning what follows and marking to-dos done each leave the other offers on the bar. */
function offersFor(recorded: Some<TreeRecord>, isFollowedUp: boolean): Action[] {
  const [first, another] = recorded;
  const met = todosMetBy(recorded, currentCollection().openTodos.values());
  const markDone = (): Promise<void> =>
    commitAction(met, { recorded }, () => offersFor(recorded, isFollowedUp));
  const edit = (): void => openRecordEditor({ ...batchAddressOf(first), from: 'bar' });
  const lacksPots = first.type === 'repot' && recorded.every(({ potting }) => potting.length === 0);
  return [
    ...(isFollowedUp ? [] : followUpOffers(recorded, () => offersFor(recorded, true))),
    met.length > 0 && {
      label: `Mark ${count(met.length, 'to-do')} done`,
      onPress: () => attempt(markDone),
    },
    lacksPots && { label: another ? 'New pots' : 'New pot', onPress: () => openNewPots(first) },
    first.notes === '' && first.photoIds.length === 0 && { label: 'Note or photo', onPress: edit },
  ]
    .filter((offer) => offer !== false)
    .slice(0, MOST_OFFERS);
}

/** What fits after the work that a save recorded. The bar puts the last of them beside Undo. */
export function offersAfter(changes: Changes): Action[] {
  const [first, ...rest] = workIn(changes);
  return first ? offersFor([first, ...rest], false) : [];
}

import type { Day } from '../model/day';
import { nextDueOn } from '../model/next-due';
import type { Todo } from '../model/rows';
import type { Done, Update } from '../wire/writes';

/**
 * What an Action or a Skip makes of a to-do as it is stored by now, with any edit that came first. One
 * that does not repeat is closed. One that repeats stays open and moves on, but never back behind the
 * day that another device has meanwhile moved it to.
 */
function settleAction(stored: Todo, set: Partial<Todo>, { on, wasDueOn }: Done): Todo {
  const { completionId = null, doneRecordId = null, outcome = null } = set;
  const overtaken = { ...stored, completionId: null };
  if (stored.status === 'done') {
    // Work that was done outweighs a Skip, whichever arrives first.
    const isWorkAfterSkip = stored.outcome !== null && outcome === null;
    return isWorkAfterSkip ? { ...stored, outcome, doneRecordId, completionId } : overtaken;
  }
  const dueOn = nextDueOn({ ...stored, dueOn: wasDueOn }, on);
  if (dueOn === null) return { ...stored, status: 'done', outcome, doneRecordId, completionId };
  if (stored.dueOn !== wasDueOn && stored.dueOn >= dueOn) return overtaken;
  return { ...stored, dueOn, countedFrom: on, completionId };
}

/** An edit that an Action overtook leaves the to-do due as if the edit had arrived first. */
function settleEdit(edited: Todo, stored: Todo, set: Partial<Todo>, wasDueOn: Day): Todo {
  const { countedFrom, dueOn, status } = stored;
  if (status === 'done' || countedFrom === null || dueOn === wasDueOn || set.dueOn) return edited;
  const next = (todo: Todo): Day | null => nextDueOn({ ...todo, dueOn: wasDueOn }, countedFrom);
  // A day that a keeper has chosen since the Action stays.
  return next(stored) === dueOn ? { ...edited, dueOn: next(edited) ?? dueOn } : edited;
}

/** Postponing only ever moves an open to-do later, so the latest day stands in any order of arrival. */
function settlePostponement(stored: Todo, set: Partial<Todo>): Todo {
  const { dueOn = stored.dueOn, completionId = null } = set;
  if (stored.status === 'done' || stored.dueOn > dueOn) return stored;
  return { ...stored, dueOn, completionId: stored.dueOn === dueOn ? null : completionId };
}

/** What an update makes of a to-do: an Action or a Skip, a postponement, or an edit. */
export function settleTodo(edited: Todo, stored: Todo, write: Update<'todos'>): Todo {
  const { set, done, postponed, wasDueOn } = write;
  if (done) return settleAction(stored, set, done);
  if (postponed) return settlePostponement(stored, set);
  return wasDueOn ? settleEdit(edited, stored, set, wasDueOn) : edited;
}

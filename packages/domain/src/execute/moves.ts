import { dequal } from 'dequal';
import { NIL } from 'uuid';
import { FIRST_DAY, instantOf, type Day } from '../model/day';
import { LIMITS } from '../model/limits';
import type { Tree } from '../model/rows';
import type { ChangeEntry } from '../model/timeline';
import type { Move } from '../model/tree-places';
import { knownAsOf, type Known } from '../model/tree-values';
import { update, type Update } from '../wire/writes';
import { knownBy, supersededOn } from './dated-values';

const GARDEN = 'garden';

/** Where a tree has stood: its moves, and the garden that follows the last of them. */
type Places = Pick<Tree, 'moves' | 'gardenId'>;

/** A move that a wrong clock dated after this one is taken to be of the same day. */
function movedTo({ moves, gardenId }: Places, target: string | null, when: Known): Move[] {
  if (target === gardenId) return moves;
  const earlier = moves.map((move) => (move.day > when.day ? { ...move, day: when.day } : move));
  return [...earlier, { gardenId, ...when }];
}

/**
 * Puts in a stay that is over. It lasts until the next move, or with none until `knownOn`, the day as
 * of which the present garden is known.
 */
function withPastStay(
  { moves, gardenId }: Places,
  stay: string | null,
  from: Known,
  knownOn: Day,
): Move[] {
  const earlier = moves.filter(({ day }) => day <= from.day);
  const [next = { gardenId, day: knownOn, savedAt: from.savedAt }, ...later] = moves.slice(
    earlier.length,
  );
  return [...earlier, { gardenId: next.gardenId, ...from }, { ...next, gardenId: stay }, ...later];
}

/** Takes out the moves of one save. The stay before them then lasts until the next move. */
function withoutMovesOf({ moves, gardenId }: Places, savedAt: string): Places {
  const kept: Move[] = [];
  let dropped: Move | undefined;
  for (const move of moves) {
    if (move.savedAt === savedAt) {
      dropped ??= move;
      continue;
    }
    kept.push(dropped ? { ...move, gardenId: dropped.gardenId } : move);
    dropped = undefined;
  }
  return { moves: kept, gardenId: dropped ? dropped.gardenId : gardenId };
}

/** Putting back what was known before the last move, or redating it, takes that move back. */
function movesAfterPutBack(before: Tree, after: Tree, known: Known | undefined): Move[] {
  const last = before.moves.at(-1);
  const isEarlier = (move: Move): boolean =>
    !known ||
    (known.day === move.day
      ? instantOf(known.savedAt) < instantOf(move.savedAt)
      : known.day < move.day);
  const takesBack =
    last &&
    (last.savedAt === known?.savedAt || (after.gardenId !== before.gardenId && isEarlier(last)));
  const places = takesBack ? { moves: before.moves.slice(0, -1), gardenId: last.gardenId } : before;
  const when = known ?? last;
  return when ? movedTo(places, after.gardenId, { day: when.day, savedAt: when.savedAt }) : [];
}

/**
 * Makes a move of every change of garden, whoever sends it. `after` is the tree once the later day has
 * been let stand, and `named` the garden that the write asked for. A write that sets `moves` itself is
 * taken at its word.
 */
export function withMoves(before: Tree, after: Tree, write: Update<'bonsai'>, now: string): Tree {
  const { gardenId: named, moves: given, propertyDays } = write.set;
  if (named === undefined || given) return after;
  const later = supersededOn(before, GARDEN, write, now);
  const when = knownBy(before, GARDEN, write, now);
  const moves =
    propertyDays && !write.asOf
      ? movesAfterPutBack(before, after, knownAsOf(after, GARDEN))
      : later
        ? withPastStay(before, named, when, later)
        : movedTo(before, after.gardenId, when);
  const { previousGardenId } = later ? before : after;
  return { ...after, previousGardenId, moves: moves.slice(-LIMITS.moves) };
}

/**
 * A tree's moves once garden entries were redated, corrected or deleted. `touched` are those entries
 * as they were, `entries` all that there are now, and `gardenId` the present garden.
 */
export function placesAfterEntries(
  tree: Tree,
  touched: readonly ChangeEntry[],
  entries: readonly ChangeEntry[],
  gardenId: string | null,
  known: Known | undefined,
): Pick<Tree, 'moves' | 'previousGardenId'> {
  let places: Places = tree;
  for (const { id, createdAt: savedAt } of touched) {
    const entry = entries.find((each) => each.id === id);
    const { to = '', toId = null } = entry?.change ?? {};
    // An entry that has only its garden's name cannot be placed again.
    if (to !== '' && !toId) continue;
    places = withoutMovesOf(places, savedAt);
    if (!entry) continue;
    const when = { day: entry.date, savedAt };
    places =
      known && known.day > when.day
        ? { ...places, moves: withPastStay(places, toId, when, known.day) }
        : { gardenId: toId, moves: movedTo(places, toId, when) };
  }
  const moves = known
    ? movedTo(places, gardenId, { day: known.day, savedAt: known.savedAt })
    : places.moves;
  const last = moves.at(-1);
  return {
    moves: moves.slice(-LIMITS.moves),
    previousGardenId: last ? (last.gardenId ?? NIL) : null,
  };
}

/** A tree whose garden is deleted moves out of it, though never before it has arrived. */
export function outOfGarden(tree: Tree, now: string, made?: Known): Tree {
  const set = { gardenId: null };
  const write = update('bonsai', tree, set);
  const dated =
    made && made.day >= (knownAsOf(tree, GARDEN)?.day ?? FIRST_DAY)
      ? { ...write, set: { ...set, updatedAt: made.savedAt }, asOf: made.day }
      : write;
  return withMoves(tree, { ...tree, ...set }, dated, now);
}

/** Whether putting back a tree's garden with its day also takes back this change of its moves. */
export function movesFollowGarden(before: Tree, after: Tree): boolean {
  const known = (tree: Tree): unknown[] => [tree.gardenId, knownAsOf(tree, GARDEN)];
  return !dequal(known(before), known(after));
}

import type { Collection } from '../model/collection';
import { FIRST_DAY, instantOf, LAST_DAY, type Day } from '../model/day';
import type { Tree, TreeRecord } from '../model/rows';
import type { Move } from '../model/tree-places';
import { ALL_TREES, FORMER_TREES, UNASSIGNED } from './gardens';

type Saved = Pick<TreeRecord, 'bonsaiId' | 'date' | 'createdAt'>;

/** Narrows a read of records to a part of each tree's history. */
export interface RecordScope {
  /** The last of these days on which the tree can have a record in the scope, if any. */
  lastDayWithin(treeId: string, from: Day, until: Day): Day | undefined;
  holds(record: Saved): boolean;
}

/** On the day of a move, the order of saving decides. */
const isBefore = ({ date, createdAt }: Saved, move: Move): boolean =>
  date === move.day ? instantOf(createdAt) < instantOf(move.savedAt) : date < move.day;

/** The gardens that a tree has stood in, oldest first. The one at an index ends with that move. */
export function placesOf({ moves, gardenId }: Tree): string[] {
  return [...moves.map((move) => move.gardenId), gardenId].map((id) => id ?? UNASSIGNED);
}

/** Where a tree stood when this work was done. */
function gardenOfRecord(record: Saved, tree: Tree): string {
  const next = tree.moves.find((move) => isBefore(record, move));
  return (next ?? tree).gardenId ?? UNASSIGNED;
}

/** The trees whose past belongs to a garden's history, former trees included. */
export function treesEverIn(gardenId: string, trees: Collection['trees']): Tree[] {
  return [...trees.values()].filter((tree) =>
    gardenId === FORMER_TREES
      ? tree.departure !== null
      : gardenId === ALL_TREES || placesOf(tree).includes(gardenId),
  );
}

/** Whether a row of home stands for a place, where a tree is only for a time. */
export const isPlace = (gardenId: string): boolean =>
  gardenId !== ALL_TREES && gardenId !== FORMER_TREES;

/** The work that was done in a garden: each tree's records within its stays there. */
export function workDoneIn(gardenId: string, trees: Collection['trees']): RecordScope | undefined {
  if (!isPlace(gardenId)) return undefined;
  return {
    lastDayWithin(treeId, from, until) {
      const tree = trees.get(treeId);
      if (!tree) return undefined;
      let last: Day | undefined;
      placesOf(tree).forEach((place, index) => {
        const arrived = tree.moves[index - 1]?.day ?? FIRST_DAY;
        const left = tree.moves[index]?.day ?? LAST_DAY;
        if (place === gardenId && arrived <= until && left >= from) {
          last = left < until ? left : until;
        }
      });
      return last;
    },
    holds(record) {
      const tree = trees.get(record.bonsaiId);
      return !!tree && gardenOfRecord(record, tree) === gardenId;
    },
  };
}

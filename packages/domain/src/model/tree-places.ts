import { NIL } from 'uuid';
import * as v from 'valibot';
import {
  choiceField,
  dayField,
  idField,
  mapField,
  objectMessage,
  optionalList,
  orderField,
  orEmpty,
  orNull,
  textField,
  timeField,
} from './fields';
import { LIMITS } from './limits';

/** Why a tree is no longer kept, as a form and a history name it. */
export const DEPARTURE_LABELS = { died: 'Died', sold: 'Sold', given: 'Given away' } as const;

export type DepartureReason = keyof typeof DEPARTURE_LABELS;
export const DEPARTURE_REASONS = Object.keys(DEPARTURE_LABELS) as readonly DepartureReason[];

export const DEPARTURE_FIELDS = {
  reason: choiceField('Reason', DEPARTURE_REASONS),
  day: dayField('Date'),
  note: orEmpty(textField('Note', LIMITS.departureNote)),
};

const departure = v.strictObject(DEPARTURE_FIELDS, objectMessage);

const move = v.strictObject(
  {
    /** The garden that the tree left. */
    gardenId: orNull(idField),
    day: dayField('Date'),
    /** Tells the work of that day in the old garden from the work in the new one. */
    savedAt: timeField,
  },
  objectMessage,
);

export type Departure = v.InferOutput<typeof departure>;
export type Move = v.InferOutput<typeof move>;

const TOO_MANY_MOVES = `A tree keeps at most ${LIMITS.moves} moves`;
const TOO_MANY_TAGS = `A tree takes at most ${LIMITS.treeTags} tags`;

/** The fields that place a tree within the collection, now and in the past. */
export const TREE_PLACE_FIELDS = {
  /** Oldest first. The tree's `gardenId` covers the time since the last one. */
  moves: optionalList(move, LIMITS.moves, TOO_MANY_MOVES),
  tagIds: optionalList(idField, LIMITS.treeTags, TOO_MANY_TAGS),
  /** Set while the tree is no longer kept. */
  departure: orNull(departure),
  /** Its place in the order in which the keeper walks each garden, by `walkKeyOf`. */
  walkIndexes: mapField(textField('Garden'), orderField, LIMITS.treeWalks),
};

/** The nil UUID stands for no garden. */
export const walkKeyOf = ({ gardenId }: { gardenId: string | null }): string => gardenId ?? NIL;

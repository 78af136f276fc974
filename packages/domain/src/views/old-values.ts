import type { Collection } from '../model/collection';
import type { Day } from '../model/day';
import { groupBy } from '../model/group-by';
import type { PropertyChange, TreeRecord } from '../model/rows';
import { changesOn, inOrder, isChangeEntry, timelineOf, type Point } from '../model/timeline';

/**
 * The change that each entry shows, by its id. An entry is not rewritten when another is put before
 * it, so its old value comes from its timeline. `entries` are all the change entries of their trees.
 */
export function shownChanges(
  entries: readonly TreeRecord[],
  collection: Pick<Collection, 'trees' | 'gardens' | 'substrates'>,
): Map<string, PropertyChange> {
  const timelines = groupBy(entries.filter(isChangeEntry), (e) => e.bonsaiId + e.change.field);
  return new Map(
    [...timelines.values()].flatMap((ofProperty) => {
      const [{ bonsaiId, change }] = ofProperty;
      const tree = collection.trees.get(bonsaiId);
      return tree ? [...changesOn(timelineOf(tree, change.field, ofProperty, collection))] : [];
    }),
  );
}

/** Which value would be the present one if an entry had this day and text, to be said beforehand. */
export function presentAfter(timeline: readonly Point[], corrected: Point, today: Day): string {
  const others = timeline.filter(
    ({ entry, day }) => entry?.id !== corrected.entry?.id && day <= today,
  );
  return inOrder([...others, corrected], undefined).at(-1)?.text ?? '';
}

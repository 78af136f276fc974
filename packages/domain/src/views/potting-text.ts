import { isSameValue, newValueOf } from '../model/property-log';
import { findProperty } from '../model/properties';
import type { PottingChange, TreeRecord } from '../model/rows';
import { showValue, type Formats } from './property-text';

/** What all of these repots put their trees into. A round shares its mix, but not its pots. */
export function sharedPotting([first, ...others]: readonly TreeRecord[]): PottingChange[] {
  return (first?.potting ?? []).filter((change) =>
    others.every(({ potting }) =>
      potting.some(
        (own) => own.field === change.field && isSameValue(newValueOf(own), newValueOf(change)),
      ),
    ),
  );
}

/** "20 × 15 × 5 cm", "Unglazed oval" and the mix. */
export function pottingTexts(records: readonly TreeRecord[], formats: Formats): string[] {
  return sharedPotting(records).flatMap(({ field, to }) => {
    const property = findProperty(field);
    if (to === '') return [];
    return property ? showValue(property, to, formats) : to;
  });
}

/** The ids of the change entries that these repots made. */
export function entryIdsOf(records: readonly TreeRecord[]): Set<string> {
  return new Set(records.flatMap(({ potting }) => potting.flatMap(({ entryId }) => entryId ?? [])));
}

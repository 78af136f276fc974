import type { Scope } from '../../database';
import { actionRecords } from './action-records';
import { editTimes } from './edit-times';
import { entryIndex } from './entry-index';
import { entryLinks } from './entry-links';
import { plansAndPhotoDates } from './plans-and-photo-dates';
import { propertyDays } from './property-days';
import { repotLinks } from './repot-links';
import { storageCounts } from './storage-counts';
import { treePlaces } from './tree-places';
import { workKinds } from './work-kinds';

/** In order, each from a file of its own in this folder. A step never reads the domain's schema. */
const STEPS: ((scope: Scope) => Promise<void>)[] = [
  editTimes,
  treePlaces,
  propertyDays,
  entryLinks,
  actionRecords,
  workKinds,
  repotLinks,
  plansAndPhotoDates,
  storageCounts,
  entryIndex,
];

export async function format3(scope: Scope): Promise<void> {
  for (const step of STEPS) await step(scope);
}

import { actionRecords } from './action-records';
import { propertyDays } from './property-days';
import { repotLinks } from './repot-links';
import type { MigrationStep } from './step';

/** The steps of format 2, in order, each from a file of its own in this folder. */
const TO_FORMAT_2: MigrationStep[] = [actionRecords, propertyDays, repotLinks];

/** Only ever add to this list. Its first entry leads from format 1 to format 2. */
export const MIGRATIONS: readonly (readonly MigrationStep[])[] = [TO_FORMAT_2];

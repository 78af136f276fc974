import type { Scope } from '../../database';
import { addColumns } from '../change-tables';

/** Adds yearly and seasonal repeats, wire checks, skipped to-dos, and who dated a photo. */
export async function plansAndPhotoDates(scope: Scope): Promise<void> {
  await addColumns(scope, 'todos', [
    `"repeatMonths" text not null default '[]'`,
    '"repeatYearlyOn" text',
    '"countedFrom" text',
    '"checkDays" integer',
    'outcome text',
    '"occurrenceOf" text',
  ]);
  await addColumns(scope, 'photos', ['"datedBy" text']);
}

import type { DayOrder } from '../forms/typed-day';
import type { Collection } from '../model/collection';
import { sampleOf, type SheetTable } from './find-table';
import { FALLBACK_ROLE, rolesFor, SHARED_ROLES, type SheetKind } from './roles';

/** How a table is to be read. Each part is guessed, and the keeper can change it. */
export interface ImportChoices {
  kind: SheetKind;
  /** The key of each column's role. */
  roles: readonly string[];
  dayOrder?: DayOrder | undefined;
  /** Whether a log adds the trees that are not here. Left open, it does in an account with no others. */
  addsTrees?: boolean | undefined;
}

/** Gives a column another role. The column that had it goes where nothing is dropped. */
export function withRole(choices: ImportChoices, column: number, role: string): ImportChoices {
  const displaced = (key: string): string =>
    key === role && !SHARED_ROLES.includes(role) ? FALLBACK_ROLE[choices.kind] : key;
  const roles = choices.roles.map((key, at) => (at === column ? role : displaced(key)));
  return { ...choices, roles };
}

/** Earlier choices for a table, in which the columns that were empty then have no role yet. */
export type PastChoices = Omit<ImportChoices, 'roles'> & { roles: readonly (string | null)[] };

export function toPastChoices(table: SheetTable, choices: ImportChoices): PastChoices {
  const roles = choices.roles.map((role, at) => (sampleOf(table, at, 1).length > 0 ? role : null));
  return { ...choices, roles };
}

/** The earlier choices, with the guess for each column that had none, or whose property is gone. */
export function withPastChoices(
  guessed: ImportChoices,
  past: PastChoices,
  collection: Collection,
): ImportChoices {
  const offered = rolesFor(past.kind, collection).map(({ key }) => key);
  return past.roles.reduce<ImportChoices>(
    (choices, role, at) => (role && offered.includes(role) ? withRole(choices, at, role) : choices),
    { ...past, roles: guessed.roles },
  );
}

import { lengthUnitIn } from '../forms/typed-length';
import { nameKey } from '../forms/typed-text';
import type { Collection } from '../model/collection';
import type { Day } from '../model/day';
import { fitsLength } from '../model/fields';
import { groupBy } from '../model/group-by';
import { LIMITS } from '../model/limits';
import { isOwnKey } from '../model/tree-values';
import { workTypeNamed } from './cell-words';
import type { ImportChoices } from './choices';
import { recordColumns, treeColumns } from './columns';
import { findTable, sampleOf, type SheetTable } from './find-table';
import { headerKey, namesVolume, vaguenessOf } from './header-words';
import { ColumnReader, isReadable } from './read-cells';
import { FALLBACK_ROLE, rolesFor, SHARED_ROLES, type Role, type SheetKind } from './roles';
import { textOf, type Cell, type Sheet } from './sheet';

interface Column {
  key: string;
  sample: Cell[];
  isFull: boolean;
  reader: ColumnReader;
  /** The names of the account's trees. */
  treeNames: ReadonlySet<string>;
}

const SAMPLED_ROWS = 200;

const mostly = ({ sample }: Column, holds: (cell: Cell) => unknown): boolean =>
  sample.filter(holds).length * 2 >= Math.max(sample.length, 1);

const holdsDays = (column: Column): boolean =>
  mostly(column, (cell) => !/^\d{1,4}$/.test(textOf(cell))) &&
  mostly(column, (cell) => isReadable(() => column.reader.day(cell, '')));
const hasFigures = ({ sample }: Column): boolean =>
  sample.some((cell) => /\p{Nd}/u.test(`${cell}`));
const holdsWork = (column: Column): boolean => mostly(column, (cell) => workTypeNamed(`${cell}`));
const holdsWords = (column: Column): boolean => mostly(column, (cell) => /\p{L}/u.test(`${cell}`));
const holdsTrees = (column: Column): boolean =>
  mostly(column, (cell) => column.treeNames.has(nameKey(`${cell}`)));
const isFull = (column: Column): boolean => column.isFull;
const tellsRowsApart = ({ sample }: Column): boolean => new Set(sample).size >= sample.length * 0.9;

function roleByHeader(column: Column, roles: readonly Role[]): Role | undefined {
  const isSides = mostly(column, (cell) => /\d ?[x×*] ?\d/i.test(`${cell}`));
  const named = roles.filter(({ headers }) => headers.includes(column.key));
  // An own property that is called "Location" is meant before the garden is.
  const role = named.find(({ headers }) => headers[0] === column.key) ?? named[0];
  if (role?.key === 'potDescription' && isSides) return roles.find(({ key }) => key === 'potSize');
  if (role?.property?.kind === 'length' && namesVolume(column.reader.header)) return undefined;
  // A pot size of "small" or a height of "shohin" is the keeper's own scale.
  const isFigure = ['length', 'year', 'day'].includes(role?.property?.kind ?? '');
  return isFigure && !hasFigures(column) ? undefined : role;
}

const CELLS_FIT: Partial<Record<string, ((column: Column) => boolean)[]>> = {
  name: [holdsWords, isFull, tellsRowsApart],
  tree: [holdsTrees, holdsWords, isFull],
  date: [holdsDays],
  kind: [holdsWork],
};

/** "Pot L" is in litres, unless it has a unit of length or another of the pot's sides beside it. */
const isLitres = ({ key, reader }: Column, headed: readonly (string | undefined)[]): boolean =>
  key === 'potl' &&
  !lengthUnitIn(reader.header) &&
  !['potWidthCm', 'potDepthCm'].some((side) => headed.includes(side));

/**
 * Of two columns that ask for one role, such as Timestamp and Date, it goes to the one whose cells fit
 * it, and then to the plainer header. The order of the columns only breaks a tie.
 */
function rolesByHeaders(
  columns: readonly Column[],
  roles: readonly Role[],
): (string | undefined)[] {
  const headed = columns.map((column) =>
    column.sample.length > 0 ? roleByHeader(column, roles)?.key : undefined,
  );
  const claims = columns.flatMap((column, at) => {
    const key = headed[at];
    if (!key || isLitres(column, headed)) return [];
    const misfits = CELLS_FIT[key]?.filter((fits) => !fits(column)).length ?? 0;
    return { at, key, misfits, vagueness: vaguenessOf(column.key, key) };
  });
  const given = columns.map(({ sample }): string | undefined =>
    sample.length === 0 ? 'skip' : undefined,
  );
  for (const { at, key } of claims.sort(
    (a, b) => a.misfits - b.misfits || a.vagueness - b.vagueness,
  )) {
    if (SHARED_ROLES.includes(key) || !given.includes(key)) given[at] = key;
  }
  return given;
}

function guessKind(columns: readonly Column[], collection: Collection): SheetKind {
  const headed = (kind: SheetKind): (string | undefined)[] => {
    const roles = rolesFor(kind, collection);
    return columns.map((column) => roleByHeader(column, roles)?.key);
  };
  const [asTrees, asLog] = [headed('trees'), headed('log')];
  const isDated = columns.some((column, at) =>
    asLog[at] === 'date' ? hasFigures(column) : !asTrees[at] && holdsDays(column),
  );
  if (!isDated) return 'trees';
  const describesTrees = ['species', 'commonName', 'gardenId', 'acquiredOn', 'source'].some((key) =>
    asTrees.includes(key),
  );
  if (!asLog.includes('date')) return !describesTrees && columns.some(holdsWork) ? 'log' : 'trees';
  // A log may give the species beside each name, but a list does not name each tree again and again.
  const names = columns[asLog.indexOf('tree')]?.sample ?? [];
  const repeatsTrees = names.length > 0 && new Set(names).size * 2 <= names.length;
  const namesWork = columns.some(holdsWork) || (asLog.includes('kind') && repeatsTrees);
  return !describesTrees || namesWork ? 'log' : 'trees';
}

function ownChoices({ headers }: SheetTable, collection: Collection): ImportChoices {
  const [trees, log] = [treeColumns(collection), recordColumns(collection)];
  const isLog = log.some(({ header, role }) => role === 'id' && headers.includes(header));
  const columns = (isLog ? log : trees).filter(({ role }) => !isOwnKey(role));
  const kind = isLog ? 'log' : 'trees';
  const roles = headers.map(
    (header) => columns.find((each) => each.header === header)?.role ?? FALLBACK_ROLE[kind],
  );
  return { kind, roles };
}

/** Guesses from the headers, and from the cells for what a sheet cannot do without. */
export function guessChoices(
  table: SheetTable,
  collection: Collection,
  today: Day,
  chosenKind?: SheetKind,
): ImportChoices {
  if (table.isOwn) return ownChoices(table, collection);
  const settings = { today, units: collection.settings.units, dayOrder: 'day-first' } as const;
  const top = { ...table, rows: table.rows.slice(0, SAMPLED_ROWS) };
  const treeNames = new Set([...collection.trees.values()].map(({ name }) => nameKey(name)));
  const columns = table.headers.map((header, at) => ({
    key: headerKey(header),
    sample: sampleOf(table, at, SAMPLED_ROWS),
    isFull: sampleOf(top, at, SAMPLED_ROWS).length >= top.rows.length * 0.9,
    reader: new ColumnReader(top, at, settings),
    treeNames,
  }));
  const kind = chosenKind ?? guessKind(columns, collection);
  const roles = rolesByHeaders(columns, rolesFor(kind, collection));
  const fillIn = (key: string, fits: (column: Column) => boolean, unless = [key]): void => {
    if (unless.some((each) => roles.includes(each))) return;
    const at = columns.findIndex((column, index) => !roles[index] && fits(column));
    if (at >= 0) roles[at] = key;
  };
  if (kind === 'trees') fillIn('name', holdsWords, ['name', 'species', 'commonName']);
  else {
    fillIn('date', holdsDays);
    fillIn('kind', holdsWork);
    fillIn('tree', holdsTrees);
    fillIn('tree', (column) => !table.hasHeader || holdsWords(column), ['tree', 'treeNumber']);
  }

  const fallback = (at: number): string => {
    const fits = ({ cells }: { cells: readonly Cell[] }): boolean =>
      fitsLength(textOf(cells[at]), LIMITS.shortText);
    return kind === 'trees' && !table.rows.every(fits) ? 'story' : FALLBACK_ROLE[kind];
  };
  return { kind, roles: roles.map((key, at) => key ?? fallback(at)) };
}

/** A workbook's tables in the order to import them: trees before their log, and no cover sheet. */
export function sheetsToImport(
  sheets: readonly Sheet[],
  collection: Collection,
  today: Day,
): Sheet[] {
  const kindOf = (sheet: Sheet): SheetKind | false => {
    const table = findTable({ ...sheet, rows: sheet.rows.slice(0, SAMPLED_ROWS) });
    const isTable = table.hasHeader && table.headers.length > 1 && table.rows.length > 0;
    return isTable && guessChoices(table, collection, today).kind;
  };
  const byKind = groupBy(sheets, (sheet) => kindOf(sheet) || 'other');
  const tables = [...(byKind.get('trees') ?? []), ...(byKind.get('log') ?? [])];
  return tables.length > 0 ? tables : sheets.slice(0, 1);
}

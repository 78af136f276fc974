import type { OwnPropertyPlan } from '../actions/own-properties';
import { distinctNames } from '../forms/distinct-names';
import { lengthUnitIn } from '../forms/typed-length';
import { fitsLength } from '../model/fields';
import { LIMITS } from '../model/limits';
import { propertyByKey } from '../model/own-properties';
import { PROPERTIES, type Property } from '../model/properties';
import { readAppData } from './app-data';
import { isUnit, namesTreeNumber, splitUnit } from './header-words';
import { isReadable, type ColumnReader } from './read-cells';
import { textOf, type Cell } from './sheet';
import type { SheetReader } from './sheet-reader';

/** Leaves room for a number that tells it from another of its name. */
const shortened = (name: string): string =>
  [...name]
    .slice(0, LIMITS.propertyName - 4)
    .join('')
    .trim();

/** The unit that each of the cells ends in, as in "80%" or "12 mm". */
function unitOfEvery(cells: readonly Cell[]): string {
  const [unit = '', another] = new Set(cells.map((cell) => textOf(cell).replace(/^.*\d\s*/s, '')));
  return another === undefined && isUnit(unit) ? unit : '';
}

/** "007" is a code, and "2/5" a score or a range unless it is in inches. */
const onlyLooksLikeNumber = (text: string, unit: string): boolean =>
  /^0\d/.test(text) || (/^\d+ ?\/ ?\d/.test(text) && lengthUnitIn(unit) !== 'in');

/** A column of numbers becomes a number, which gets a chart. */
function planFor(reader: ColumnReader): OwnPropertyPlan {
  const cells = reader.distinctCells();
  const { name, unit: inHeader } = splitUnit(reader.header);
  const unit = inHeader || unitOfEvery(cells);
  const asNumber: Property = { key: '', label: name, kind: 'number', unit, fields: {} };
  const isNumber =
    !namesTreeNumber(name) &&
    fitsLength(unit, LIMITS.unit) &&
    cells.some((cell) => /\p{Nd}/u.test(textOf(cell))) &&
    cells.every(
      (cell) =>
        !onlyLooksLikeNumber(textOf(cell), unit) &&
        isReadable(() => reader.values(cell, asNumber, 'value')),
    );
  return isNumber
    ? { name: shortened(name), kind: 'number', unit, choices: [] }
    : { name: shortened(reader.header), kind: 'text', unit: '', choices: [] };
}

/** The own properties that our own sheet describes, by the headers of their columns. */
function adoptDescribed({ columns, table, named }: SheetReader): Map<string, string | undefined> {
  const ids = new Map<string, string | undefined>();
  const index = columns.find(({ role }) => role === 'appData')?.reader.index;
  for (const { cells } of index === undefined ? [] : table.rows) {
    const { linked, headers = {} } = readAppData(textOf(cells[index ?? 0])) ?? {};
    named.adopt({ properties: linked?.properties ?? [] });
    for (const [header, id] of Object.entries(headers)) ids.set(header, named.idByOrigin(id));
  }
  return ids;
}

/** Gives each column that is to become an own property its property, found by name or made. */
export function assignNewProperties(sheet: SheetReader): void {
  const { columns, named } = sheet;
  const described = adoptDescribed(sheet);
  const inUse = columns.flatMap(({ property }) => property ?? []);
  const distinct = distinctNames([...PROPERTIES, ...inUse].map(({ label }) => label));
  for (const column of columns) {
    if (column.role !== 'new' || column.reader.distinctCells().length === 0) continue;
    let id = described.get(column.reader.header);
    if (!id) {
      const plan = planFor(column.reader);
      id = named.property({ ...plan, name: distinct(plan.name) });
    }
    column.role = id;
    column.property = propertyByKey(id, named.view.properties);
  }
}

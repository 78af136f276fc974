import {
  dayMeanings,
  dayOrdersOf,
  distinctDays,
  readWrittenDay,
  readYear,
  type DayMeaning,
  type DayOrder,
  type WrittenDay,
} from '../forms/typed-day';
import { readBy } from '../forms/typed-field';
import { lengthUnitIn, readLength, readSides, type LengthUnit } from '../forms/typed-length';
import {
  decimalMarkOf,
  readNumber,
  settledBy,
  type DecimalMark,
  type Reading,
} from '../forms/typed-number';
import { withoutDoubt } from '../forms/typed-text';
import { NotPossible } from '../model/collection';
import type { Day } from '../model/day';
import { storable, textField, type Field } from '../model/fields';
import { RANGES } from '../model/limits';
import { fieldsOf, type Property } from '../model/properties';
import type { Units } from '../model/rows';
import type { TreeValues } from '../model/tree-values';
import { remembered } from '../model/remembered';
import { fieldLabel } from './columns';
import type { SheetTable } from './find-table';
import { unguardText } from './formula-guard';
import { isUnit, splitUnit } from './header-words';
import type { Cell } from './sheet';

export interface CellSettings {
  today: Day;
  units: Units;
  /** The keeper's answer, for a column that does not show it. */
  dayOrder?: DayOrder | undefined;
  /** The mark that the rest of the sheet shows, for a column that shows none. */
  sheetMark?: () => DecimalMark;
}

/** A cell that is another day in each order that its column leaves open. */
export interface DayQuestion {
  cell: string;
  meanings: DayMeaning[];
}

/** The value, or the reason why it cannot be read. */
export function valueOf<Value>(reading: Reading<Value>): Value {
  if ('problem' in reading) throw new NotPossible(reading.problem);
  return reading.value;
}

type NumberProperty = Extract<Property, { kind: 'number' }>;

const unitKey = (unit: string): string => lengthUnitIn(unit) ?? unit.replace(/s$/, '');

/** The unit that a header names, if it is not the property's: "Weight (kg)" for one kept in grams. */
function otherUnitIn(header: string, { label, unit }: NumberProperty): string {
  const rest = header.replace(label, 'Name');
  const named = splitUnit(rest).unit || (lengthUnitIn(rest) ?? '');
  return isUnit(unit) && isUnit(named) && unitKey(named) !== unitKey(unit) ? named : '';
}

const EXPONENT = /^-?\d(?:[.,]\d+)?e[+-]?\d+$/i;

/** Turns the cells of one column into values. What a cell leaves open, the whole column settles. */
export class ColumnReader {
  readonly header: string;
  private readonly headerUnit: LengthUnit | undefined;
  /** How many of its days gave only a year or a month. */
  roughDays = 0;
  private mark: DecimalMark | undefined;
  private orders: readonly DayOrder[] | undefined;
  // A log names each day, tree and kind of work many times.
  private readonly cleanLine = remembered((cell?: Cell) => this.text(cell).replace(/\s+/g, ' '));
  private readonly otherUnitFor = remembered((property: NumberProperty) =>
    otherUnitIn(this.header, property),
  );
  private readonly days = new Map<Cell, Reading<WrittenDay> | null>();

  constructor(
    private readonly table: SheetTable,
    readonly index: number,
    private readonly settings: CellSettings,
  ) {
    this.header = unguardText(table.headers[index] ?? '');
    this.headerUnit = lengthUnitIn(this.header);
  }

  distinctCells(): Cell[] {
    const cells = new Set(this.table.rows.map(({ cells }) => cells[this.index] ?? ''));
    return [...cells].filter((cell) => cell !== '');
  }

  /** A workbook's numbers show no decimal mark, so only these can. */
  distinctTexts(): string[] {
    return this.distinctCells().filter((cell) => typeof cell === 'string');
  }

  /** The cell that tells the most orders apart, if the order makes a difference to any. */
  dayQuestion(): DayQuestion | undefined {
    const orders = this.dayOrders();
    let question: DayQuestion | undefined;
    let mostDays = 1;
    for (const cell of orders.length > 1 ? this.distinctCells().map(String) : []) {
      const meanings = dayMeanings(withoutDoubt(cell), this.settings.today, orders);
      const days = distinctDays(meanings).length;
      if (days > mostDays) [question, mostDays] = [{ cell, meanings }, days];
    }
    return question;
  }

  /** Our own sheets come back letter for letter. Others lose stray spaces and control codes. */
  text(cell: Cell = ''): string {
    if (cell === '') return '';
    const text = storable(unguardText(String(cell)));
    if (this.table.isOwn) return text;
    return text
      .replace(/\r\n?/g, '\n')
      .replace(/(?![\t\n])\p{Cc}(?:\[[\d;]*m)?/gu, '')
      .normalize('NFC')
      .trim();
  }

  /** A name or another short text, on one line. */
  line(cell?: Cell): string {
    return this.table.isOwn ? this.text(cell) : this.cleanLine(cell);
  }

  /** The same, but a keeper's "?" or dash for "not sure" names nothing. */
  name(cell?: Cell): string {
    const text = this.line(cell);
    return !this.table.isOwn && /^(?:[?？]+|[-–—])$/.test(text) ? '' : text;
  }

  day(cell: Cell = '', label: string): Day | null {
    const { today, dayOrder } = this.settings;
    let reading = this.days.get(cell);
    if (reading === undefined) {
      const text = withoutDoubt(String(cell));
      const open = this.dayOrders();
      const orders = dayOrder && open.includes(dayOrder) ? [dayOrder] : open;
      reading = text === '' ? null : readWrittenDay(text, label, today, orders);
      this.days.set(cell, reading);
    }
    if (!reading) return null;
    const { day, precision } = valueOf(reading);
    // Our own sheet may hold a day from a device whose clock was wrong.
    if (day > today && !this.table.isOwn) throw new NotPossible(`${label} cannot be in the future`);
    if (precision !== 'day') this.roughDays++;
    return day;
  }

  /** What a cell says of a property. `role` is one of its fields, or its key for all of them. */
  values(cell: Cell = '', property: Property, role: string): TreeValues {
    const label = fieldLabel(property, role);
    const only = (value: string | number | null): TreeValues =>
      value === null || value === '' ? {} : { [role]: value };
    if (cell === '') return {};
    if (property.kind === 'day') return only(this.day(cell, label));
    if (!['length', 'number', 'year'].includes(property.kind)) {
      const field = property.kind === 'name' ? property.fields.name : textField(label);
      const text = this.name(cell);
      return only(text && valueOf(readBy(field as Field<string>, text)));
    }
    const [text, mark] = this.figure(cell);
    if (text === '') return {};
    if (property.kind === 'number') {
      const other = this.otherUnitFor(property);
      if (other)
        throw new NotPossible(
          `${label} is kept in ${property.unit}, and this column is in ${other}`,
        );
      return only(String(valueOf(readNumber(text, label, RANGES.ownNumber, property.unit, mark))));
    }
    if (property.kind !== 'length')
      return only(valueOf(readYear(text, label, this.settings.today)));
    const [fields, unit] = [fieldsOf(property), this.headerUnit ?? this.settings.units];
    if (role !== property.key || fields.length === 1) {
      return only(valueOf(readLength(text, label, property.range, unit, mark)));
    }
    const sides = valueOf(readSides(text, label, property.range, unit, mark));
    if (sides.length > fields.length) throw new NotPossible(`${label} has too many sides`);
    return Object.fromEntries(fields.slice(0, sides.length).map((name, at) => [name, sides[at]]));
  }

  private dayOrders(): readonly DayOrder[] {
    const texts = (): string[] => this.distinctCells().map((cell) => withoutDoubt(String(cell)));
    return (this.orders ??= dayOrdersOf(texts(), this.settings.today));
  }

  private figure(cell: Cell): [text: string, mark: DecimalMark] {
    const text = withoutDoubt(unguardText(String(cell)));
    if (EXPONENT.test(text)) {
      const plain = Number(text.replace(',', '.')).toFixed(12);
      return [plain.replace(/\.?0+$/, ''), '.'];
    }
    if (typeof cell === 'number') return [text, '.'];
    // The device's own mark is no guide, as the sheet may come from a computer in another language.
    if (this.mark === undefined) {
      this.mark = decimalMarkOf(this.distinctTexts()) ?? this.settings.sheetMark?.() ?? null;
    }
    if (!this.mark && this.table.isOwn) return [text, '.'];
    return [settledBy(this.mark, text), this.mark];
  }
}

/** Whether a read goes through, for guessing what a column holds. */
export function isReadable(read: () => unknown): boolean {
  try {
    read();
    return true;
  } catch (error) {
    if (error instanceof NotPossible) return false;
    throw error;
  }
}

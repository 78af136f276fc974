import {
  collectionOf,
  COMPONENT_FIELDS,
  DEFAULT_SETTINGS,
  DEPARTURE_FIELDS,
  fieldValue,
  ROW_FIELDS,
  rowCells,
  SETTINGS_FIELDS,
  TABLES,
  type Row,
  type SheetColumn,
  type Table,
} from '@bonsai/domain';
import { expect, test } from 'vitest';
import * as rows from '../../../tests/support/rows';
import { SETTINGS_SHEET, sheetsOf } from '../src/export/sheets';

/** The only fields that an export may leave out. The keeper entered none of them. */
const BOOKKEEPING: Partial<Record<Table, string[]>> = {
  records: ['fromTodoId', 'completionId'],
  todos: ['countedFrom', 'completionId'],
  photos: ['storagePath', 'uploadState'],
};

const property = rows.anOwnProperty();
const kind = { ...property, type: 'prune', name: 'Defoliate', icon: '' } as const;
const tree = rows.aTree({ departure: { reason: 'sold', day: '2026-05-02', note: '' } });
const ROWS: { [T in Table]: Row<T> } = {
  gardens: rows.aGarden(),
  substrates: rows.aMix(),
  tags: rows.aTag(),
  properties: property,
  kinds: kind,
  bonsai: tree,
  photos: rows.aPhoto({ bonsaiId: tree.id }),
  todos: rows.aTodo({ bonsaiId: tree.id, type: 'prune' }),
  records: rows.aRecord({ bonsaiId: tree.id, type: 'prune' }),
};

const change = { field: 'heightCm', from: '1', to: '2' };

/** For the fields that cannot hold any value of their kind. */
const OTHER_VALUES: Record<string, unknown> = {
  type: 'repot',
  kindId: kind.id,
  ownValues: { [property.id]: '12' },
  components: [{ type: 'pumice', parts: 1 }],
  departure: null,
  change,
  potting: [change],
};

function otherValue(value: unknown): unknown {
  if (typeof value === 'number') return value + 1;
  if (typeof value === 'boolean') return !value;
  if (Array.isArray(value)) return [...value, rows.newId()];
  return value && typeof value === 'object' ? { [rows.newId()]: 'other' } : rows.newId();
}

/** The fields whose change does not show in any cell. */
function fieldsLeftOut<Item extends object>(
  fields: object,
  item: Item,
  cellsOf: (item: Item) => string[],
): string[] {
  return Object.keys(fields).filter((name) => {
    const value = name in OTHER_VALUES ? OTHER_VALUES[name] : otherValue(fieldValue(item, name));
    return String(cellsOf({ ...item, [name]: value })) === String(cellsOf(item));
  });
}

const sheets = sheetsOf({
  ...collectionOf((table) => new Map([[ROWS[table].id, ROWS[table]]]), DEFAULT_SETTINGS),
  photoPath: (id) => `photos/${id}`,
});

test.each(TABLES)('every field of %s is exported', (table) => {
  const columns = sheets[table].columns as SheetColumn<Row>[];
  const leftOut = fieldsLeftOut(ROW_FIELDS[table], ROWS[table], (row) => rowCells(columns, row));
  expect(leftOut, 'Give each a column in export/sheets.ts').toEqual(BOOKKEEPING[table] ?? []);
});

test('so is every setting, and every part of a mix and of a departure', () => {
  expect([
    ...fieldsLeftOut(SETTINGS_FIELDS, DEFAULT_SETTINGS, (settings) =>
      rowCells(SETTINGS_SHEET.columns, settings),
    ),
    ...fieldsLeftOut(COMPONENT_FIELDS, ROWS.substrates.components[0]!, (component) =>
      rowCells(sheets.substrates.columns, { ...ROWS.substrates, components: [component] }),
    ),
    ...fieldsLeftOut(DEPARTURE_FIELDS, tree.departure!, (departure) =>
      rowCells(sheets.bonsai.columns, { ...tree, departure }),
    ),
  ]).toEqual([]);
});

import { distinctNames } from '../forms/distinct-names';
import type { Collection } from '../model/collection';
import { propertiesOf, propertyByKey } from '../model/own-properties';
import { fieldsOf, REPOT_PROPERTIES, type Property } from '../model/properties';
import { isLink } from '../model/property-log';
import { fieldValue, type Tree, type TreeRecord } from '../model/rows';
import { distinctTagsFinder } from '../model/tags';
import { DEPARTURE_LABELS } from '../model/tree-places';
import { isOwnKey, treeValue } from '../model/tree-values';
import { kindOfWork } from '../model/work-kinds';
import { labelsOf, WORK_TYPES, type DetailField } from '../model/work-types';
import { unitOf } from '../views/property-text';
import { appDataCell } from './app-data';
import { guardText } from './formula-guard';

/** Where the names of a sheet's cells are looked up. */
export interface SheetSource extends Omit<Collection, 'settings'> {
  /** The file of a photo within an export. */
  photoPath?: (photoId: string) => string | undefined;
}

/** One column of a sheet that the app writes. */
export interface SheetColumn<Item> {
  header: string;
  /** What an import takes the column for. `skip` is only there to be read by people. */
  role: string;
  /** A number is written with a full stop, and a text is guarded against formulas. */
  value: (item: Item) => string | number | null | undefined;
}

export const APP_DATA_HEADER = 'Bonsai Records data';

export const headerCells = <Item>(columns: readonly SheetColumn<Item>[]): string[] =>
  columns.map(({ header }) => guardText(header));

export function rowCells<Item>(columns: readonly SheetColumn<Item>[], item: Item): string[] {
  return columns.map((column) => {
    const value = column.value(item) ?? '';
    return typeof value === 'number' ? String(value) : guardText(value);
  });
}

/** The details of every kind of work. Those that share a key, such as Product, share a column. */
export const DETAIL_FIELDS: readonly DetailField[] = [
  ...new Map(
    WORK_TYPES.flatMap((type) => labelsOf(type).details ?? []).map((each) => [each.key, each]),
  ).values(),
];

export function fieldLabel(property: Property, field: string): string {
  return (property.kind === 'length' && property.sides[field]) || property.label;
}

/** The role of a column that gives all of a property, such as a pot's three sides. */
function wholeRoleOf(property: Property): string {
  const [field, another] = fieldsOf(property);
  return another ? property.key : field;
}

function withUnit(label: string, property: Property | undefined): string {
  const unit = unitOf(property, 'cm');
  return unit ? `${label} (${unit})` : label;
}

function column<Item>(
  header: string,
  role: string,
  value: SheetColumn<Item>['value'],
): SheetColumn<Item> {
  return { header, role, value };
}

function propertyColumns(property: Property, source: SheetSource): SheetColumn<Tree>[] {
  const { key, kind } = property;
  return fieldsOf(property).map((field) =>
    column(withUnit(fieldLabel(property, field), property), field, (tree) => {
      const value = treeValue(tree, field);
      if (isLink(key)) return source[`${key}s`].get(String(value))?.name;
      return kind === 'number' && String(Number(value)) === value ? Number(value) : value;
    }),
  );
}

/** An own property may be called "Story" or "ID", so its header gives way to the app's. */
function withDistinctHeaders(columns: SheetColumn<Tree>[]): SheetColumn<Tree>[] {
  const builtIn = columns.filter(({ role }) => !isOwnKey(role)).map(({ header }) => header);
  const distinct = distinctNames([...builtIn, APP_DATA_HEADER]);
  return columns.map((each) =>
    isOwnKey(each.role) ? { ...each, header: distinct(each.header) } : each,
  );
}

export const tagsCell = (names: readonly string[]): string => names.join(', ');

/** The columns of trees.csv. Lengths are in centimetres, and days are `YYYY-MM-DD`. */
export function treeColumns(source: SheetSource): SheetColumn<Tree>[] {
  const distinctTags = distinctTagsFinder(source.tags);
  const columns = withDistinctHeaders([
    ...propertiesOf(source).flatMap((property) => propertyColumns(property, source)),
    column('Tags', 'tags', ({ tagIds }) => tagsCell(distinctTags(tagIds).map(({ name }) => name))),
    column('Status', 'status', ({ departure }) => departure && DEPARTURE_LABELS[departure.reason]),
    column('Left on', 'leftOn', ({ departure }) => departure?.day),
    column('Leaving note', 'leavingNote', ({ departure }) => departure?.note),
    column('Story', 'story', ({ story }) => story),
    column('Cover photo', 'skip', ({ coverPhotoId: id }) => id && source.photoPath?.(id)),
    column('Tree ID', 'id', ({ id }) => id),
  ]);
  const own = columns.filter(({ role }) => isOwnKey(role));
  const inColumns = new Set([...columns.map(({ role }) => role), 'ownValues', 'departure']);
  // A name may be shared, so the ids of the garden and the mix are kept as well.
  for (const link of ['gardenId', 'substrateId']) inColumns.delete(link);
  const appData = column<Tree>(APP_DATA_HEADER, 'appData', (tree) => {
    const held = own.filter(({ role }) => role in tree.ownValues);
    const headers = Object.fromEntries(held.map(({ header, role }) => [header, role]));
    return appDataCell('bonsai', { ...tree, coverPhotoId: null }, inColumns, source, { headers });
  });
  return [...columns, appData];
}

const RECORD_ID_HEADERS = {
  id: 'Record ID',
  bonsaiId: 'Tree ID',
  batchId: 'Batch ID',
  createdAt: 'Saved at',
};

/** Photos and to-dos do not come back from a sheet, so the links to them are not in its data. */
const IN_RECORD_COLUMNS = [
  ...Object.keys(RECORD_ID_HEADERS),
  ...['date', 'notes', 'photoIds', 'fromTodoId', 'completionId'],
];

/** The columns of records.csv. */
export function recordColumns(source: SheetSource): SheetColumn<TreeRecord>[] {
  const workOf = (record: TreeRecord): string => kindOfWork(record, source.kinds).name;
  const [inColumns, withType] = [
    new Set(IN_RECORD_COLUMNS),
    new Set([...IN_RECORD_COLUMNS, 'type']),
  ];
  return [
    column('Date', 'date', ({ date }) => date),
    column('Tree', 'tree', ({ bonsaiId }) => source.trees.get(bonsaiId)?.name),
    column('Work', 'kind', workOf),
    column('Notes', 'notes', ({ notes }) => notes),
    ...DETAIL_FIELDS.map(({ key, label }) =>
      column<TreeRecord>(label, `detail:${key}`, ({ details }) => details[key]),
    ),
    ...REPOT_PROPERTIES.map((property) =>
      column<TreeRecord>(
        withUnit(property.label, property),
        wholeRoleOf(property),
        ({ potting }) => potting.find(({ field }) => field === property.key)?.to,
      ),
    ),
    column('Property', 'skip', ({ change }) => {
      const property = propertyByKey(change?.field ?? '', source.properties);
      return change && withUnit(property?.label ?? change.field, property);
    }),
    column('Old value', 'skip', ({ change }) => change?.from),
    column('New value', 'skip', ({ change }) => change?.to),
    column('Photos', 'skip', ({ photoIds }) =>
      photoIds.flatMap((id) => source.photoPath?.(id) ?? []).join('\n'),
    ),
    ...Object.entries(RECORD_ID_HEADERS).map(([field, header]) =>
      column<TreeRecord>(header, field, (record) => fieldValue(record, field) as string | null),
    ),
    column(APP_DATA_HEADER, 'appData', (record) => {
      const unlisted = Object.entries(record.details).filter(
        ([key]) => !DETAIL_FIELDS.some((field) => field.key === key),
      );
      const isNamedByType =
        !record.kindId && !record.change && workOf(record) === labelsOf(record.type).action;
      const rest = { ...record, details: Object.fromEntries(unlisted) };
      return isNamedByType
        ? appDataCell('records', rest, withType, source)
        : appDataCell('records', rest, inColumns, source, { work: workOf(record) });
    }),
  ];
}

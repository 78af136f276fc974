import { deleteTree } from '../actions/trees';
import type { Collection } from '../model/collection';
import { instantOf } from '../model/day';
import { idsWithin } from '../model/ids-within';
import type { OwnedTable } from '../model/owned';
import { fieldsOf } from '../model/properties';
import { newestFirst } from '../model/row-order';
import type { Row, Table, Tree, TreeRecord } from '../model/rows';
import { remove, type Write } from '../wire/writes';
import { LINKED_TABLES } from './app-data';
import { idPrefixOf } from './imported-ids';
import { datedProperties } from './roles';

/** What has become of the account's rows. */
export interface RowHistory {
  read: <T extends OwnedTable>(table: T, treeId: string) => Promise<Row<T>[]>;
  /** The fields of a row that have been written since it was made. */
  editedFields: (table: Table, id: string) => string[];
  /** Tells what an import did to a tree from what the keeper did. */
  everyImportAt: readonly string[];
}

export interface ImportUndo {
  steps: Write[][];
  /** The gardens, mixes and the like. A mix must outlive the batch that deletes its entries. */
  laterSteps: Write[][];
  /** How many trees go, and how many records besides theirs. */
  trees: number;
  records: number;
  /** The imported trees that stay, because something was added to them since. */
  spared: Tree[];
  /** How many imported records stay, because they were edited since. */
  sparedRecords: number;
}

/** What a log's values change on a tree. Who wrote these is told by `propertyTimes`. */
const DATED_FIELDS = [
  ...datedProperties({ properties: new Map() }).flatMap(fieldsOf),
  ...['ownValues', 'propertyDays', 'propertyTimes', 'updatedAt'],
];

/** An entry's `change` follows its neighbours, and a row's `sortIndex` the order of its list. */
const FOLLOWING_FIELDS = ['change', 'sortIndex'];

/** Takes back the rows of one import, which has several times if it was cut off and finished. */
export async function planUndoOfImport(
  importedAt: readonly string[],
  collection: Collection,
  { read, editedFields, everyImportAt }: RowHistory,
): Promise<ImportUndo> {
  const prefixes = importedAt.map(idPrefixOf);
  const isImported = ({ id }: Row): boolean => prefixes.some((prefix) => id.startsWith(prefix));
  const isEdited = (table: Table, { id }: Row, apartFrom = FOLLOWING_FIELDS): boolean =>
    editedFields(table, id).some((field) => !apartFrom.includes(field));
  const begunAt = Math.min(...importedAt.map(instantOf));
  // A tree of our own sheet brings older times along. Any other has none, whatever the clocks say.
  const isKeepersTime = (time: string, { createdAt }: Tree): boolean =>
    !everyImportAt.includes(time) && (importedAt.includes(createdAt) || instantOf(time) > begunAt);
  // A log's values move `updatedAt` on, so it alone does not tell. A deleted tag does not move it.
  const isTreeEdited = (tree: Tree): boolean =>
    tree.updatedAt !== tree.createdAt &&
    ([tree.updatedAt, ...Object.values(tree.propertyTimes)].some((time) =>
      isKeepersTime(time, tree),
    ) ||
      isEdited('bonsai', tree, DATED_FIELDS));
  // An entry from our own sheet did not change its tree, so neither does its removal.
  const removal = (record: TreeRecord): Write =>
    importedAt.includes(record.createdAt)
      ? remove('records', record)
      : { op: 'delete', table: 'records', id: record.id, seen: record };

  const undo: ImportUndo = {
    steps: [],
    laterSteps: [],
    trees: 0,
    records: 0,
    spared: [],
    sparedRecords: 0,
  };
  const going: TreeRecord[][] = [];
  const inUse = new Set<string>();
  const noteUse = (value: unknown): void => idsWithin(value).forEach((id) => inUse.add(id));
  for (const tree of collection.trees.values()) {
    const records = await read('records', tree.id);
    const edited = records.filter(
      (record) => isImported(record) && (record.photoIds[0] ?? isEdited('records', record)),
    );
    const editedIds = new Set(
      edited.flatMap(({ id, potting }) => [id, ...potting.map(({ entryId }) => entryId)]),
    );
    const goes = (record: TreeRecord): boolean => isImported(record) && !editedIds.has(record.id);
    const kept = records.filter((record) => !goes(record));
    undo.sparedRecords += edited.length;
    const todos = await read('todos', tree.id);
    if (isImported(tree)) {
      const isAddedTo = kept[0] ?? todos[0] ?? (await read('photos', tree.id))[0];
      if (!isAddedTo && !isTreeEdited(tree)) {
        undo.steps.push(deleteTree(tree));
        undo.trees++;
        continue;
      }
      undo.spared.push(tree);
    }
    going.push(records.filter(goes));
    // A mix that a log's repot gave the tree goes back with that repot.
    const givenByImport = importedAt.includes(tree.propertyTimes.substrate ?? '');
    noteUse([givenByImport ? { ...tree, substrateId: null } : tree, todos]);
    noteUse(kept.filter(({ kindId, change, potting }) => kindId ?? change ?? potting[0]));
  }
  // In order of days, so that each piece touches few of a device's stored months.
  for (const record of going.flat().sort(newestFirst('records'))) {
    undo.steps.push([removal(record)]);
    undo.records++;
  }
  for (const table of LINKED_TABLES) {
    for (const row of collection[table].values()) {
      const goes = isImported(row) && !inUse.has(row.id) && !isEdited(table, row);
      if (goes) undo.laterSteps.push([remove(table, row)]);
    }
  }
  return undo;
}

export const writesOfUndo = ({ steps, laterSteps }: ImportUndo): Write[] =>
  [...steps, ...laterSteps].flat();

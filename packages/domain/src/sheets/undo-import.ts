import { deleteTree } from '../actions/trees';
import type { Collection } from '../model/collection';
import { instantOf } from '../model/day';
import { idsWithin } from '../model/ids-within';
import type { OwnedTable } from '../model/owned';
import { newestFirst } from '../model/row-order';
import type { Row, Tree, TreeRecord } from '../model/rows';
import { remove, type Write } from '../wire/writes';
import { LINKED_TABLES } from './app-data';
import { idPrefixOf } from './imported-ids';

export type ReadHistory = <T extends OwnedTable>(table: T, treeId: string) => Promise<Row<T>[]>;

export interface ImportUndo {
  steps: Write[][];
  /** How many trees go, and how many records besides theirs. */
  trees: number;
  records: number;
  /** The imported trees that stay, because something was added to them since. */
  spared: Tree[];
}

/**
 * Takes back the rows of one import, which has several times if it was cut off and finished.
 * `everyImportAt` tells what an import did to a tree from what the keeper did.
 */
export async function planUndoOfImport(
  importedAt: readonly string[],
  everyImportAt: readonly string[],
  collection: Collection,
  read: ReadHistory,
): Promise<ImportUndo> {
  const prefixes = importedAt.map(idPrefixOf);
  const isImported = ({ id }: Row): boolean => prefixes.some((prefix) => id.startsWith(prefix));
  const isEditedSince = ({ updatedAt }: Tree): boolean =>
    instantOf(updatedAt) > Math.max(...importedAt.map(instantOf)) &&
    !everyImportAt.includes(updatedAt);
  // An entry from our own sheet did not change its tree, so neither does its removal.
  const removal = (record: TreeRecord): Write =>
    importedAt.includes(record.createdAt)
      ? remove('records', record)
      : { op: 'delete', table: 'records', id: record.id, seen: record };

  const undo: ImportUndo = { steps: [], trees: 0, records: 0, spared: [] };
  const going: TreeRecord[][] = [];
  const inUse = new Set<string>();
  const noteUse = (value: unknown): void => idsWithin(value).forEach((id) => inUse.add(id));
  for (const tree of collection.trees.values()) {
    const records = await read('records', tree.id);
    const goes = (record: TreeRecord): boolean => isImported(record) && !record.photoIds[0];
    const kept = records.filter((record) => !goes(record));
    const todos = await read('todos', tree.id);
    if (isImported(tree)) {
      const isAddedTo = kept[0] ?? todos[0] ?? (await read('photos', tree.id))[0];
      if (!isAddedTo && !isEditedSince(tree)) {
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
      if (isImported(row) && !inUse.has(row.id)) undo.steps.push([remove(table, row)]);
    }
  }
  return undo;
}

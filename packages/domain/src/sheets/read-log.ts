import { readBy } from '../forms/typed-field';
import { NotPossible } from '../model/collection';
import { treesOpenToWork } from '../model/covered-trees';
import type { Day } from '../model/day';
import { remembered } from '../model/remembered';
import { ROW_FIELDS, type Tree } from '../model/rows';
import type { TreeValues } from '../model/tree-values';
import type { AppData } from './app-data';
import { measuringNamed } from './cell-words';
import { treeFinder } from './find-trees';
import { valueOf } from './read-cells';
import { textOf, type Cell, type SheetRow } from './sheet';
import { appDataIn, type ReadColumn, type SheetReader } from './sheet-reader';

/** What one row of a log says. Its tree, work and mix are still names. */
export interface LogRow {
  number: number;
  cells: readonly Cell[];
  date: Day;
  tree: string;
  treeNumber: string;
  work: string;
  notes: string[];
  details?: Record<string, string>;
  /** Heights, pots and the like on that day. */
  values?: TreeValues;
  /** In our own sheet, the record's ids and the time of its saving. */
  stored?: Record<string, string>;
  data?: AppData;
}

function readCell(row: LogRow, { role, property, reader, lead }: ReadColumn, cell: Cell): void {
  if (role === 'date') row.date = reader.day(cell, 'Date') ?? '';
  else if (property) row.values = { ...row.values, ...reader.values(cell, property, role) };
  else if (role === 'appData') row.data = appDataIn(cell);
  else {
    const text = role === 'notes' ? reader.text(cell) : reader.line(cell);
    if (text === '') return;
    if (role === 'notes') row.notes.push(lead + text);
    else if (role === 'tree' || role === 'treeNumber') row[role] = reader.name(cell);
    else if (role === 'kind') row.work = text;
    else if (role.startsWith('detail:')) (row.details ??= {})[role.replace('detail:', '')] = text;
    else (row.stored ??= {})[role] = text;
  }
}

export function readLogRow(sheetRow: SheetRow, sheet: SheetReader): LogRow {
  const { number, cells } = sheetRow;
  const row: LogRow = { number, cells, date: '', tree: '', treeNumber: '', work: '', notes: [] };
  // A record of our own has its pot and mix in its data, where they are exact.
  const hasId = textOf(cells[sheet.choices.roles.indexOf('id')]) !== '';
  sheet.eachCell(sheetRow, row.notes, (column, cell) => {
    if (!hasId || !column.property) readCell(row, column, cell);
  });
  if (row.date === '') throw new NotPossible('It has no date');
  if (row.tree + row.treeNumber === '') throw new NotPossible('It names no tree');
  // The values are the whole of a measuring, so it needs no record or kind of work beside them.
  if (row.values && !row.stored && measuringNamed(row.work)) row.work = '';
  return row;
}

export interface LogTrees {
  /** The names in the log that no tree has. */
  unknown: string[];
  /** Whether trees are made for those. */
  addsTrees: boolean;
  of: (row: LogRow) => Tree[];
}

/** Says which trees each row of a log is about. */
export function logTrees(rows: readonly LogRow[], sheet: SheetReader): LogTrees {
  const { named, collection, table, choices } = sheet;
  const findByCells = treeFinder(collection);
  const nameIn = ({ tree, treeNumber }: LogRow): string => tree || `Tree ${treeNumber}`;
  const idMadeFor = remembered((name: string) => named.idMadeFor('bonsai', name) ?? '');
  const madeFor = (row: LogRow): Tree | undefined => collection.trees.get(idMadeFor(nameIn(row)));
  const find = (row: LogRow): Tree[][] => {
    const found = findByCells(row.tree, row.treeNumber);
    const made = found.length === 0 && madeFor(row);
    return made ? [[made]] : found;
  };
  const distinct = [...new Map(rows.map((row) => [nameIn(row), row])).values()];
  const lost = distinct.filter((row) => find(row).length === 0);
  // Beside the keeper's own trees, an unknown name is more likely a slip or an old name than a new tree.
  const standsAlone =
    new Set(distinct.flatMap((row) => madeFor(row) ?? [])).size === collection.trees.size;
  const addsTrees = !table.isOwn && (choices.addsTrees ?? standsAlone);

  /** A namesake is another tree, so an id never falls back on the name. */
  const withId = (id: string, row: LogRow): Tree => {
    const tree = collection.trees.get(named.idByOrigin(id) ?? '');
    if (!tree) {
      throw new NotPossible(
        `No tree has the Tree ID of “${row.tree}”. Import trees.csv first, or empty that cell to go by the name`,
      );
    }
    const called = findByCells(row.tree, '').flat();
    if (called.length === 0 || called.includes(tree)) return tree;
    throw new NotPossible(
      `It names “${row.tree}”, but its Tree ID is that of “${tree.name}”. Correct the name, or empty the ID`,
    );
  };
  const oneOf = (candidates: Tree[], row: LogRow): Tree => {
    const open = row.stored
      ? candidates
      : candidates.filter(({ id }) => treesOpenToWork([id], collection, row.date).length > 0);
    if (open[1]) {
      throw new NotPossible(
        `More than one tree is called “${nameIn(row)}”. Give each its own name or number`,
      );
    }
    if (!open[0]) throw new NotPossible(`“${nameIn(row)}” was no longer kept by then`);
    return open[0];
  };
  const of = (row: LogRow): Tree[] => {
    if (row.stored?.bonsaiId) return [withId(row.stored.bonsaiId, row)];
    const found = find(row);
    if (found.length > 0) return found.map((candidates) => oneOf(candidates, row));
    const advice = table.isOwn ? '. Import trees.csv first' : '';
    if (!addsTrees) throw new NotPossible(`No tree is called “${nameIn(row)}”${advice}`);
    const id = named.tree(valueOf(readBy(ROW_FIELDS.bonsai.name, nameIn(row))));
    return [named.view.trees.get(id) as Tree];
  };
  return { unknown: table.isOwn ? [] : lost.map(nameIn), addsTrees, of };
}

import { dequal } from 'dequal';
import { NotPossible, type Collection, type Moment } from '../model/collection';
import { idsWithin } from '../model/ids-within';
import { perTable, type Row, type Table, type TreeRecord } from '../model/rows';
import { presentPoint } from '../model/timeline';
import type { Write } from '../wire/writes';
import type { RowProblem, SheetTable } from './find-table';
import type { ImportChoices } from './choices';
import { planLog, type ReadRecords } from './plan-log';
import { planTrees } from './plan-trees';
import type { DayQuestion } from './read-cells';
import { SheetReader, type Pause } from './sheet-reader';

export interface ImportPlan {
  /** The time that the ids of its rows begin with. */
  importedAt: string;
  /** In the order of saving. The writes of one step have to go in one batch. */
  steps: Write[][];
  /** The row that each step is about. */
  made: { [T in Table]: Row<T>[] };
  /** The collection with the new gardens, kinds and the like, to name them from. */
  view: Collection;
  alreadyHere: number;
  /** The trees of a list that are taken for ones that are here. */
  namesHere: string[];
  /** Whether a log made any of those, which then has nothing but its name. */
  areFromLog: boolean;
  /** The rows that are left out. */
  problems: RowProblem[];
  /** The cells that cannot be read, and go into their row's story or notes. */
  keptAsText: RowProblem[];
  /** The trees that have no newer value than one of the log's, which thus becomes their present one. */
  treesGivenValues: string[];
  /** How many dates gave only a year or a month, and became its first day. */
  roughDays: number;
  /** Until it is answered, the cells that depend on it cannot be read. */
  dayQuestion: DayQuestion | undefined;
  /** The names in a log that no tree has, and whether trees are made for them. */
  unknownTrees: { names: string[]; areAdded: boolean };
}

function dayQuestionOf({ columns }: SheetReader): DayQuestion | undefined {
  return columns
    .filter(
      ({ role, property }) => role === 'date' || role === 'leftOn' || property?.kind === 'day',
    )
    .map(({ reader }) => reader.dayQuestion())
    .find(Boolean);
}

function refuseIncomplete({ kind, roles }: ImportChoices): void {
  if (kind === 'trees') return;
  if (!roles.includes('date')) throw new NotPossible('Choose the column that holds the date.');
  if (roles.includes('tree') || roles.includes('treeNumber')) return;
  throw new NotPossible('Choose the column that names the tree.');
}

/** A garden or a kind is not made for a row that is here already, or that could not be read. */
function neededBy(steps: readonly Write[][], sheet: SheetReader): Write[][] {
  const unneeded = new Set(sheet.named.writes().map(({ row }) => row.id));
  for (const step of steps) {
    if (unneeded.size === 0) break;
    for (const id of idsWithin(step)) unneeded.delete(id);
  }
  return sheet.named.writes().flatMap((write) => (unneeded.has(write.row.id) ? [] : [[write]]));
}

function treesGivenValues(records: readonly TreeRecord[], collection: Collection): string[] {
  const given = records.flatMap(({ bonsaiId, date, change }) => {
    const tree = collection.trees.get(bonsaiId);
    if (!tree || !change) return [];
    return date >= (presentPoint(tree, change.field, collection)?.day ?? '') ? [tree] : [];
  });
  return [...new Set(given)].map(({ name }) => name);
}

/** Works out everything that importing a table would do. Nothing is saved. */
export async function planImport(
  table: SheetTable,
  choices: ImportChoices,
  collection: Collection,
  moment: Moment,
  { readRecords, pause }: { readRecords: ReadRecords; pause?: Pause },
): Promise<ImportPlan> {
  refuseIncomplete(choices);
  const sheet = new SheetReader(table, choices, collection, moment, pause);
  const log = choices.kind === 'log' ? await planLog(sheet, readRecords) : undefined;
  const { steps: ofRows, newRows, alreadyHere, namesHere } = log ?? (await planTrees(sheet));
  const steps = [...neededBy(ofRows, sheet), ...ofRows];
  const made = perTable((): Row[] => []);
  for (const [first] of steps) if (first?.op === 'create') made[first.table].push(first.row);
  const leftOut = new Set(sheet.problems.map(({ row }) => row));
  return {
    importedAt: moment.now,
    steps,
    made: made as ImportPlan['made'],
    view: sheet.named.view,
    alreadyHere,
    namesHere,
    areFromLog: namesHere.some((name) =>
      collection.trees.has(sheet.named.idMadeFor('bonsai', name) ?? ''),
    ),
    problems: sheet.problems.sort((a, b) => a.row - b.row),
    keptAsText: sheet.keptAsText.filter(({ row }) => newRows.has(row) && !leftOut.has(row)),
    treesGivenValues: table.isOwn ? [] : treesGivenValues(made.records as TreeRecord[], collection),
    roughDays: sheet.columns.reduce((sum, { reader }) => sum + reader.roughDays, 0),
    dayQuestion: dayQuestionOf(sheet),
    unknownTrees: { names: log?.trees.unknown ?? [], areAdded: log?.trees.addsTrees ?? false },
  };
}

/** Whether two plans of one table and time make the same rows, and leave out the same. */
export function isSameOutcome(first: ImportPlan, second: ImportPlan): boolean {
  return dequal([first.made, first.problems], [second.made, second.problems]);
}

import {
  batchKey,
  groupBy,
  hasDetails,
  hasOwnTitle,
  hasText,
  isPlain,
  isRoutineWatering,
  kindKeyOf,
  withDefaults,
  type Day,
  type KindKey,
  type Todo,
  type TreeRecord,
} from '@bonsai/domain';
import { joinTrees, packTrees, unpackTrees, type TreeSet } from './tree-numbers';

/** A month is stored in parts, so that a search reads no plain watering. */
export const PARTS_OF = { records: ['routine', 'text', 'other'], todos: ['todos'] } as const;

export type IndexedTable = keyof typeof PARTS_OF;
export type Part = (typeof PARTS_OF)[IndexedTable][number];

export const WITHOUT_ROUTINE: readonly Part[] = ['text', 'other'];
export const INDEXED_TABLES = Object.keys(PARTS_OF) as readonly IndexedTable[];

/** Records that were saved together and say the same, stored once. */
export interface Line {
  record: TreeRecord;
  trees: TreeSet;
}

/** What a part of a month holds, so that it is read only if it has something to show. */
export interface Outline {
  kinds: KindKey[];
  trees: TreeSet;
  /** For routine watering: how often each set of trees was watered, and the first and last day. */
  counts?: Record<TreeSet, [count: number, first: Day, last: Day]>;
}

export function partOf(table: IndexedTable, record: TreeRecord): Part {
  if (table === 'todos') return 'todos';
  if (hasText(record)) return 'text';
  return isRoutineWatering(record) ? 'routine' : 'other';
}

/** A done to-do is indexed for its title alone, as a record that has the title as its note. */
export function indexedRecords(
  table: IndexedTable,
  rows: readonly (TreeRecord | Todo)[],
): readonly TreeRecord[] {
  if (table === 'records') return rows as TreeRecord[];
  return (rows as Todo[])
    .filter((todo) => todo.status === 'done' && hasOwnTitle(todo))
    .map(({ id, bonsaiId, type, kindId, batchId, createdAt, dueOn: date, title: notes }) =>
      withDefaults('records', { id, bonsaiId, type, kindId, batchId, createdAt, date, notes }),
    );
}

/** A change entry keeps its id, by which its old value is looked up. */
export const sharedId = ({ id, batchId, change }: TreeRecord): string =>
  change ? id : (batchId ?? id);

function lineKey(record: TreeRecord): string {
  const { date, createdAt, notes, details, photoIds, potting } = record;
  const said = isPlain(record) ? '' : JSON.stringify([notes, details, photoIds, potting]);
  return sharedId(record) + date + createdAt + kindKeyOf(record) + said;
}

const hasOnlyNotes = (record: TreeRecord): boolean =>
  record.photoIds.length === 0 && record.potting.length === 0 && !hasDetails(record);

/** A quick test that two records with one `sharedId` have one line. They may also if it fails. */
export const surelyShareLine = (a: TreeRecord, b: TreeRecord): boolean =>
  a.date === b.date &&
  a.createdAt === b.createdAt &&
  a.type === b.type &&
  a.kindId === b.kindId &&
  a.notes === b.notes &&
  hasOnlyNotes(a) &&
  hasOnlyNotes(b);

/** Lines that are being put together. */
export class LineBuilder {
  private readonly lines = new Map<string, { record: TreeRecord; numbers: number[] }>();

  /** Takes over a stored line, without the trees that `isReplaced`. */
  keep({ record, trees }: Line, isReplaced: (treeNumber: number) => boolean): void {
    const numbers = this.numbersOf(record);
    for (const number of unpackTrees(trees)) if (!isReplaced(number)) numbers.push(number);
  }

  finish(): Line[] {
    return [...this.lines.values()].flatMap(({ record, numbers }) =>
      numbers.length > 0 ? { record, trees: packTrees(numbers) } : [],
    );
  }

  /** The numbers of the trees on this record's line, to be added to. */
  numbersOf(record: TreeRecord): number[] {
    const key = lineKey(record);
    let line = this.lines.get(key);
    if (!line) {
      const shared = { id: sharedId(record), bonsaiId: '', fromTodoId: null, completionId: null };
      line = { record: { ...record, ...shared }, numbers: [] };
      this.lines.set(key, line);
    }
    return line.numbers;
  }
}

export function outlineOf(part: Part, lines: readonly Line[]): Outline {
  const kinds = [...new Set(lines.map(({ record }) => kindKeyOf(record)))].sort();
  const trees = joinTrees(lines.map((line) => line.trees));
  if (part !== 'routine') return { kinds, trees };
  const counts: Outline['counts'] = {};
  for (const batch of groupBy(lines, ({ record }) => batchKey(record)).values()) {
    const [{ date }, set] = [batch[0].record, joinTrees(batch.map((line) => line.trees))];
    const [count, first, last] = counts[set] ?? [0, date, date];
    counts[set] = [count + 1, date < first ? date : first, date > last ? date : last];
  }
  return { kinds, trees, counts };
}

import { dequal } from 'dequal';
import { NotPossible } from '../model/collection';
import { isOwned, type OwnedRow } from '../model/owned';
import { perTable, TABLES, type Row, type Table } from '../model/rows';
import type { Write } from '../wire/writes';
import type { Draft } from './draft';

type RowsByTable = { [T in Table]: Row<T>[] };

/** What a batch really did, which can be less than its writes asked for. */
export interface Changes {
  created: RowsByTable;
  /** As they are now. A row that was written with the values that it had is left out. */
  updated: RowsByTable;
  deleted: RowsByTable;
  /** The trees that changed, or whose records, to-dos or photos did. */
  treeIds: string[];
  isEmpty: boolean;
  /** Whether a write was passed over, because its condition no longer held. */
  isPartial: boolean;
}

/** A `completionId` only says whose Undo applies, so a new one alone is no change to a keeper. */
export function saysTheSame(before: Row, after: Row): boolean {
  return dequal({ ...before, completionId: null }, { ...after, completionId: null });
}

export function changesOf(draft: Draft): Changes {
  const [created, updated] = [perTable((): Row[] => []), perTable((): Row[] => [])];
  const deleted = perTable((table): Row[] => [...draft.removed.of(table).values()]);
  const treeIds = new Set<string>();
  let isEmpty = dequal(draft.settings, draft.source.settings);
  for (const table of TABLES) {
    for (const row of draft.written.of(table).values()) {
      const before = draft.source.get(table, row.id);
      if (!before) created[table].push(row);
      else if (!saysTheSame(before, row)) updated[table].push(row);
    }
    for (const row of [...created[table], ...updated[table], ...deleted[table]]) {
      isEmpty = false;
      if (table === 'bonsai') treeIds.add(row.id);
      else if (isOwned(table)) treeIds.add((row as OwnedRow).bonsaiId);
    }
  }
  const rows = { created, updated, deleted } as Pick<Changes, 'created' | 'updated' | 'deleted'>;
  return { ...rows, treeIds: [...treeIds], isEmpty, isPartial: draft.skippedWrites > 0 };
}

const ROW_NAMES: Record<Table, string> = {
  gardens: 'garden',
  substrates: 'substrate',
  tags: 'tag',
  properties: 'property',
  kinds: 'kind of work',
  bonsai: 'tree',
  photos: 'photo',
  todos: 'to-do',
  records: 'record',
};

/** The refusal of a save whose subject another device has deleted. */
export class SubjectGone extends NotPossible {
  constructor(table: Table) {
    super(`This ${ROW_NAMES[table]} was deleted meanwhile, so nothing was saved.`);
  }
}

/** The row as it is by now, for an action that cannot do without it. */
export function stillThere<T extends Table>(table: T, row: Row<T> | undefined): Row<T> {
  if (!row) throw new SubjectGone(table);
  return row;
}

/** Throws if one of these writes edits a row, or adds to a tree, that the draft does not have. */
export function refuseGoneSubject(draft: Draft, writes: readonly Write[]): void {
  for (const write of writes) {
    if (write.table === 'settings' || write.op === 'delete') continue;
    if (write.op === 'update') stillThere(write.table, draft.get(write.table, write.id));
    else if ('bonsaiId' in write.row) stillThere('bonsai', draft.get('bonsai', write.row.bonsaiId));
  }
}

import {
  applyWrites,
  CLEARED_REFERENCES,
  editsKey,
  hasLaterTime,
  latestTimes,
  mergeSentBack,
  Refusal,
  SETTINGS_ROW,
  storiesConflict,
  targetId,
  timeOf,
  WHOLE_ROW,
  withoutGoneTargets,
  type Create,
  type Draft,
  type Reference,
  type Row,
  type RowEdits,
  type Table,
  type TimedRow,
  type Tree,
  type Write,
} from '@bonsai/domain';
import { STAMPS_PER_MS, type AccountTransaction } from './account-transaction';
import { limitMembers } from './member-limits';
import { loadEditTimes, namesOneOf, storeEditTimes, type RowName } from './store-edit-times';
import { refuseLongStory, refuseManyMerges } from './story-limits';

type SentBack = Write & { editTimes: RowEdits['times'] };

export const isSentBack = (write: Write): write is SentBack =>
  'editTimes' in write && write.editTimes !== undefined;

const nameOf = (write: Write): RowName => ({
  table: write.table,
  id: write.table === SETTINGS_ROW ? SETTINGS_ROW : targetId(write),
});

async function deletionTimes(
  transaction: AccountTransaction,
  rows: RowName[],
): Promise<Map<string, number>> {
  const found = await transaction.queries
    .selectFrom('deleted')
    .select(['table', 'id', 'stamp'])
    .where(namesOneOf(transaction, rows))
    .execute();
  // A row with no stamp went with its tree, which never comes back.
  return new Map(found.map((row) => [editsKey(row), (row.stamp ?? Infinity) / STAMPS_PER_MS]));
}

/** A newer value may name a row that this server has seen deleted. */
function withoutDeletedLinks(draft: Draft, table: Table, row: Row): Row {
  const links = CLEARED_REFERENCES.filter((reference) => reference.table === table);
  const isDeleted = (id: string, { target }: Reference): boolean =>
    !draft.get(target, id) && draft.absence(target, id) === 'deleted';
  return withoutGoneTargets(row, links, isDeleted) ?? row;
}

/** Gives the function that joins a sent row with the stored one, within one batch's limits on stories. */
function boundedMerger(): (table: Table, stored: TimedRow<Row>, sent: TimedRow<Row>) => Row {
  let storyMerges = 0;
  return (table, stored, sent) => {
    const trees = [stored, sent] as [TimedRow<Tree>, TimedRow<Tree>];
    if (table !== 'bonsai' || !storiesConflict(...trees)) return mergeSentBack(table, stored, sent);
    refuseLongStory(trees[0].row.story);
    refuseManyMerges(++storyMerges);
    const merged = mergeSentBack(table, ...trees);
    refuseLongStory(merged.story);
    return merged;
  };
}

/**
 * Applies the rows that a device sends back after a restore. They are no new edits: they keep the
 * times that they come with, and replace only what is older.
 */
export async function applySentBack(
  transaction: AccountTransaction,
  draft: Draft,
  writes: readonly Write[],
): Promise<void> {
  if (!writes.every(isSentBack)) {
    throw new Refusal(400, 'writes', 'Either every write of a batch has editTimes, or none has');
  }
  const names = writes.map(nameOf);
  const known = await loadEditTimes(transaction, names);
  const deletedAt = await deletionTimes(transaction, names);
  const edits: RowEdits[] = [];
  const [merge, checkMembers] = [boundedMerger(), limitMembers()];
  for (const write of writes) {
    const { table, id } = nameOf(write);
    const [times, sentTimes] = [known.of(table, id), write.editTimes];
    if (write.table === SETTINGS_ROW) {
      const sent = { row: write.set, times: sentTimes };
      const merged = mergeSentBack(table, { row: draft.settings, times }, sent);
      checkMembers(draft.settings, merged);
      draft.settings = merged;
    } else {
      const stored = draft.get(write.table, id);
      if (stored) {
        const sent = { row: (write as Create).row, times: sentTimes };
        const merged = merge(write.table, { row: stored, times }, sent);
        checkMembers(stored, merged);
        draft.put(write.table, withoutDeletedLinks(draft, write.table, merged));
      } else if (timeOf(sentTimes, WHOLE_ROW) > (deletedAt.get(editsKey({ table, id })) ?? -1)) {
        applyWrites(draft, [write]);
      }
      if (!draft.get(write.table, id)) continue;
    }
    if (!hasLaterTime(sentTimes, times)) continue;
    const entry = { table, id, times: latestTimes(times, sentTimes) };
    known.add([entry]);
    edits.push(entry);
  }
  await storeEditTimes(transaction, edits);
}

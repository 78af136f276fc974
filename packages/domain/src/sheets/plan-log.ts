import { changeTrees } from '../actions/change-trees';
import { potTree } from '../actions/repots';
import { withIdsReplaced } from '../model/ids-within';
import { compareText } from '../model/row-order';
import type { Tree, TreeRecord } from '../model/rows';
import { create, type Write } from '../wire/writes';
import { asWritten } from './as-written';
import { kindFinder } from './find-kinds';
import { contentOf, identifier, savingTimes, type Identified } from './identify-items';
import { idPrefixOf, originFrom, originOf, withoutStored } from './imported-ids';
import { itemsOf, ownItem, type LogItem } from './log-items';
import { logTrees, readLogRow, type LogTrees } from './read-log';
import type { PlannedRows, SheetReader } from './sheet-reader';

/** Every record that these trees have. */
export type ReadRecords = (treeIds: string[]) => Promise<readonly TreeRecord[]>;

/** Gives what makes the writes of each item. Values on a day are logged even with logging off. */
function itemWriter(
  all: readonly Identified[],
  stored: readonly TreeRecord[],
  { named, moment, table }: SheetReader,
): (item: Identified) => Write[] {
  const prefix = idPrefixOf(moment.now);
  const view = { ...named.view, settings: { ...named.view.settings, logPropertyChanges: true } };
  const entryIds = new Map([
    ...all
      .filter(({ record }) => record.change)
      .map(({ origin }) => [origin, prefix + origin] as const),
    ...stored.filter(({ change }) => change).map(({ id }) => [originOf(id), id] as const),
  ]);
  const here = (id: string): string => named.idByOrigin(id) ?? entryIds.get(originOf(id)) ?? id;
  const savedAt = savingTimes(moment.now, table.rows.at(-1)?.number ?? 0);

  return (item) => {
    const { record, values, origin, batch, isOwn } = item;
    const id = prefix + origin;
    if (isOwn) {
      const pointsAtRows = record.kindId ?? record.change ?? record.potting[0];
      return [
        create('records', { ...(pointsAtRows ? withIdsReplaced(record, here) : record), id }),
      ];
    }
    const batchId = batch?.id ?? null;
    if (record.change && values) {
      const edit = { treeId: record.bonsaiId, values };
      const writes = changeTrees(
        [edit],
        view,
        { ...moment, newId: () => id },
        { day: record.date, batchId },
      );
      return writes.some(({ op }) => op === 'create') ? writes : [];
    }
    // The item is done with, and a copy of each record would double the memory of a long log.
    const saved = Object.assign(record, { id, batchId, createdAt: savedAt(item) });
    if (!values) return [create('records', saved)];
    let entries = 0;
    const newId = (): string => prefix + originFrom(origin, String(entries++));
    const tree = view.trees.get(record.bonsaiId) as Tree;
    const { potting, writes } = potTree(tree, values, record.date, view, { ...moment, newId });
    return [create('records', { ...saved, potting }), ...writes];
  };
}

export async function planLog(
  sheet: SheetReader,
  readRecords: ReadRecords,
): Promise<PlannedRows & { trees: LogTrees }> {
  const rows = await sheet.each(sheet.rowsWithOwnIds(), [0, 0.25], (row) => readLogRow(row, sheet));
  const trees = logTrees(rows, sheet);
  const [findKind, identify, written] = [kindFinder(sheet.named), identifier(), asWritten(sheet)];
  const items = await sheet.each(rows, [0.25, 0.75], (row) => {
    const [ofRow, work] = [trees.of(row), () => findKind(row.work)];
    const ownTree = row.stored?.id && ofRow[0];
    const asked = ownTree
      ? [ownItem(row, ownTree, work, sheet)]
      : itemsOf(row, ofRow, work(), written, sheet);
    return asked.map(identify);
  });

  const treeIds = new Set(items.map(({ record }) => record.bonsaiId));
  const stored = await readRecords([...treeIds].filter((id) => sheet.collection.trees.has(id)));
  // Oldest first, so that each piece touches few of a device's stored months and chunks. An entry
  // goes before the repot that names it, in case the import is cut off between them.
  const isWork = ({ record }: LogItem): number => Number(!record.change);
  const ordered = items.sort(
    (a, b) => compareText(a.record.date, b.record.date) || isWork(a) - isWork(b),
  );
  const fresh = withoutStored(ordered, stored, [
    [({ origin }) => origin, ({ id }) => originOf(id)],
    [({ record, isOwn }) => !isOwn && contentOf(record), contentOf],
  ]);
  const write = itemWriter(items, stored, sheet);
  const ofItems = await sheet.each(fresh, [0.75, 1], (item) => [write(item)]);
  const steps = ofItems.filter((writes) => writes.length > 0);
  const newRows = new Set(fresh.map(({ number }) => number));
  return { steps, newRows, alreadyHere: items.length - steps.length, namesHere: [], trees };
}

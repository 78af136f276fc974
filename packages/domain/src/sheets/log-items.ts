import { newRecord } from '../actions/new-rows';
import { readBy } from '../forms/typed-field';
import { NotPossible } from '../model/collection';
import { fitsLength } from '../model/fields';
import { hasDetails, kindKeyOf } from '../model/kind-keys';
import { LIMITS } from '../model/limits';
import { REPOT_PROPERTIES } from '../model/properties';
import { changeTo, loggedValue } from '../model/property-log';
import { ROW_FIELDS, type Tree, type TreeRecord } from '../model/rows';
import { keysIn, valuesOfKey, type TreeValues } from '../model/tree-values';
import { labelsOf } from '../model/work-types';
import type { AsWritten } from './as-written';
import { DETAIL_FIELDS } from './columns';
import type { NamedWork } from './find-kinds';
import { checkedRow } from './named-rows';
import { valueOf } from './read-cells';
import type { LogRow } from './read-log';
import type { SheetReader } from './sheet-reader';

/** One record that a row asks for, or one value on a day. Its ids are still those of the file. */
export interface LogItem {
  number: number;
  record: TreeRecord;
  /** What a repot went into, or the one property that a change entry gives. */
  values?: TreeValues;
  /** It comes whole from our own sheet. */
  isOwn?: true;
  /** In any other sheet, its cells as they are written. Work adds its place among its row's kinds. */
  written?: string;
}

/** What two records of the same work have in common, whichever trees they are for. */
export function workKey(record: TreeRecord): string {
  const { date, change, notes, details } = record;
  if (change) return [date, change.field, change.toId ?? change.to].join('\n');
  const said = hasDetails(record) ? Object.entries(details).sort().flat() : [];
  return [date, kindKeyOf(record), notes, ...said].join('\n');
}

export function ownItem(
  row: LogRow,
  tree: Tree,
  work: () => NamedWork,
  sheet: SheetReader,
): LogItem {
  const { fields = {}, linked = {}, work: exported } = row.data ?? {};
  sheet.named.adopt(linked);
  const isAsExported = row.work === exported;
  const kind = isAsExported ? undefined : work().kinds[0];
  const record = {
    createdAt: sheet.moment.now,
    ...fields,
    ...(kind && { kindId: null, change: null, ...kind }),
    ...(kind && kind.type !== 'repot' && { potting: [] }),
    ...row.stored,
    bonsaiId: tree.id,
    date: row.date,
    notes: row.notes.join('\n'),
    details: { ...(fields.details as object | undefined), ...row.details },
  };
  return { number: row.number, record: valueOf(checkedRow('records', record)), isOwn: true };
}

/** Rows are never changed in place, so those of a long log can share their empty values. */
const NOTHING = { details: {}, potting: [], photoIds: [] };

/** A detail that none of the row's kinds of work has is told in the notes. */
function workRecords(row: LogRow, { kinds, note }: NamedWork): Omit<TreeRecord, 'bonsaiId'>[] {
  const given = Object.entries(row.details ?? {});
  const detailsOf = (type: TreeRecord['type']): [string, string][] =>
    given.filter(
      ([key, text]) =>
        fitsLength(text, LIMITS.shortText) &&
        labelsOf(type).details?.some((field) => field.key === key),
    );
  const placed = kinds.flatMap(({ type }) => detailsOf(type));
  const others = given
    .filter((detail) => !placed.includes(detail))
    .map(([key, text]) => `${DETAIL_FIELDS.find((field) => field.key === key)?.label}: ${text}`);
  const notes = [...(note ? [note] : []), ...row.notes, ...others].join('\n');
  if (notes.length > LIMITS.notes) valueOf(readBy(ROW_FIELDS.records.notes, notes));
  if (row.work === '' && notes === '') return [];
  const unsaved = { today: row.date, now: '', newId: () => '' };
  return kinds.map(({ type, kindId = null }) => {
    const details = given.length > 0 ? Object.fromEntries(detailsOf(type)) : NOTHING.details;
    const { potting, photoIds } = NOTHING;
    return newRecord(
      { bonsaiId: '', type, kindId, date: row.date, notes, details, potting, photoIds },
      unsaved,
    );
  });
}

const isPotting = (key: string): boolean => REPOT_PROPERTIES.some((each) => each.key === key);

export function itemsOf(
  row: LogRow,
  trees: Tree[],
  work: NamedWork,
  written: AsWritten,
  sheet: SheetReader,
): LogItem[] {
  const { number, date } = row;
  const records = workRecords(row, work);
  const mix = row.values?.substrateId;
  const values = { ...row.values, ...(mix && { substrateId: sheet.named.substrate(mix) }) };
  const keys = row.values ? keysIn(values) : [];
  if (records.length + keys.length === 0) throw new NotPossible('It says nothing about the tree');

  const repot = records.find(({ type }) => type === 'repot');
  const potted = repot ? keys.filter(isPotting) : [];
  const potting = Object.assign({}, ...potted.map((key) => valuesOfKey(values, key))) as TreeValues;
  const writtenWork = written.work(row);
  return trees.flatMap(({ id: bonsaiId }): LogItem[] => [
    ...records.map((record, at) => ({
      number,
      written: `${at}\n${writtenWork}`,
      record: { ...record, bonsaiId },
      ...(record === repot && potted.length > 0 && { values: potting }),
    })),
    ...keys
      .filter((key) => !potted.includes(key))
      .map((field) => {
        const change = changeTo(field, loggedValue(field, values, sheet.named.view));
        const entry = { id: '', bonsaiId, type: 'propertyChange', date, change } as const;
        return {
          number,
          written: written.value(row, field),
          record: newRecord(entry, sheet.moment),
          values: valuesOfKey(values, field),
        };
      }),
  ]);
}

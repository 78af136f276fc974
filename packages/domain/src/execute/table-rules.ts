import type { Photo, Row, Table } from '../model/rows';
import type { Create, Update } from '../wire/writes';
import { addedOn, withDatedValues } from './dated-values';
import type { Draft } from './draft';
import { followRecordDay } from './follow-record-day';
import { withMoves } from './moves';
import { settleTodo } from './settle-todo';
import { withReplacedValue } from './settle-timeline';

/** What a table adds to the plain rules of a write. Each gives the row that is to be stored. */
interface TableRules<T extends Table> {
  create?(row: Row<T>, write: Create<T>, draft: Draft): Row<T>;
  /** `updated` is the stored row with the write's fields merged in. */
  update?(updated: Row<T>, stored: Row<T>, write: Update<T>, draft: Draft): Row<T>;
}

const withUploadState = (photo: Photo, draft: Draft): Photo => ({
  ...photo,
  uploadState: draft.uploadState(photo),
});

const TABLE_RULES: { [T in Table]?: TableRules<T> } = {
  bonsai: {
    create: (tree, { asOf }) => (asOf ? addedOn(tree, asOf) : tree),
    update(updated, stored, write, draft) {
      const now = draft.now();
      return withMoves(stored, withDatedValues(stored, updated, write, now), write, now);
    },
  },
  photos: {
    create: (photo, _write, draft) => withUploadState(photo, draft),
    update: (photo, _stored, _write, draft) => withUploadState(photo, draft),
  },
  records: {
    create: (record, { onTimeline }, draft) =>
      onTimeline ? withReplacedValue(draft, record) : record,
    update(updated, stored, { wasOn }, draft) {
      if (wasOn) followRecordDay(draft, updated, [wasOn, stored.date]);
      return updated;
    },
  },
  todos: { update: settleTodo },
};

export const rulesOf = <T extends Table>(table: T): TableRules<T> => TABLE_RULES[table] ?? {};

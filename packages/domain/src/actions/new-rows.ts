import type { Moment } from '../model/collection';
import { fitsLength } from '../model/fields';
import type { TreeRecord } from '../model/rows';

export function newRecord(
  values: Pick<TreeRecord, 'bonsaiId' | 'type' | 'date'> & Partial<TreeRecord>,
  moment: Moment,
): TreeRecord {
  return {
    id: values.id ?? moment.newId('records'),
    kindId: null,
    notes: '',
    details: {},
    potting: [],
    photoIds: [],
    change: null,
    fromTodoId: null,
    batchId: null,
    completionId: null,
    createdAt: moment.now,
    ...values,
  };
}

/** Rows made for one tree have no batch, so correcting them needs no search of other trees. */
export function batchIdFor(trees: readonly unknown[], moment: Moment): string | null {
  return trees.length > 1 ? moment.newId() : null;
}

const COPY = ' (copy)';

export function copyName(name: string, maxLength: number): string {
  if (fitsLength(name + COPY, maxLength)) return name + COPY;
  const kept = [...name].slice(0, maxLength - COPY.length);
  return kept.join('').trimEnd() + COPY;
}

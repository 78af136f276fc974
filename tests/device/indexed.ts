import { batchKey, type TreeRecord } from '@bonsai/domain';
import { expect } from 'vitest';
import type { App } from './app';

const said = (record: TreeRecord, treeId: string) =>
  [record.date, treeId, batchKey({ ...record, bonsaiId: treeId }), record.notes].join(' ');

/** Every record as the index has it, which has to be what the trees' chunks hold. */
export async function expectIndexed(app: App) {
  const treeIds = [...app.view.trees.keys()];
  const { rows } = await app.replica.read({ table: 'records', treeIds });
  const { entries } = await app.replica.readMonths({ treeIds, limit: Infinity });
  expect(
    entries.flatMap((e) => e.treeIds.map((id) => said(e.record, id))).sort(),
    'The month index differs from the chunks',
  ).toEqual(rows.map((row) => said(row, row.bonsaiId)).sort());
  return rows;
}

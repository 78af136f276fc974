import { addDays, create, inPieces, remove, withoutDefaults, type Write } from '@bonsai/domain';
import { expect } from 'vitest';
import { aRecord, aTree } from '../../../../tests/support/rows';
import { signUp, times } from '../client';
import type { Case } from './case';

const TREES = 50;

/** Sends what the app sends for a log: its records, oldest first, in pieces, and then Undo. */
function importOf(rows: number): Case['run'] {
  return async (server) => {
    const { send, pages } = await signUp(server);
    const trees = times(TREES, (n) => aTree({ name: `Imported ${n}` }));
    await send(trees.map((tree) => create('bonsai', tree)));
    for (let from = 0; from < rows; from += 10_000) {
      const records = times(10_000, (n) => {
        const date = addDays('1999-01-01', Math.floor((from + n) / TREES));
        const record = aRecord({ bonsaiId: trees[n % TREES]!.id, date, notes: `Row ${from + n}` });
        return { ...create('records', record), row: withoutDefaults('records', record) } as Write;
      });
      for (const piece of inPieces(records)) await send(piece);
    }
    const [spared, ...others] = trees;
    await send(others.map((tree) => remove('bonsai', tree)));
    const records = (await pages()).flatMap((page) => page.records);
    expect(records.filter(({ bonsaiId }) => bonsaiId === spared!.id)).toHaveLength(rows / TREES);
    expect(records).toHaveLength(rows / TREES);
  };
}

export const IMPORT_CASES: Case[] = [
  { name: 'an imported log of 10,000 rows, and its Undo', run: importOf(10_000) },
  {
    name: 'an imported log of 500,000 rows, and its Undo',
    onlyInFullRun: true,
    run: importOf(500_000),
  },
];

import { create, type Write } from '@bonsai/domain';
import { expect } from 'vitest';
import { openExport } from '../../../../tests/support/exports';
import { aPhoto, aRecord, aTree } from '../../../../tests/support/rows';
import { signUp, times } from '../client';
import { type Case } from './case';
import { noise } from './pictures';

type Keeper = Awaited<ReturnType<typeof signUp>>;

const BATCH = 5000;

async function sendMany(keeper: Keeper, count: number, make: (index: number) => Write) {
  for (let start = 0; start < count; start += BATCH) {
    await keeper.send(times(Math.min(BATCH, count - start), (index) => make(start + index)));
  }
}

export const EXPORT_CASES: Case[] = [
  {
    name: 'an account of 250,000 records and 5,000 photos is exported whole',
    onlyInFullRun: true,
    async run(server) {
      const keeper = await signUp(server);
      const trees = times(499, (index) => aTree({ name: `Tree ${index}` }));
      await keeper.send(trees.map((tree) => create('bonsai', tree)));
      const ofTree = (index: number) => ({ bonsaiId: trees[index % trees.length]!.id });
      await sendMany(keeper, 250_000, (index) =>
        create('records', aRecord({ ...ofTree(index), notes: `Note ${index}` })),
      );
      // They share one file, as the photos of clones do. Together they pass the whole allowance.
      const { storagePath } = (await keeper.addPhoto(await noise(480, 480).jpeg().toBuffer()))
        .photo;
      await sendMany(keeper, 4999, (index) =>
        create('photos', aPhoto({ ...ofTree(index), storagePath })),
      );

      const { bytes } = await keeper.request('GET /export');
      expect(bytes.length).toBeGreaterThan(512 * 2 ** 20);
      const { sheet, photoPaths } = openExport(bytes);
      expect([sheet('trees.csv').length, sheet('records.csv').length, photoPaths.length]).toEqual([
        500, 250_000, 5000,
      ]);
    },
  },
];

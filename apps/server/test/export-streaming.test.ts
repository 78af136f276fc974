import { create } from '@bonsai/domain';
import { expect, test, vi } from 'vitest';
import { openExport } from '../../../tests/support/exports';
import { aRecord } from '../../../tests/support/rows';
import { startEmbedded } from '../../../tests/support/stacks';
import { forThisTest, signUp, times } from './client';

// The wait for the sheets runs out at once, as it does for a very large account.
vi.mock('node:timers/promises', async (original) => ({
  ...(await original<object>()),
  setTimeout: (_ms: number, value: unknown) => Promise.resolve(value),
}));

test('an export whose sheets take long starts without its length, and is whole', async () => {
  const stack = await forThisTest(startEmbedded());
  const keeper = await signUp(stack);
  const records = times(3000, () => aRecord({ bonsaiId: keeper.bonsaiId }));
  await keeper.send(records.map((record) => create('records', record)));
  await keeper.addPhoto();

  const { headers, bytes } = await keeper.request('GET /export');
  expect(headers.get('Content-Length')).toBeNull();
  const { sheet, photoPaths } = openExport(bytes);
  expect(sheet('records.csv').map((row) => row['Record ID'])).toEqual(records.map(({ id }) => id));
  expect(sheet('photos.csv').map(({ File }) => File)).toEqual(photoPaths);
  expect(photoPaths).toHaveLength(1);
  expect(stack.log).toEqual([]);
});

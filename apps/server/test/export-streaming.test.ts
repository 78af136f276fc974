import { EventEmitter, once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { create } from '@bonsai/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { openExport } from '../../../tests/support/exports';
import { aRecord } from '../../../tests/support/rows';
import { startEmbedded } from '../../../tests/support/stacks';
import * as rows from '../src/export/read-rows';
import { forThisTest, signUp, times } from './client';

// The wait for the sheets runs out at once, as it does for a very large account.
vi.mock('node:timers/promises', async (original) => ({
  ...(await original<object>()),
  setTimeout: (_ms: number, value: unknown) => Promise.resolve(value),
}));

afterEach(() => vi.restoreAllMocks());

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

test('an export whose sheets fail after it has started is cut off, and the next is whole', async () => {
  const stack = await forThisTest(startEmbedded());
  const keeper = await signUp(stack);
  const download = new EventEmitter();
  const started = once(download, 'started');
  vi.spyOn(rows, 'pagesOfRecords').mockImplementationOnce(async function* () {
    yield [aRecord({ bonsaiId: keeper.bonsaiId })];
    await started;
    throw new Error('The database is gone');
  });

  const headers = { Authorization: `Bearer ${keeper.accessToken}` };
  const response = await fetch(`${stack.url()}/export`, { headers });
  expect(response.status).toBe(200);
  download.emit('started');
  await expect(response.arrayBuffer()).rejects.toThrow();
  expect(stack.log.splice(0).join()).toContain('An export was cut off');
  expect(openExport((await keeper.request('GET /export')).bytes).sheet('trees.csv')).toHaveLength(
    1,
  );
});

test('over HTTP/1.0, as nginx asks, an export has its length however long it takes', async () => {
  const stack = await forThisTest(startEmbedded());
  const { accessToken } = await signUp(stack);
  const { host, hostname, port } = new URL(stack.url());
  const socket = connect(Number(port), hostname);
  socket.write(
    `GET /export HTTP/1.0\r\nHost: ${host}\r\nAuthorization: Bearer ${accessToken}\r\n\r\n`,
  );
  const answer = await text(socket);
  expect(answer.slice(0, answer.indexOf('\r\n\r\n'))).toMatch(/^content-length: \d+/im);
});

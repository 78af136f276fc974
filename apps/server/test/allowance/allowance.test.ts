import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { HAS_SERVICES } from '../../../../tests/support/stacks';
import { signUp } from '../client';
import { IMPORT_CASES } from './import-cases';
import { EXPORT_CASES } from './export-cases';
import { PHOTO_CASES } from './photo-cases';
import { REQUEST_CASES } from './request-cases';
import { batchHeaders, stalledRequest } from './stalled';
import { startWatched, type WatchedServer } from './watched-server';

const IS_FULL_RUN = Boolean(process.env.TEST_FULL_ALLOWANCE);

/** One server takes them all, so that each meets the memory that the others have left in use. */
const ALL_CASES = [...REQUEST_CASES, ...PHOTO_CASES, ...EXPORT_CASES, ...IMPORT_CASES];
const CASES = [
  ...ALL_CASES.filter(({ onlyInFullRun }) => !onlyInFullRun),
  ...ALL_CASES.filter(({ onlyInFullRun }) => onlyInFullRun && IS_FULL_RUN),
];

const DATABASES = IS_FULL_RUN && HAS_SERVICES ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

// Memory is read from /proc.
describe.runIf(process.platform === 'linux').each(DATABASES)('on %s', (database) => {
  let server: WatchedServer;
  beforeAll(async () => void (server = await startWatched(database === 'PostgreSQL')));
  afterAll(() => server.close());

  test.for(CASES.map((each) => [each.name, each] as const))(
    '%s',
    { timeout: 600_000 },
    async ([, each]) => {
      await each.run(server);
      await server.expectHeld();
    },
  );

  test('a dripping request does not keep the server from stopping', async () => {
    const { accessToken, sync } = await signUp(server);
    const socket = await stalledRequest(server, 'POST /batch', batchHeaders(accessToken, 100_000));
    const dripping = setInterval(() => socket.write(' '), 200);
    onTestFinished(() => clearInterval(dripping));
    await sync();
    expect(await server.process.stop('SIGTERM')).toBe(0);
  });
});

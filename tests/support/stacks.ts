import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readConfig } from '../../apps/server/src/config';
import { startServer, type RunningServer } from '../../apps/server/src/server';
import { newId } from './rows';

export type Env = Record<string, string>;

/** Real servers in this process, on storage of their own, with a clock and a log that tests hold. */
export interface Stack {
  urls: string[];
  /** Each server in turn. */
  url(): string;
  env: Env & { DATA_DIR: string };
  log: string[];
  passTime(ms: number): void;
  resetCodeOf(email: string): string | undefined;
  /** Stops the servers and starts them on the same ports. A start also runs the clean-up. */
  restart(whileStopped?: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

export const tempFolder = (): Promise<string> => mkdtemp(join(tmpdir(), 'bonsai-test-'));

async function startStack(
  count: number,
  settings: Env,
  drop?: () => Promise<void>,
): Promise<Stack> {
  const folder = await tempFolder();
  const env = { DATA_DIR: folder, ...settings };
  const log: string[] = [];
  let ahead = 0;
  let turn = 0;
  const surroundings = {
    now: () => Date.now() + ahead,
    log: (line: string) => void log.push(line),
  };
  const start = (PORT: string): Promise<RunningServer> =>
    startServer(readConfig({ ...env, PORT }), surroundings);
  let servers = await Promise.all(Array.from({ length: count }, () => start('0')));
  const stop = () => Promise.all(servers.map((server) => server.close()));
  const urls = servers.map((server) => server.url);
  return {
    urls,
    url: () => urls[turn++ % count]!,
    env,
    log,
    passTime: (ms) => void (ahead += ms),
    resetCodeOf: (email) =>
      log
        .findLast((line) => line.includes(email))
        ?.split(' ')
        .pop(),
    async restart(whileStopped) {
      await stop();
      await whileStopped?.();
      servers = await Promise.all(urls.map((url) => start(new URL(url).port)));
    },
    async close() {
      await stop();
      await rm(folder, { recursive: true });
      await drop?.();
    },
  };
}

export const startEmbedded = (env: Env = {}): Promise<Stack> => startStack(1, env);

async function queryPostgres(url: string, text: string): Promise<unknown[]> {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

const { TEST_DATABASE_URL = '', TEST_S3_URL = '' } = process.env;

/** A new PostgreSQL database and a new prefix in the bucket. */
export async function sharedStorage(): Promise<{ env: Env; drop: () => Promise<void> }> {
  const name = `test_${newId().replaceAll('-', '')}`;
  await queryPostgres(TEST_DATABASE_URL, `create database ${name}`);
  const [database, bucket] = [new URL(TEST_DATABASE_URL), new URL(TEST_S3_URL)];
  database.pathname = name;
  bucket.pathname += `/${name}`;
  return {
    env: { DATABASE_URL: database.href, S3_URL: bucket.href },
    async drop() {
      await queryPostgres(TEST_DATABASE_URL, `drop database ${name} with (force)`);
    },
  };
}

async function startShared(env: Env = {}): Promise<Stack> {
  const storage = await sharedStorage();
  return startStack(2, { ...storage.env, ...env }, storage.drop);
}

export const HAS_SERVICES = Boolean(TEST_DATABASE_URL && TEST_S3_URL);

export const STACKS = [
  { name: 'the embedded server', start: startEmbedded },
  ...(HAS_SERVICES ? [{ name: 'two servers on PostgreSQL and S3', start: startShared }] : []),
];

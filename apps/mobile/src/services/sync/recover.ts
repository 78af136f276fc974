import {
  changeSettings,
  ServerRows,
  isOwned,
  resend,
  TABLES,
  type RestoredServer,
  type SyncPage,
  type Write,
} from '@bonsai/domain';
import type { Api } from '../api/api';
import type { Cache } from '../cache/cache';
import { THE_BEGINNING } from '../cache/cache-state';
import type { Replica } from './replica';

const BATCH_CHARACTERS = 2_000_000;

async function serverRowsSince(api: Api, since: string): Promise<ServerRows> {
  const serverRows = new ServerRows();
  let page: string | null = null;
  do {
    const reply: SyncPage = await api.sync({ since, page });
    serverRows.add(reply);
    page = reply.next;
  } while (page);
  return serverRows;
}

async function writesToResend(cache: Cache, server: RestoredServer): Promise<Write[]> {
  const treeIds = [...cache.current.rows.of('bonsai').keys()];
  const lists: Write[][] = [];
  for (const table of TABLES) {
    const rows = isOwned(table)
      ? (await cache.read({ table, treeIds })).rows
      : [...cache.current.rows.of(table).values()];
    lists.push(rows.flatMap((row) => resend(table, row, server)));
  }
  if (server.deviceIsAhead && !server.sinceRestore.hasSettings) {
    lists.push(changeSettings(cache.state.settings));
  }
  return lists.flat();
}

function inBatches(writes: Write[]): Write[][] {
  const batches: Write[][] = [];
  let room = 0;
  for (const write of writes) {
    if (room <= 0) {
      batches.push([]);
      room = BATCH_CHARACTERS;
    }
    batches.at(-1)?.push(write);
    room -= JSON.stringify(write).length;
  }
  return batches;
}

/**
 * After the server was restored from a backup, queues what it lost, and only then empties the cache
 * for a sync from the start. A crash part-way repeats this, which is harmless.
 */
export async function recover(replica: Replica, api: Api, restored: SyncPage): Promise<void> {
  const { cache, outbox, device } = replica;
  const backupCursor = restored.restoredCursor ?? THE_BEGINNING;
  const writes = await writesToResend(cache, {
    all: await serverRowsSince(api, THE_BEGINNING),
    sinceRestore: await serverRowsSince(api, backupCursor),
    deviceIsAhead: (cache.state.cursor ?? '') > backupCursor,
  });
  await replica.settle(async () => {
    for (const batch of inBatches(writes)) {
      const { newId, now } = device.moment();
      const label = 'Sent back to the restored server';
      await outbox.add({ id: newId(), label, savedAt: now, writes: batch }, 'ahead');
    }
    await cache.reset();
  });
}

import {
  inPieces,
  isOwned,
  resend,
  resendSettings,
  ServerRows,
  TABLES,
  type SyncPage,
  type Write,
} from '@bonsai/domain';
import type { Api } from '../api/api';
import { THE_BEGINNING } from '../cache/cache-state';
import { isSentBack } from '../outbox/outbox';
import type { Replica } from './replica';

const LABEL = 'Sent back to the restored server';

async function readServerRows(api: Api): Promise<ServerRows> {
  const serverRows = new ServerRows();
  let page: string | null = null;
  do {
    const reply: SyncPage = await api.sync({ since: THE_BEGINNING, page, edits: true });
    serverRows.add(reply);
    page = reply.next;
  } while (page);
  return serverRows;
}

async function writesToResend({ cache }: Replica, server: ServerRows): Promise<Write[]> {
  const edits = await cache.knownEdits();
  const treeIds = [...cache.current.rows.of('bonsai').keys()];
  const lists: Write[][] = [];
  for (const table of TABLES) {
    const rows = isOwned(table)
      ? (await cache.read({ table, treeIds })).rows
      : [...cache.current.rows.of(table).values()];
    lists.push(rows.flatMap((row) => resend(table, row, edits, server)));
  }
  return lists.flat().concat(resendSettings(cache.state.settings, edits, server));
}

/** Each write once, with the rows that others point at first. */
function inSendingOrder(writes: Write[]): Write[] {
  const distinct = [...new Map(writes.map((write) => [JSON.stringify(write), write])).values()];
  return [...TABLES, 'settings'].flatMap((name) => distinct.filter(({ table }) => table === name));
}

/**
 * After the server has lost part of its history, queues what it lacks, and only then empties the
 * cache for a sync from the start. A crash part-way repeats this, which is harmless.
 */
export async function recover(replica: Replica, api: Api): Promise<void> {
  const { cache, outbox, device } = replica;
  const lacking = await writesToResend(replica, await readServerRows(api));
  await replica.settle(async () => {
    // What still waits from an earlier restore may need rows that this one has taken away.
    const earlier = outbox.entries.filter(
      (entry) => isSentBack(entry) && entry.writes.some((write) => 'editTimes' in write),
    );
    const writes = inSendingOrder(lacking.concat(earlier.flatMap((entry) => entry.writes)));
    for (const piece of inPieces(writes)) {
      const { newId, now } = device.moment();
      await outbox.add({ id: newId(), label: LABEL, savedAt: now, writes: piece }, 'ahead');
    }
    await outbox.remove(earlier.map(({ id }) => id));
    await cache.reset();
  });
}

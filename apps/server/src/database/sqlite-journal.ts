import type Sqlite from 'better-sqlite3';
import type { Queries } from './schema';

/**
 * At this size the journal is copied into the database, and starts over. A smaller one makes batches wait
 * for that more often. A larger one takes longer to grow after a start, and a growing file is slower to flush.
 */
export const JOURNAL_BYTES = 16 * 2 ** 20;

const RETRY_MS = 5000;

export function limitJournal(file: Sqlite.Database): void {
  const pageBytes = Number(file.pragma('page_size', { simple: true }));
  file.pragma(`wal_autocheckpoint = ${JOURNAL_BYTES / pageBytes}`);
}

/** Waiting for a reader here would stop the whole server. */
function tryToEmpty(file: Sqlite.Database): boolean {
  const patience = Number(file.pragma('busy_timeout', { simple: true }));
  file.pragma('busy_timeout = 0');
  try {
    return file.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
  } finally {
    file.pragma(`busy_timeout = ${patience}`);
  }
}

/** Empties the journal now, or else once no export or backup reads it and the disk has room. */
export async function emptyJournal(file: Sqlite.Database, queries: Queries): Promise<void> {
  const isEmpty = await queries
    .connection()
    .execute(() => Promise.resolve(tryToEmpty(file)))
    .catch(() => false);
  if (!isEmpty && file.open) setTimeout(() => void emptyJournal(file, queries), RETRY_MS).unref();
}

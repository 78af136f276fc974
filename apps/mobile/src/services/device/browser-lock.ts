import { promisifyRequest } from 'idb-keyval';

/**
 * Deleting a database waits until no tab has it open, and only one opening then creates it. So its
 * creator has it alone, until it closes it or the tab dies. Locks that are built on localStorage
 * lose a request when two tabs ask at once, as they do when the network comes back.
 */
async function createAlone(name: string): Promise<IDBDatabase> {
  for (;;) {
    indexedDB.deleteDatabase(name);
    const opening = indexedDB.open(name);
    let isCreator = false;
    opening.onupgradeneeded = () => (isCreator = true);
    const database = await promisifyRequest(opening);
    if (isCreator) return database;
    database.close();
  }
}

/** Runs the work while no other tab runs any under this name. */
export async function withBrowserLock<Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  // Browsers withhold Web Locks from pages on plain HTTP, as a server on a home network is.
  if (navigator.locks) return navigator.locks.request(name, work);
  const lock = await createAlone(`lock/${name}`);
  return work().finally(() => lock.close());
}

import { daysBetween, type Day } from '@bonsai/domain';
import { unusedPhotoFiles } from './photos/unused-files';
import type { Replica } from './sync/replica';

const LAST_CHECK = 'last-sweep';
const DAYS_BETWEEN_CHECKS = 7;

/** What looked unused on that day: photo files, and the pieces of long values. */
interface Check {
  on?: Day;
  unused?: string[];
  pieces?: string[];
}

/**
 * Erases what was unused at two checks in a row, a week apart. The wait covers an Undo, a form that
 * is still open and a value that is being written. Call it only when the cache is whole and the
 * outbox is empty.
 */
export async function freeSpaceWeekly(replica: Replica): Promise<void> {
  const { store, device } = replica;
  const { today } = device.moment();
  const [stored] = await store.get([LAST_CHECK]);
  const last = (stored ?? {}) as Check;
  if (last.on && Math.abs(daysBetween(last.on, today)) < DAYS_BETWEEN_CHECKS) return;

  const unused = await unusedPhotoFiles(replica);
  const unusedBefore = new Set(last.unused);
  await device.files.remove(unused.filter((name) => unusedBefore.has(name)));
  await store.removeStrays(last.pieces ?? []);
  const check: Check = { on: today, unused, pieces: await store.pieces() };
  await store.set([[LAST_CHECK, check]]);
}

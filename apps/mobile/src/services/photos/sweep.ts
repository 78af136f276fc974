import { daysBetween, fileIdOf, type Day } from '@bonsai/domain';
import type { Replica } from '../sync/replica';
import { fileIdOfName } from './photo-source';

const LAST_SWEEP = 'last-sweep';
const DAYS_BETWEEN_SWEEPS = 7;

interface Sweep {
  on?: Day;
  unused?: string[];
  pieces?: string[];
}

/**
 * Erases the files that no photo used at two sweeps in a row, a week apart. The wait covers an Undo
 * and a form that is still open. The pieces that a crash left in storage go in the same way.
 * Call it only when the cache is whole and the outbox is empty.
 */
export async function sweepPhotoFiles(replica: Replica): Promise<void> {
  const { files, moment } = replica.device;
  const { today } = moment();
  const [stored] = await replica.store.get([LAST_SWEEP]);
  const last = (stored ?? {}) as Sweep;
  if (last.on && Math.abs(daysBetween(last.on, today)) < DAYS_BETWEEN_SWEEPS) return;

  const names = await files.names();
  const treeIds = names.length > 0 ? [...replica.view.getState().trees.keys()] : [];
  const { rows } = await replica.read({ table: 'photos', treeIds });
  const used = new Set(rows.map((photo) => fileIdOf(photo.storagePath)));
  const unused = names.filter((name) => !used.has(fileIdOfName(name)));
  const unusedBefore = new Set(last.unused);
  await files.remove(unused.filter((name) => unusedBefore.has(name)));
  await replica.store.removeStrays(last.pieces ?? []);
  const pieces = await replica.store.pieces();
  await replica.store.set([[LAST_SWEEP, { on: today, unused, pieces } satisfies Sweep]]);
}

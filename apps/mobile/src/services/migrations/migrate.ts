import { NotPossible } from '@bonsai/domain';
import type { Device } from '../device/device';
import { JsonStore } from '../storage/json-store';
import { UNREADABLE } from '../storage/seal';
import { StorageFailed } from '../storage/storage';
import { MIGRATIONS } from '.';
import { forRewrittenValues } from './rewritten-values';
import type { MigrationStep } from './step';

/**
 * The new values are first stored aside, and replace the old ones only once all are there. After a
 * kill, either the steps run again on untouched values, or only the replacing is repeated.
 */
async function applySteps(
  store: JsonStore,
  name: string,
  steps: readonly MigrationStep[],
): Promise<void> {
  const aside = store.within(name);
  const [isComplete] = await store.get([name]);
  if (isComplete !== true) {
    await aside.clear();
    await forRewrittenValues(store, steps, (entries) => aside.set(entries));
    await store.set([[name, true]]);
  }
  for (const key of await aside.keys()) {
    const [value] = await aside.get([key]);
    if (value !== UNREADABLE) await store.set([[key, value]]);
    await aside.remove([key]);
  }
}

/** Brings what one account has stored on this device to the present format. */
export async function migrate(
  { storage, tabs, moment }: Device,
  scope: string,
  migrations = MIGRATIONS,
): Promise<void> {
  const present = migrations.length + 1;
  // The number is stored as bare text, which every release can read.
  const key = `${scope}/format`;
  const readFormat = async (): Promise<number> => Number((await storage.get([key]))[0]);
  const writeFormat = (format: number): Promise<void> =>
    storage.set([[key, String(format)]]).catch((error: unknown) => {
      throw new StorageFailed(error);
    });

  const found = await readFormat();
  if (found === present) return;
  if (found > present) {
    throw new NotPossible('A newer version of the app stored this collection. Update the app.');
  }
  if (!(found >= 1)) return writeFormat(present);

  await tabs.exclusively(async () => {
    const store = new JsonStore(storage, `${scope}/`, moment().newId);
    // Another browser tab may have migrated while this one waited.
    for (let format = (await readFormat()) + 1; format <= present; format++) {
      const name = `to-format-${format}`;
      await applySteps(store, name, migrations[format - 2] ?? []);
      await writeFormat(format);
      await store.remove([name]);
    }
  });
}

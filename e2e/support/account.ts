import { randomUUID } from 'node:crypto';
import {
  addGarden,
  addTree,
  recordWork,
  type PropertyValues,
  type SyncPage,
  type Work,
} from '@bonsai/domain';
import { signUp } from '../../scripts/demo/client';
import { Keeper } from '../../scripts/demo/keeper';

export const utcToday = () => new Date().toISOString().slice(0, 10);

export const numbered = (stem: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${stem} ${index + 1}`);

/** An account as another device sees it: for setting a scene, and for checking what was stored. */
export async function newAccount(server: string) {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'moss and stone' };
  const { call, write } = await signUp(server, credentials);
  const keeper = new Keeper();
  const send = () => write(keeper.writes.splice(0));
  const trees = () => [...keeper.rows.of('bonsai').values()];
  const idOf = (name: string) => trees().find((tree) => tree.name === name)!.id;

  async function act(change: Parameters<Keeper['act']>[1], day = utcToday()) {
    keeper.act(day, change);
    await send();
  }

  return {
    ...credentials,
    call,
    idOf,
    act,
    /** Gardens by name, with their trees. The empty name stands for no garden. */
    async plant(
      gardens: Record<string, string[]>,
      values: Partial<PropertyValues> = {},
      day = utcToday(),
    ) {
      for (const [garden, names] of Object.entries(gardens)) {
        const gardenId = garden
          ? keeper.act(day, (all, moment) => addGarden(garden, all.gardens, moment))[0].row.id
          : null;
        for (const name of names)
          keeper.act(day, (_, moment) => addTree({ name, gardenId, ...values }, moment));
      }
      await send();
    },
    record: (names: string[], work: Work) =>
      act((all, moment) => recordWork(names.map(idOf), work, all, moment), work.date),
    stored: async (): Promise<SyncPage> => (await call('/sync')).json(),
  };
}

export type Account = Awaited<ReturnType<typeof newAccount>>;

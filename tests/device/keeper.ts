import { addDays, create, type Write } from '@bonsai/domain';
import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';
import { createHttpApi } from '@/services/api/http-api';
import { tokenKeeper } from '../support/backends';
import { aRecord, aTree, newCredentials } from '../support/rows';
import { startEmbedded, type Stack } from '../support/stacks';
import { App, Disk, type Setting } from './app';
import { useSizes } from './sizes';
import { freshSync, shownBy } from './snapshot';

/** Starts a real server for this file. `newKeeper` gives an account, and a phone that is in sync. */
export function withServer() {
  let stack: Stack;
  beforeAll(async () => void (stack = await startEmbedded()));
  afterAll(() => stack.close());
  afterEach(() => (vi.restoreAllMocks(), useSizes()));

  return async function newKeeper(treeCount = 1, setting?: Setting, disk = new Disk()) {
    const connect = () => createHttpApi(stack.url(), tokens);
    const tokens = tokenKeeper();
    await tokens.write(await connect().signUp(newCredentials()));
    const phone = await new App(disk, connect(), setting).open();
    const trees = Array.from({ length: treeCount }, (_, at) =>
      aTree({ name: `Juniper ${at + 1}` }),
    );
    await phone.save(trees.map((tree) => create('bonsai', tree)));
    await syncAll(phone);
    const onServer = () => freshSync(connect());
    return {
      ...{ stack, phone, trees, tokens, onServer },
      tree: trees[0]!,
      treeIds: trees.map(({ id }) => id),
      /** Another device in sync, or on the same disk another tab. */
      async another(own = new Disk(), ownSetting = setting) {
        const app = await new App(own, connect(), ownSetting).open();
        await syncAll(app);
        return app;
      },
      /** Syncs until all is exchanged, and gives what the server and every device then hold. */
      async agreed(...apps: App[]) {
        await syncAll(...apps, ...apps);
        const fresh = await onServer();
        for (const app of apps) {
          expect(app.view.unsent).toEqual([]);
          expect(await shownBy(app)).toEqual(fresh);
        }
        return fresh;
      },
    };
  };
}

export async function syncAll(...apps: App[]) {
  for (const app of apps) expect(await app.sync()).toEqual({ kind: 'ok' });
}

export const dailyWaterings = (bonsaiId: string, days: number): Write[] =>
  Array.from({ length: days }, (_, ago) =>
    create('records', aRecord({ bonsaiId, date: addDays('2026-06-01', -ago) })),
  );

export const WATERING = { type: 'water', date: '2026-06-20' } as const;

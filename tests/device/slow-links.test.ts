import { setTimeout } from 'node:timers/promises';
import { writeStory } from '@bonsai/domain';
import { describe, expect, test, vi } from 'vitest';
import { Unreachable } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { startProxy, type ProxyRules } from '../support/proxy';
import { App } from './app';
import { edit, write } from './backups';
import { dailyWaterings, syncAll, withServer } from './keeper';

const newKeeper = withServer();

const STALL_MS = 1500;
const ifLarge = (wait: () => Promise<unknown>) => async (bytes: number) =>
  bytes > 100_000 && wait();
const forEver = () => new Promise(() => undefined);

async function withLargeBatchBehind(rules: ProxyRules) {
  const keeper = await newKeeper();
  const proxy = await startProxy(keeper.stack.url(), rules);
  const api = createHttpApi(proxy.url, keeper.tokens, STALL_MS);
  const tablet = await keeper.another();
  const phone = await new App(keeper.phone.disk, api).open();
  await phone.save(dailyWaterings(keeper.tree.id, 2000));
  return { ...keeper, ...proxy, phone, tablet };
}

describe('a large batch', () => {
  test('that arrived with no answer is not sent again', async () => {
    const { phone, batchSizes, agreed } = await withLargeBatchBehind({
      delayAnswer: ifLarge(forEver),
    });
    expect((await agreed(phone)).records).toHaveLength(2000);
    expect(batchSizes).toHaveLength(1);
  });

  test('that arrived while the app was closed is not sent again', async () => {
    const { phone, tree, agreed } = await newKeeper();
    await phone.save(dailyWaterings(tree.id, 2000));
    const { sendBatch } = phone.api;
    const sent = vi.spyOn(phone.api, 'sendBatch').mockImplementation(async (batch) => {
      await sendBatch(batch);
      phone.killed = true;
    });
    await phone.sync();
    expect((await agreed(await phone.restart())).records).toHaveLength(2000);
    expect(sent).toHaveBeenCalledOnce();
  });

  test('that is stuck stops nothing from coming in, and is given longer next time', async () => {
    const { phone, tablet, tree, batchSizes, agreed } = await withLargeBatchBehind({
      delay: ifLarge(async () => {
        await edit(tablet, tree.id, { heightCm: 40 + batchSizes.length });
        await syncAll(tablet);
        await setTimeout(2 * STALL_MS);
      }),
    });
    expect(await phone.sync()).toEqual({ kind: 'offline' });
    expect(phone.view.trees.get(tree.id)?.heightCm).toBe(41);
    const { records } = await agreed(phone);
    expect(records.filter(({ type }) => type === 'water')).toHaveLength(2000);
    expect(batchSizes).toHaveLength(2);
  });

  test('that a proxy refuses is kept, with the reason in words, until the limit is raised', async () => {
    const rules = { maxBytes: 100_000 };
    const { phone, agreed } = await withLargeBatchBehind(rules);
    await syncAll(phone);
    const [kept] = phone.view.unsent;
    expect(kept?.refusal).toMatch(/larger than the proxy .* can raise its limit/);
    rules.maxBytes = Infinity;
    await phone.syncer.retry(kept!.id);
    expect((await agreed(phone)).records).toHaveLength(2000);
  });
});

test('a long queue goes out in one sync', async () => {
  const { phone, tree, onServer } = await newKeeper();
  for (const watering of dailyWaterings(tree.id, 120)) await phone.save([watering]);
  await syncAll(phone);
  expect(phone.view.unsent).toEqual([]);
  expect((await onServer()).records).toHaveLength(120);
});

describe('autosaves', () => {
  const retype = (app: App, treeId: string, from: string, to: string) =>
    app.save(({ trees }, moment) => {
      const tree = trees.get(treeId)!;
      return writeStory(tree, tree.story.replace(from, to), tree.story, moment);
    });

  test('of a long story, 300 of them offline, take the room of two', async () => {
    const { phone, tree, another, agreed } = await newKeeper();
    const chapters = 'A long chapter of its life.\n'.repeat(3400);
    await write(phone, tree.id, `Collected.\n${chapters}Draft 0`);
    await syncAll(phone);
    const tablet = await another();
    const before = phone.disk.used;
    vi.spyOn(phone.api, 'sendBatch').mockRejectedValue(new Unreachable());
    vi.spyOn(phone.api, 'sync').mockRejectedValue(new Unreachable());
    for (let draft = 0; draft < 300; draft++) {
      await retype(phone, tree.id, `Draft ${draft}`, `Draft ${draft + 1}`);
      await phone.sync();
    }
    expect(phone.view.unsent).toHaveLength(2);
    expect(phone.disk.used - before).toBeLessThan(500_000);
    vi.restoreAllMocks();
    await retype(tablet, tree.id, 'Collected.', 'Collected in 1998.');
    const { bonsai } = await agreed(tablet, phone);
    expect(bonsai[0]?.story).toBe(`Collected in 1998.\n${chapters}Draft 300`);
  });

  test.each([0, 1, 2, 3, Infinity])(
    'lose no word when the first arrived unanswered (killed after %d writes)',
    async (writes) => {
      const { phone, tree, agreed } = await newKeeper();
      await write(phone, tree.id, 'Draft 0');
      vi.spyOn(phone.api, 'sync').mockRejectedValue(new Unreachable());
      await phone.sync();
      for (const at of [0, 1, 2]) await retype(phone, tree.id, `Draft ${at}`, `Draft ${at + 1}`);
      phone.writesLeft = writes;
      await phone.sync();
      vi.restoreAllMocks();
      expect((await agreed(await phone.restart())).bonsai[0]?.story).toBe('Draft 3');
    },
  );
});

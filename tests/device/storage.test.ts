import { addGarden, planWork, recordWork, writeStory } from '@bonsai/domain';
import { describe, expect, test } from 'vitest';
import { dailyWaterings, syncAll, WATERING, withServer } from './keeper';
import { useSizes } from './sizes';
import { shownBy } from './snapshot';

const newKeeper = withServer();

describe('no stored value is over 512 KB', () => {
  test('with a long note on 500 trees', async () => {
    const { phone, treeIds, agreed } = await newKeeper(500);
    const work = { ...WATERING, notes: '水'.repeat(1000) };
    await phone.save((view, moment) => recordWork(treeIds, work, view, moment));
    const restarted = await phone.restart();
    expect((await shownBy(restarted)).records).toHaveLength(500);
    expect((await agreed(restarted)).records).toHaveLength(500);
    expect(phone.traffic.largestBytes).toBeGreaterThan(400_000);
    for (const app of [phone, restarted]) expect(app.traffic.largestBytes).toBeLessThan(512_000);
    expect(phone.disk.keys('/outbox/')).toEqual([]);
  });

  test.each(['盆', '🌳', 'a🌳🌳🌳', '"\n'])('with a story of 100,000 %j', async (unit) => {
    const { phone, tree, agreed } = await newKeeper();
    const story = unit.repeat(100_000 / [...unit].length);
    const edited = `苔${[...story].slice(1).join('')}`;
    await phone.save((_, moment) => writeStory(tree, story, '', moment));
    await phone.save((_, moment) => writeStory(tree, edited, story, moment));
    const restarted = await phone.restart();
    expect(restarted.view.trees.get(tree.id)?.story).toBe(edited);
    await agreed(restarted);
    expect((await restarted.restart()).view.trees.get(tree.id)?.story).toBe(edited);
    for (const app of [phone, restarted]) expect(app.traffic.largestBytes).toBeLessThan(512_000);
  });
});

describe('the cost of a long history', () => {
  async function withHistory(days: number) {
    const keeper = await newKeeper(3);
    await keeper.phone.save(keeper.treeIds.flatMap((id) => dailyWaterings(id, days)));
    await syncAll(keeper.phone);
    return { ...keeper, phone: await keeper.phone.restart() };
  }

  test('start-up reads none of it, with unsent work too', async () => {
    const { phone, tree, treeIds } = await withHistory(1000);
    const plan = { type: 'wire', title: '', dueOn: '2026-07-01', repeatDays: null } as const;
    await phone.save((view, moment) => recordWork(treeIds, WATERING, view, moment));
    await phone.save((view, moment) => planWork(treeIds, plan, view, moment));
    const { traffic, view } = await phone.restart();
    expect(view.summaries.get(tree.id)?.records).toEqual({
      water: [1001, WATERING.date, expect.any(Number)],
    });
    expect(traffic.read.filter((key) => key.includes('/trees/'))).toEqual([]);
  });

  test('a save writes no more with ten years than with one, and its sync under twice as much', async () => {
    const written = [];
    for (const days of [350, 3650]) {
      const { phone, treeIds } = await withHistory(days);
      await phone.save((view, moment) => recordWork(treeIds, WATERING, view, moment));
      const bySave = phone.traffic.characters;
      await syncAll(phone);
      written.push({ bySave, inAll: phone.traffic.characters });
    }
    expect(written[1]?.bySave).toBe(written[0]?.bySave);
    expect(written[1]?.inAll).toBeLessThan(2 * written[0]!.inAll);
  });

  test('a sync that brings nothing writes nothing', async () => {
    const { phone } = await withHistory(10);
    await syncAll(phone);
    expect(phone.traffic.characters).toBe(0);
  });
});

describe('a full device', () => {
  const FULL = 'This device could not store it. Free some space and try again.';

  test('refuses a save, keeps no part of it, and saves once there is room', async () => {
    useSizes({ pieceLength: 1000 });
    const { phone, treeIds, agreed } = await newKeeper(30);
    const before = { values: new Map(phone.disk.values), shown: await shownBy(phone) };
    const water = () => phone.save((view, moment) => recordWork(treeIds, WATERING, view, moment));
    phone.disk.room = phone.disk.used + 3000;
    await expect(water()).rejects.toThrow(FULL);
    expect({ values: phone.disk.values, shown: await shownBy(phone) }).toEqual(before);
    phone.disk.room = Infinity;
    await water();
    expect((await agreed(phone)).records).toHaveLength(30);
  });

  test('says so in a sync, still starts, and catches up once there is room', async () => {
    const { phone, tree, another, agreed } = await newKeeper();
    const tablet = await another();
    await tablet.save(dailyWaterings(tree.id, 300));
    await syncAll(tablet);
    await phone.save((view, moment) => addGarden('Bench A', view.gardens, moment));
    phone.disk.room = phone.disk.used + 40_000;
    expect(await phone.sync()).toEqual({ kind: 'failing', message: FULL });
    expect((await phone.restart()).view.gardens.size).toBe(1);
    phone.disk.room = Infinity;
    expect((await agreed(await phone.restart())).records).toHaveLength(300);
  });
});

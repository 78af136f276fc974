import { changeSettings, create, remove, update, writeStory } from '@bonsai/domain';
import { describe, expect, test, vi } from 'vitest';
import { Unreachable } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { startProxy } from '../support/proxy';
import { aGarden, aRecord } from '../support/rows';
import { App } from './app';
import { backUp, edit, takeSnapshot } from './backups';
import { dailyWaterings, syncAll, withServer } from './keeper';
import { shownBy } from './snapshot';

const newKeeper = withServer();

const ORDERS = [
  'january tablet june tablet',
  'january tablet phone',
  'january phone tablet',
  'january tablet february phone january tablet phone',
  'june phone january tablet february tablet june',
  'february tablet january tablet phone february tablet phone',
];

describe.each([
  ['a backup', backUp],
  ['a snapshot of the folder', takeSnapshot],
])('with %s', (_, keep) => {
  /** The tablet was last used in February and the phone in June. Each month changed every kind of row. */
  async function halfAYear() {
    const keeper = await newKeeper();
    const { phone, stack, tree } = keeper;
    const tablet = await keeper.another();
    const garden = aGarden();
    const [kept, mistake] = [aRecord({ bonsaiId: tree.id }), aRecord({ bonsaiId: tree.id })];
    await phone.save([
      create('gardens', garden),
      create('records', kept),
      create('records', mistake),
    ]);
    const live = async (month: string, heightCm: number, units: 'cm' | 'in') => {
      await edit(phone, tree.id, { heightCm });
      await phone.save(({ trees }, moment) => [
        ...writeStory(trees.get(tree.id)!, `As of ${month}.`, trees.get(tree.id)!.story, moment),
        update('gardens', garden, { name: month }),
        update('records', kept, { notes: month }),
        ...changeSettings({ units }),
      ]);
      await syncAll(phone);
      return keep(stack);
    };
    const january = await live('January', 30, 'cm');
    const february = await live('February', 31, 'in');
    await syncAll(tablet);
    const june = await live('June', 35, 'cm');
    return { ...keeper, tablet, kept, mistake, january, february, june };
  }

  test.each(ORDERS)('June stands after: %s', async (order) => {
    const { phone, tablet, january, february, june, onServer, agreed } = await halfAYear();
    const inJune = await onServer();
    const steps = {
      ...{ january, february, june },
      phone: () => syncAll(phone),
      tablet: () => syncAll(tablet),
    };
    for (const step of order.split(' ')) await steps[step as keyof typeof steps]();
    expect(await agreed(tablet)).toEqual(inJune);
    expect(await agreed(phone, tablet)).toEqual(inJune);
  });

  test('an edit between two restores stands, and brings no older field of its row along', async () => {
    const { tablet, tree, january, june, agreed } = await halfAYear();
    await january();
    await syncAll(tablet);
    await edit(tablet, tree.id, { species: 'Juniperus' });
    await syncAll(tablet);
    await june();
    expect((await agreed(tablet)).bonsai).toMatchObject([
      { species: 'Juniperus', heightCm: 35, story: 'As of June.' },
    ]);
  });

  test('rows that were queued for one restore replace nothing after the next', async () => {
    const { tablet, january, june, onServer, agreed } = await halfAYear();
    const inJune = await onServer();
    await january();
    const cut = vi.spyOn(tablet.api, 'sendBatch').mockRejectedValue(new Unreachable());
    await tablet.sync();
    expect(tablet.view.unsent).toHaveLength(1);
    cut.mockRestore();
    await june();
    expect(await agreed(tablet)).toEqual(inJune);
  });

  test('a deleted record stays deleted, unless its deletion was undone later', async () => {
    const { phone, tablet, stack, kept, mistake, agreed } = await halfAYear();
    await phone.save([remove('records', mistake)]);
    const undo = await phone.save([remove('records', { ...kept, notes: 'June' })]);
    await syncAll(phone);
    const goBack = await keep(stack);
    await phone.save(undo);
    const before = await agreed(phone);
    await goBack();
    expect(await agreed(tablet, phone)).toEqual(before);
    expect(before.records.map(({ id }) => id)).toContain(kept.id);
  });

  test('the loss is noticed after another device has written, and unsent work still applies', async () => {
    const { phone, stack, tree, another, agreed } = await newKeeper();
    const tablet = await another();
    const goBack = await keep(stack);
    const record = aRecord({ bonsaiId: tree.id });
    await phone.save([...dailyWaterings(tree.id, 59), create('records', record)]);
    await syncAll(phone);
    await goBack();
    await tablet.save(dailyWaterings(tree.id, 1));
    await syncAll(tablet);
    await phone.save([update('records', record, { notes: 'Corrected' })]);
    const { records } = await agreed(phone, tablet);
    expect(records).toHaveLength(61);
    expect(records).toContainEqual({ ...record, notes: 'Corrected' });
  });

  test('a batch that was acknowledged and then lost goes again, before the one after it', async () => {
    const { phone, stack, tree, agreed } = await newKeeper();
    const goBack = await keep(stack);
    const record = aRecord({ bonsaiId: tree.id });
    await phone.save([create('records', record)]);
    vi.spyOn(phone.api, 'sync').mockRejectedValueOnce(new Unreachable());
    await phone.sync();
    await goBack();
    await phone.save([update('records', record, { notes: 'Corrected' })]);
    expect((await agreed(phone)).records).toEqual([{ ...record, notes: 'Corrected' }]);
  });
});

test('a client that claims a lost history changes nothing for any other', async () => {
  const { phone } = await newKeeper();
  const { epoch, cursor } = await phone.api.sync({});
  const seen = '2999-01-01T00:00:00.000Z';
  expect(await phone.api.sync({ seen })).toMatchObject({ lost: true, epoch, cursor });
  await expect(
    phone.api.sendBatch({ id: phone.moment().newId(), writes: [], seen }),
  ).rejects.toMatchObject({ status: 409, field: 'epoch' });
  expect(await phone.api.sync({ seen: cursor })).toMatchObject({ lost: false, epoch, cursor });
});

test.each([1_000_000, 100_000])(
  'rows go back through a proxy that allows %d bytes',
  async (maxBytes) => {
    const { phone, stack, tree, tokens, agreed } = await newKeeper();
    const goBack = await backUp(stack);
    const notes = '盆栽'.repeat(2500);
    await phone.save(
      Array.from({ length: 100 }, () => create('records', aRecord({ bonsaiId: tree.id, notes }))),
    );
    await syncAll(phone);
    const before = await shownBy(phone);
    await goBack();
    const proxy = await startProxy(stack.url(), { maxBytes });
    const proxied = await new App(phone.disk, createHttpApi(proxy.url, tokens)).open();
    expect(await agreed(proxied)).toEqual(before);
    expect(Math.max(...proxy.batchSizes)).toBeLessThan(1_000_000);
  },
);

test('a cache of the first release, which has no edit times, counts as recent as its cursor', async () => {
  const { phone, stack, tree, another, agreed } = await newKeeper();
  const tablet = await another();
  const january = await backUp(stack);
  await edit(phone, tree.id, { heightCm: 31, species: 'Juniperus' });
  await syncAll(phone, tablet);
  const { seen: _, editChunks: __, editsFrom: ___, ...untimed } = tablet.replica.cache.state;
  await tablet.replica.store.set([['cache/state', untimed]]);
  await edit(phone, tree.id, { heightCm: 35 });
  await syncAll(phone);
  const june = await backUp(stack);
  await january();
  const updated = await tablet.restart();
  expect((await agreed(updated)).bonsai).toMatchObject([{ heightCm: 31, species: 'Juniperus' }]);
  await june();
  expect((await agreed(updated)).bonsai).toMatchObject([{ heightCm: 35, species: 'Juniperus' }]);
});

test('an edit that comes in between a recovery and its sending is not replaced', async () => {
  const { phone, stack, tree, another, agreed } = await newKeeper();
  const tablet = await another();
  const goBack = await backUp(stack);
  await edit(phone, tree.id, { heightCm: 31, species: 'Juniperus' });
  await syncAll(phone);
  await goBack();
  vi.spyOn(phone.api, 'sendBatch').mockRejectedValueOnce(new Unreachable());
  await phone.sync();
  await edit(tablet, tree.id, { heightCm: 35 });
  await syncAll(tablet);
  expect((await agreed(phone)).bonsai).toMatchObject([{ heightCm: 35, species: 'Juniperus' }]);
});

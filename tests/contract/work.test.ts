import { create, editKind, showKind, update } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { aPhoto, aRecord, newId } from '../support/rows';
import { onEveryBackend, refusal } from './keeper';

onEveryBackend((newKeeper) => {
  test('two devices’ corrections of different details both stand', async () => {
    const { changesOf, tree } = await newKeeper();
    const details = { pest: 'Scale', product: 'Neem' };
    const record = aRecord({ bonsaiId: tree.id, type: 'pest', details });
    await changesOf(create('records', record));
    await changesOf(update('records', record, { details: { pest: 'Mites', product: 'Neem' } }));
    const { records } = await changesOf(
      update('records', record, { details: { pest: 'Scale', dilution: '1:100' } }),
    );
    expect(records[0]?.details).toEqual({ pest: 'Mites', dilution: '1:100' });
  });

  test('two devices that first change one built-in tile share its row', async () => {
    const { changesOf, all } = await newKeeper();
    const [feeding, unchanged] = [{ type: 'fertilise' } as const, { kinds: new Map() }];
    const moment = { today: '2026-06-20', now: '2026-06-20T08:00:00.000Z', newId };
    await changesOf(...editKind(feeding, { name: 'Feed', icon: 'fertilise' }, unchanged));
    await changesOf(...showKind(feeding, false, unchanged, moment));
    expect((await all()).kinds).toMatchObject([{ name: 'Feed', hiddenAt: moment.now }]);
  });

  test.each(['before', 'after'])('a photo added %s a redating follows it', async (order) => {
    const { send, all, bonsaiId } = await newKeeper();
    const record = aRecord({ bonsaiId, date: '2026-06-20' });
    const scan = aPhoto({ bonsaiId, takenOn: record.date });
    const shot = aPhoto({ bonsaiId, takenOn: record.date, datedBy: 'camera' });
    const days = async () => {
      const { photos } = await all();
      return [scan, shot].map(({ id }) => photos.find((photo) => photo.id === id)?.takenOn);
    };
    await send(create('records', record));
    const adding = [
      create('photos', scan),
      create('photos', shot),
      update('records', record, { photoIds: [scan.id, shot.id] }),
    ];
    const batches = [adding, [update('records', record, { date: '1998-04-01' })]];
    for (const writes of order === 'before' ? batches : batches.reverse()) await send(...writes);
    expect(await days()).toEqual(['1998-04-01', '2026-06-20']);
    // The redating device undoes it without ever having seen the photos.
    await send(update('records', { ...record, date: '1998-04-01' }, { date: record.date }));
    expect(await days()).toEqual(['2026-06-20', '2026-06-20']);
  });

  test('a detail that is not short text is refused', async () => {
    const { changesOf, tree } = await newKeeper();
    for (const amount of [6, 'x'.repeat(201)]) {
      const record = aRecord({ bonsaiId: tree.id, details: { amount } as never });
      await expect(changesOf(create('records', record))).rejects.toMatchObject(
        refusal(400, 'writes.0.row.details.amount'),
      );
    }
  });
});

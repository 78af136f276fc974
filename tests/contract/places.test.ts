import { create, remove, update } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { aGarden, aTag, newId } from '../support/rows';
import { onEveryBackend, refusal } from './keeper';

onEveryBackend((newKeeper) => {
  test('every change of garden is a move: with a day, without one, late, and by a deletion', async () => {
    const { send, all, tree } = await newKeeper();
    const [bench, porch, greenhouse] = [aGarden(), aGarden(), aGarden()];
    const moveTo = ({ id }: { id: string }, updatedAt: string) =>
      update('bonsai', tree, { gardenId: id, updatedAt });
    await send(
      ...[bench, porch, greenhouse].map((garden) => create('gardens', garden)),
      { ...moveTo(bench, '2026-06-03T08:00:00.000Z'), asOf: '2026-06-01' },
      moveTo(greenhouse, '2026-11-01T08:00:00.000Z'),
      { ...moveTo(porch, '2026-11-02T08:00:00.000Z'), asOf: '2026-10-01' },
    );
    await send(remove('gardens', greenhouse));
    expect((await all()).bonsai[0]).toMatchObject({
      gardenId: null,
      moves: [
        { gardenId: null, day: '2026-06-01', savedAt: '2026-06-03T08:00:00.000Z' },
        { gardenId: bench.id, day: '2026-10-01', savedAt: '2026-11-02T08:00:00.000Z' },
        { gardenId: porch.id, day: '2026-11-01', savedAt: '2026-11-01T08:00:00.000Z' },
        { gardenId: greenhouse.id },
      ],
    });
  });

  test('tags from two devices both stand, a deleted one is unlisted, and an unknown one refused', async () => {
    const { send, changesOf, tree } = await newKeeper();
    const [pines, show] = [aTag(), aTag({ name: 'Show' })];
    for (const tag of [pines, show]) {
      await send(create('tags', tag), update('bonsai', tree, { tagIds: [tag.id] }));
    }
    const page = await changesOf(remove('tags', pines));
    expect(page.bonsai.map(({ tagIds }) => tagIds)).toEqual([[show.id]]);
    expect(page.deleted).toMatchObject([{ table: 'tags', id: pines.id }]);
    await expect(send(update('bonsai', tree, { tagIds: [newId()] }))).rejects.toMatchObject(
      refusal(400, 'writes.0.set.tagIds'),
    );
  });
});

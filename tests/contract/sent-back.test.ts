import { create, remove, update, type EditTimes, type Tree } from '@bonsai/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connectTo, tokenKeeper } from '../support/backends';
import { aGarden, anOwnProperty, aTree, batchOf, newCredentials, newId } from '../support/rows';
import { STACKS } from '../support/stacks';

const sentBack = (tree: Tree, editTimes: EditTimes) => ({ ...create('bonsai', tree), editTimes });

describe.each(STACKS)('$name', ({ start }) => {
  test('times edits, tells what arrived, and takes back only what is newer', async () => {
    const stack = await start();
    onTestFinished(() => stack.close());
    const tokens = tokenKeeper();
    const api = connectTo(stack, tokens);
    await tokens.write(await api.signUp(newCredentials()));
    expect(await api.serverId()).toBe(await api.serverId());

    const [tree, garden] = [aTree(), aGarden()];
    const first = batchOf(create('bonsai', tree), create('gardens', garden));
    await api.sendBatch(first);
    const { cursor, edits } = await api.sync({ edits: true });
    expect(edits).toEqual([]);
    await api.sendBatch(
      batchOf(update('bonsai', tree, { heightCm: 35 }), remove('gardens', garden)),
    );
    const page = await api.sync({ seen: cursor, batches: `${first.id},${newId()}`, edits: true });
    expect(page).toMatchObject({ lost: false, arrived: [first.id], editsFrom: 0 });
    expect(await api.sync({})).not.toHaveProperty('edits');

    const measured = page.edits![0]!.times.heightCm!;
    const copy = { ...tree, heightCm: 31, species: 'Juniperus', gardenId: garden.id };
    const times = { heightCm: measured - 1, species: measured - 1, gardenId: measured - 1 };
    await api.sendBatch(batchOf(sentBack(copy, times)));
    expect(await api.sync({ edits: true })).toMatchObject({
      bonsai: [{ heightCm: 35, species: 'Juniperus', gardenId: null }],
      edits: [{ id: tree.id, times: { heightCm: measured, species: measured - 1 } }],
    });

    for (const [field, batch] of [
      ['writes', batchOf(sentBack(copy, {}), create('gardens', aGarden()))],
      ['seen', { ...batchOf(), seen: '2026-02-31T00:00:00.000Z' }],
      ['writes.0.editTimes.name', batchOf(sentBack(copy, { name: -1 }))],
    ] as const) {
      await expect(api.sendBatch(batch)).rejects.toMatchObject({ status: 400, field });
    }
    const choices = Array.from({ length: 101 }, (_, at) => `Merged ${at}`);
    await api.sendBatch(
      batchOf({ ...create('properties', anOwnProperty({ choices })), editTimes: {} }),
    );
    expect((await api.sync({})).properties).toMatchObject([{ choices }]);

    const batches = Array.from({ length: 51 }, newId).join();
    await expect(api.sync({ batches })).rejects.toMatchObject({ status: 400, field: 'batches' });
  });
});

import { create, remove, update } from '@bonsai/domain';
import { describe, expect, test, vi } from 'vitest';
import type * as references from '../../../packages/domain/src/execute/references';
import { aMix, aPhoto, aRecord, aTree } from '../../../tests/support/rows';
import { STACKS } from '../../../tests/support/stacks';
import { forThisTest, signUp } from './client';

// No undated table cascades yet, so here a substrate takes its trees along.
vi.mock('../../../packages/domain/src/execute/references', async (original) => {
  const module = await original<typeof references>();
  const REFERENCES = module.REFERENCES.map((reference) =>
    reference.target === 'substrates' ? { ...reference, onDelete: 'cascade' } : reference,
  );
  return { ...module, REFERENCES };
});

describe.each(STACKS)('$name', ({ start }) => {
  test('a cascade goes through an undated table and every level below it', async () => {
    const { send, sync, tree: kept } = await signUp(await forThisTest(start()));
    const mix = aMix();
    const [stored, joining] = [aTree({ substrateId: mix.id }), aTree()];
    const photos = [stored, joining].map(({ id }) => aPhoto({ bonsaiId: id }));
    const listing = aRecord({ bonsaiId: kept.id, photoIds: photos.map(({ id }) => id) });
    await send([
      create('substrates', mix),
      ...[stored, joining].map((tree) => create('bonsai', tree)),
      ...photos.map((photo) => create('photos', photo)),
      create('records', aRecord({ bonsaiId: stored.id })),
      create('records', listing),
    ]);
    const { cursor } = await sync();

    await send([update('bonsai', joining, { substrateId: mix.id }), remove('substrates', mix)]);
    expect(await sync()).toMatchObject({
      bonsai: [{ id: kept.id }],
      photos: [],
      records: [{ id: listing.id, photoIds: [] }],
    });
    const { deleted } = await sync({ since: cursor });
    expect(deleted.map(({ id }) => id)).toEqual(
      expect.arrayContaining([mix.id, stored.id, joining.id]),
    );
  });
});

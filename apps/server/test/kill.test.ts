import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { create, type Write } from '@bonsai/domain';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { startProcess } from '../../../tests/support/command';
import { aPhoto, aRecord, newId } from '../../../tests/support/rows';
import { scratchFolder, signUp, times } from './client';

const KILLS = Number(process.env.KILLS ?? 3);
const BATCH_SIZE = 40;

test(
  `${KILLS} kills under load lose nothing acknowledged, and leave nothing half done`,
  { timeout: KILLS * 40_000 },
  async () => {
    const DATA_DIR = await scratchFolder();
    let server = await startProcess({ DATA_DIR });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    const keepers = await Promise.all(times(4, () => signUp({ url: () => server.url })));
    const raw = { width: 400, height: 300, channels: 3 } as const;
    const noise = await sharp(randomBytes(400 * 300 * 3), { raw })
      .jpeg()
      .toBuffer();
    const cursors = await Promise.all(keepers.map(async (keeper) => (await keeper.sync()).cursor));
    const acknowledged = keepers.map(() => ({
      batches: new Set<string>(),
      photos: new Set<string>(),
    }));

    async function load(index: number) {
      const { post, upload, bonsaiId } = keepers[index]!;
      for (;;) {
        const [batchId, photo] = [newId(), aPhoto({ bonsaiId })];
        const writes: Write[] = times(BATCH_SIZE, () =>
          create('records', aRecord({ bonsaiId, batchId })),
        );
        // Half of the accounts add photos, which leaves the others to write at full speed.
        expect((await post(index % 2 ? [...writes, create('photos', photo)] : writes)).status).toBe(
          200,
        );
        acknowledged[index]!.batches.add(batchId);
        if (index % 2 === 0) continue;
        expect((await upload(photo.id, noise)).status).toBe(200);
        acknowledged[index]!.photos.add(photo.id);
      }
    }

    async function check(index: number) {
      const keeper = keepers[index]!;
      const { batches, photos } = acknowledged[index]!;
      const pages = await keeper.pages({ since: cursors[index]! });
      cursors[index] = pages[0]!.cursor;
      const sizes = new Map([...batches].map((id): [string | null, number] => [id, 0]));
      for (const { batchId } of pages.flatMap((page) => page.records))
        sizes.set(batchId, (sizes.get(batchId) ?? 0) + 1);
      expect([...sizes].filter(([, size]) => size !== BATCH_SIZE)).toEqual([]);
      for (const { id, storagePath, uploadState } of pages.flatMap((page) => page.photos)) {
        if (uploadState === 'uploaded') photos.delete(id);
        for (const query of ['', '?size=thumb']) {
          const { status, bytes } = await keeper.request(`GET ${storagePath}${query}`);
          expect(status).toBe(uploadState === 'uploaded' ? 200 : 404);
          if (status === 200)
            expect(await sharp(bytes).raw().toBuffer()).toHaveLength(400 * 300 * 3);
        }
      }
      expect([...photos]).toEqual([]);
      batches.clear();
    }

    for (let kill = 0; kill < KILLS; kill++) {
      const loads = Promise.allSettled(times(8, (n) => load(n % keepers.length)));
      await expect.poll(() => acknowledged[1]!.photos.size, { timeout: 30_000 }).toBeGreaterThan(0);
      await setTimeout((kill * 37) % 200);
      await server.stop('SIGKILL');
      // Each load ends with a broken connection, and not with a failed expectation.
      for (const ended of await loads)
        expect(ended).toMatchObject({ reason: expect.any(TypeError) });
      server = await startProcess({ DATA_DIR });
      await Promise.all(keepers.map((_, index) => check(index)));
    }
  },
);

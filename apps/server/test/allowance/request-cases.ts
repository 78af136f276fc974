import { create, LIMITS, remove, update, type Tree, type Write } from '@bonsai/domain';
import pLimit from 'p-limit';
import { expect } from 'vitest';
import { aGarden, aMix, aRecord, aTree, newId } from '../../../../tests/support/rows';
import { call, signUp, times } from '../client';
import { refusal, type Case } from './case';
import { batchHeaders, stalledRequest } from './stalled';

const fullStory = (word: string): string =>
  times(10_000, (line) => `${word}${line}`.padEnd(9, '.')).join('\n');

const storyEdit = (tree: Tree, story: string, base: string): Write => ({
  ...update('bonsai', tree, { story }),
  base: { story: base },
});

const batchWith = (extra: string): Buffer =>
  Buffer.from(`{"id": "${newId()}", "writes": [], "extra": ${extra}}`);

export const REQUEST_CASES: Case[] = [
  {
    name: 'conflicting story edits are kept up to a limit, and the tree can be renamed and deleted',
    async run(server) {
      const { post, send, sync, tree } = await signUp(server);
      const edit = (n: number) => storyEdit(tree, fullStory(`e${n}-`), '');
      expect(await post(times(300, edit))).toMatchObject(refusal(413, '20 edits'));
      expect(await post(times(20, edit))).toMatchObject(refusal(413, '250,000'));
      await send([edit(0), edit(1)]);
      expect(await post([edit(2)])).toMatchObject(refusal(413, '250,000'));
      const hugeBase = storyEdit(tree, 'Mine', '\n'.repeat(10_000_000));
      expect(await post([hugeBase])).toMatchObject(refusal(413, '250,000'));
      const both = `${fullStory('e0-')}\n${fullStory('e1-')}`;
      expect((await sync()).bonsai[0]!.story === both).toBe(true);

      // Edits that conflict with nothing are not counted.
      await send(times(300, (n) => storyEdit(tree, `Draft ${n + 1}`, n ? `Draft ${n}` : both)));
      await send([update('bonsai', tree, { name: 'Renamed' })]);
      expect((await sync()).bonsai).toMatchObject([{ name: 'Renamed', story: 'Draft 300' }]);
      await send([remove('bonsai', tree)]);
      expect((await sync()).bonsai).toEqual([]);
    },
  },
  {
    name: 'stories that are sent back after a restore meet the same limits',
    async run(server) {
      const { post, send, sync, tree } = await signUp(server);
      await send([update('bonsai', tree, { story: fullStory('line') })]);
      const sentBack = (story: string, n: number): Write => ({
        ...create('bonsai', { ...tree, story }),
        editTimes: { [`story@run${n}`]: Date.now() + n },
      });
      // Each of these costs a merge, though it adds nothing to the stored story.
      const parts = times(21, (n) => sentBack(fullStory('line').slice(1000), n));
      expect(await post(parts)).toMatchObject(refusal(413, '20 edits'));
      const others = times(2, (n) => sentBack(fullStory(`e${n}-`), n));
      expect(await post(others)).toMatchObject(refusal(413, '250,000'));
      await send(others.slice(0, 1));
      expect((await sync()).bonsai[0]!.story).toHaveLength(199_999);
    },
  },
  {
    name: 'edits take a list up to its limit, and one batch rewrites only so much of it',
    async run(server) {
      const { send, post, sync, bonsaiId } = await signUp(server);
      const record = aRecord({ bonsaiId });
      const adding = (photoIds = times(5, newId)) => update('records', record, { photoIds });
      await send([create('records', record), ...times(200, () => adding())]);

      expect(await post(times(10_000, () => adding()))).toMatchObject(
        refusal(413, '1,000 members'),
      );
      expect(await post(times(10_000, () => adding([])))).toMatchObject(
        refusal(413, '5,000,000 members'),
      );
      expect((await sync()).records[0]!.photoIds).toHaveLength(1000);
    },
  },
  {
    name: 'a garden and a mix are deleted, though their trees hold more than a batch may load',
    async run(server) {
      const { send, pages, sync } = await signUp(server);
      const [garden, mix] = [aGarden(), aMix()];
      await send([create('gardens', garden), create('substrates', mix)]);
      const story = '盆'.repeat(LIMITS.story);
      const values = { gardenId: garden.id, substrateId: mix.id, story };
      for (let batch = 0; batch < 9; batch++) {
        await send(times(40, () => create('bonsai', aTree(values))));
      }
      const { cursor } = await sync();
      await send([remove('gardens', garden), remove('substrates', mix)]);
      const trees = (await pages({ since: cursor })).flatMap(({ bonsai }) => bonsai);
      const seen = trees.map((tree) => ({ ...tree, story: tree.story === story }));
      const moves = [{ gardenId: garden.id }];
      expect(seen).toMatchObject(
        times(360, () => ({ gardenId: null, substrateId: null, moves, story: true })),
      );
    },
  },
  {
    name: 'JSON that is very deep, or is all keys and brackets',
    async run(server) {
      const { request } = await signUp(server);
      const post = (extra: string) => request('POST /batch', { body: batchWith(extra) });
      for (const depth of [2_900_000, 32]) {
        expect(await post('['.repeat(depth) + ']'.repeat(depth))).toMatchObject(
          refusal(400, '32 deep'),
        );
      }
      expect((await post(JSON.stringify('['.repeat(99)))).status).toBe(200);
      const key = (n: number) => `"k${n.toString(36)}":0`;
      for (const wide of [
        `[${times(500_000, (n) => `{${key(n)}}`).join()}]`,
        `{${times(2_000_000, key).join()}}`,
        `[${'{},'.repeat(600_000)}0]`,
      ]) {
        expect(await post(wide)).toMatchObject(refusal(400, '50,000'));
      }
      const justWithin = times(590_000, (n) => `{"${n % 15_000}":"${n}","a":0.5,"b":"${n}盆"}`);
      expect((await post(`[${justWithin.join()}]`)).status).toBe(200);
    },
  },
  {
    name: 'the largest batch, and one that changes as many stories as it may load',
    onlyInFullRun: true,
    async run(server) {
      const { send, bonsaiId } = await signUp(server);
      const notes = '盆'.repeat(95);
      await send(times(LIMITS.batchWrites, () => create('records', aRecord({ bonsaiId, notes }))));
      const trees = times(1000, () => aTree({ story: `${fullStory('line').slice(0, 90_000)}盆` }));
      for (let start = 0; start < trees.length; start += 250) {
        await send(trees.slice(start, start + 250).map((tree) => create('bonsai', tree)));
      }
      await send(trees.map((tree) => update('bonsai', tree, { name: 'Renamed' })));
    },
  },
  {
    name: '1,000 stalled batches of 512 KiB',
    async run(server) {
      const { accessToken, send, bonsaiId } = await signUp(server);
      const allButOne = Buffer.alloc(512 * 1024 - 1, ' ');
      const headers = batchHeaders(accessToken, allButOne.length + 1);
      for (let round = 0; round < 10; round++) {
        await Promise.all(
          times(100, () => stalledRequest(server, 'POST /batch', headers, allButOne)),
        );
      }
      await send([create('records', aRecord({ bonsaiId }))]);
      const other = await signUp(server);
      await other.send(times(1000, () => create('records', aRecord({ bonsaiId: other.bonsaiId }))));
    },
  },
  {
    name: '200 full pages that are never read',
    async run(server) {
      const { accessToken, send, sync } = await signUp(server);
      await send(times(49, () => create('bonsai', aTree({ story: fullStory('line') }))));
      const headers = { Authorization: `Bearer ${accessToken}` };
      const readers = await Promise.all(
        times(200, () => stalledRequest(server, 'GET /sync', headers)),
      );
      expect((await (await signUp(server)).sync()).bonsai).toHaveLength(1);
      for (const reader of readers) reader.destroy();
      expect((await sync()).bonsai.length).toBeGreaterThan(20);
    },
  },
  ...['reset', 'login'].map((route, index): Case => ({
    name: `1,000 calls of /auth/${route} from one address`,
    async run(server) {
      const { credentials } = await signUp(server);
      const from = (address: string, body: object, path = route) =>
        call(server, `POST /auth/${path}`, { body, headers: { 'X-Forwarded-For': address } });
      const connections = pLimit(350);
      // One network is given a whole /64 of IPv6 addresses.
      const flood = times(1000, (n) =>
        connections(() =>
          from(`2001:db8:${index}::${n}`, { email: `${n}@example.com`, password: 'wrong' }),
        ),
      );
      let answered = 0;
      for (const each of flood) void each.then(({ status }) => status !== 429 && answered++);
      await Promise.any(flood.map(async (each) => expect((await each).status).toBe(429)));
      expect((await from('192.0.2.1', credentials, 'login')).status).toBe(200);
      const answeredBeforeOther = answered;
      const refused = (await Promise.all(flood)).filter(({ status }) => status === 429);
      expect([answered, refused.length]).toEqual([300, 700]);
      expect(answeredBeforeOther).toBeLessThan(300);
      expect(refused[0]).toMatchObject(refusal(429, '300 times a minute'));
      expect(Number(refused[0]!.headers.get('Retry-After'))).toBeGreaterThan(0);
    },
  })),
];

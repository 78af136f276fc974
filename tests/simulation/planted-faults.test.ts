import { onlyWhile } from '@bonsai/domain';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Cache } from '@/services/cache/cache';
import type { CacheState } from '@/services/cache/cache-state';
import type { Entry } from '@/services/outbox/outbox';
import { Pusher } from '@/services/sync/push';
import { newId } from '../support/rows';
import { startEmbedded, type Stack } from '../support/stacks';
import { ACTIONS } from './actions';
import { script } from './script';
import { play } from './world';

let stack: Stack;
beforeEach(async () => void (stack = await startEmbedded()));
afterEach(() => stack.close());
afterEach(() => vi.restoreAllMocks());

type Method<Argument> = (argument: Argument) => Promise<unknown>;

/** Puts `fault` in the place of one of the engine's methods, private or not. */
function plant<Self extends object, Argument>(
  prototype: Self,
  method: string,
  fault: (self: Self, argument: Argument, real: Method<Argument>) => Promise<unknown>,
) {
  const methods = prototype as Record<string, Method<Argument>>;
  const real = methods[method]!;
  vi.spyOn(methods, method).mockImplementation(function (this: Self, argument) {
    return fault(this, argument, real.bind(this));
  });
}

/** Asking the server which batches arrived would heal a fault in sending, so its answer is ignored. */
function ignoreArrivals() {
  const { confirm } = Pusher.prototype;
  vi.spyOn(Pusher.prototype, 'confirm').mockImplementation(function (this: Pusher, askedIds) {
    return confirm.call(this, askedIds, undefined);
  });
}

async function firstBrokenPromise() {
  const property = fc.asyncProperty(script, (drawn) => play(stack, drawn));
  const { errorInstance } = await fc.check(property, { numRuns: 100, seed: 1, endOnFailure: true });
  return String(errorInstance);
}

test('it catches a batch that is sent again under a new id', async () => {
  ignoreArrivals();
  plant(Pusher.prototype, 'send', async (pusher, entry: Entry, send) => {
    await send({ ...entry, id: newId() });
    pusher.acknowledged.add(entry.id);
  });
  expect(await firstBrokenPromise()).toMatch('A batch was doubled');
});

test('it catches a cursor that is stored before its rows', async () => {
  // The state that names `seen` is the one that is stored just before a page's rows.
  plant(Cache.prototype, 'storeState', (_cache, changes: Partial<CacheState>, storeState) =>
    storeState(changes.seen ? { ...changes, cursor: changes.seen } : changes),
  );
  expect(await firstBrokenPromise()).toMatch(
    /Work is not there|rows are missing|Words are missing|half there|differs from a fresh/,
  );
});

test('it catches a dropped request that counts as sent', async () => {
  ignoreArrivals();
  plant(Pusher.prototype, 'send', (pusher, entry: Entry, send) =>
    send(entry).catch(() => pusher.acknowledged.add(entry.id)),
  );
  expect(await firstBrokenPromise()).toMatch(
    /Work is not there|rows are missing|Words are missing|batch is lost/,
  );
});

test('it catches a record that depends on its to-do', async () => {
  const { action } = ACTIONS;
  vi.spyOn(ACTIONS, 'action').mockImplementation((scene) => {
    const writes = action(scene);
    const { id, dueOn } = scene.openTodos[0]!;
    const whileDue = onlyWhile('todos', id, { dueOn });
    return writes.map((write) => (write.table === 'records' ? { ...write, ...whileDue } : write));
  });
  expect(await firstBrokenPromise()).toMatch('Work is not there');
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STACKS, startEmbedded } from '../support/stacks';
import { ACTION_NAMES } from './actions';
import { script } from './script';
import { play } from './world';

const numRuns = Number(process.env.SIMULATION_RUNS ?? 200);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

const TO_REACH = [
  ...ACTION_NAMES,
  ...['undo', 'dropped', 'reply lost', 'repeated', 'late', 'busy'],
  ...['a kill in a save', 'a kill in a sync', 'a value in pieces', 'a chunk split'],
  'a sync of several pages cut off',
];

test.each([
  { fault: 'an Undo on a tree whose delete is unsent', seed: 23, path: '1781' },
  { fault: 'a kill half-way through dropping a tree', seed: 24, path: '1856' },
])('the rare run with $fault stays sound', async ({ seed, path }) => {
  const stack = await startEmbedded();
  const property = fc.asyncProperty(script, (drawn) => play(stack, drawn));
  await fc
    .assert(property, { numRuns: 1, seed, path, endOnFailure: true })
    .finally(() => stack.close());
});

test.each(STACKS)(
  `three devices lose nothing in ${numRuns} runs against $name`,
  { timeout: 0 },
  async ({ start }) => {
    const stack = await start();
    const reached = new Set<string>();
    const property = fc.asyncProperty(script, (drawn) =>
      play(stack, drawn, (what) => reached.add(what)),
    );
    await fc.assert(property, { numRuns, seed, endOnFailure: true }).finally(() => stack.close());
    expect(TO_REACH.filter((what) => !reached.has(what))).toEqual([]);
  },
);

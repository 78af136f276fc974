import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { STACKS } from '../support/stacks';
import { ACTION_NAMES } from './actions';
import { script } from './script';
import { play } from './world';

// Hashing three passwords properly would be a large part of each run.
vi.mock('../../apps/server/src/accounts/secrets', async (original) => ({
  ...(await original()),
  slowHash: async (secret: string) => secret,
  matches: async (secret: string, stored?: string) => secret === stored,
}));

const RUNS = Number(process.env.SIMULATION_RUNS ?? 200);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

// A server takes only so many sign-ins a minute from one address, by the real clock.
const RUNS_PER_SERVER = 40;

const TO_REACH = [
  ...ACTION_NAMES,
  ...['undo', 'redo', 'dropped', 'reply lost', 'repeated', 'late', 'busy'],
  ...['a kill in a save', 'a kill in a sync', 'a value in pieces', 'a chunk split'],
  'a sync of several pages cut off',
];

// A rare action needs several steps in a row, so a given number of runs can miss it by chance.
const MOST_FURTHER_RUNS = 600;
const FURTHER_RUNS_AT_ONCE = 10;

/** Goes on past `numRuns` until all that is `wanted` has taken place, and gives what never did. */
async function simulate({ start }: (typeof STACKS)[number], numRuns: number, wanted: string[]) {
  let stack = await start();
  let runs = 0;
  const unreached = new Set(wanted);
  const property = fc.asyncProperty(script, async (drawn) => {
    if (++runs % RUNS_PER_SERVER === 0) stack = await stack.close().then(() => start());
    await play(stack, drawn, (what) => unreached.delete(what));
  });
  try {
    await fc.assert(property, { numRuns, seed, endOnFailure: true });
    while (unreached.size > 0 && runs < numRuns + MOST_FURTHER_RUNS) {
      const further = { numRuns: FURTHER_RUNS_AT_ONCE, seed: seed + runs };
      await fc.assert(property, { ...further, endOnFailure: true });
    }
  } finally {
    await stack.close();
  }
  return [...unreached];
}

const [embedded, ...slower] = STACKS;

test(
  `three devices lose nothing in ${RUNS} runs against the embedded server`,
  { timeout: 0 },
  async () => {
    expect(await simulate(embedded!, RUNS, TO_REACH)).toEqual([]);
  },
);

test.each(slower)('nor in a quarter of them against $name', { timeout: 0 }, async (stack) => {
  expect(await simulate(stack, Math.ceil(RUNS / 4), ['reply lost'])).toEqual([]);
});

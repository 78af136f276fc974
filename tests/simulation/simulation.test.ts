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

/** Gives what the runs reached. */
async function simulate({ start }: (typeof STACKS)[number], numRuns: number) {
  let stack = await start();
  let runs = 0;
  const reached = new Set<string>();
  const property = fc.asyncProperty(script, async (drawn) => {
    if (++runs % RUNS_PER_SERVER === 0) stack = await stack.close().then(() => start());
    await play(stack, drawn, (what) => reached.add(what));
  });
  await fc.assert(property, { numRuns, seed, endOnFailure: true }).finally(() => stack.close());
  return reached;
}

const [embedded, ...slower] = STACKS;

test(
  `three devices lose nothing in ${RUNS} runs against the embedded server`,
  { timeout: 0 },
  async () => {
    const reached = await simulate(embedded!, RUNS);
    expect(TO_REACH.filter((what) => !reached.has(what))).toEqual([]);
  },
);

test.each(slower)('nor in a quarter of them against $name', { timeout: 0 }, async (stack) => {
  expect(await simulate(stack, Math.ceil(RUNS / 4))).toContain('reply lost');
});

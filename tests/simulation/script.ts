import fc from 'fast-check';
import type { Sizes } from '../device/sizes';
import { ACTION_NAMES, type Action, type ActionName } from './actions';

/** Three devices. The last has two browser tabs. */
export const DISK_OF_APP = [0, 1, 2, 2];

const OFTEN: ActionName[] = ['record', 'editRecords', 'action', 'action', 'writeStory', 'addTree'];

const app = fc.nat(DISK_OF_APP.length - 1);
const action = fc.record({
  name: fc.constantFrom<ActionName | 'undo'>(...ACTION_NAMES, ...OFTEN, ...OFTEN, 'undo'),
  seed: fc.noBias(fc.nat()),
});
const deed = fc.oneof(
  { weight: 5, arbitrary: fc.noBias(action) },
  { weight: 1, arbitrary: fc.constant({ name: 'undo', seed: 0 } as const) },
);

/** What happens to one request. During a `meanwhile`, someone saves and another device syncs. */
const fate = fc.oneof(
  { weight: 8, arbitrary: fc.constant('arrives') },
  { weight: 4, arbitrary: fc.constantFrom('dropped', 'reply lost', 'repeated', 'late', 'busy') },
  { weight: 1, arbitrary: fc.record({ meanwhile: deed, app }) },
);

const mishap = fc.oneof(
  { weight: 7, arbitrary: fc.constant({}) },
  { weight: 2, arbitrary: fc.record({ killAfter: fc.oneof(fc.nat(6), fc.nat(40)) }) },
  { weight: 1, arbitrary: fc.record({ room: fc.nat(3000) }) },
) as fc.Arbitrary<Mishap>;

const step = fc.oneof(
  { weight: 14, arbitrary: fc.record({ app, deed, mishap }) },
  { weight: 7, arbitrary: fc.record({ app, sync: fc.array(fate, { maxLength: 8 }), mishap }) },
  { weight: 1, arbitrary: fc.record({ app, nextDay: fc.constant(true) }) },
  { weight: 1, arbitrary: fc.record({ app, restart: fc.constant(true) }) },
  {
    weight: 1,
    arbitrary: fc.record({ app, tokensExpire: fc.constantFrom('renewed', 'reply lost') }),
  },
);

export const script: fc.Arbitrary<Script> = fc.record({
  seed: fc.noShrink(fc.nat()),
  sizes: fc.record({
    chunkRows: fc.constantFrom(100, 1, 3),
    waitingRows: fc.constantFrom(7, 0, 2),
    pieceLength: fc.constantFrom(170_000, 500, 2000),
    pageRows: fc.constantFrom(10_000, 4, 12),
    listedChunks: fc.constantFrom(12, 2, 2),
    pagesAtOnce: fc.constantFrom(5, 1, 2),
  }),
  yearsWrong: fc.tuple(...DISK_OF_APP.map(() => fc.constantFrom(0, 0, -9, 12))),
  steps: fc.array(step, { maxLength: 50, size: 'max' }),
});

/** An action by its name and the seed of its choices, or one that is written out. */
export type Deed = { name: ActionName | 'undo'; seed: number } | Action;

export type Fate =
  | ('arrives' | 'dropped' | 'reply lost' | 'repeated' | 'late' | 'busy')
  | { meanwhile: Deed; app: number };

interface Mishap {
  /** How many keys the app writes or removes before it is killed. */
  killAfter?: number;
  /** How many more characters its storage takes. */
  room?: number;
}

export type Step = { app: number; mishap?: Mishap } & (
  | { deed: Deed }
  | { sync: Fate[] }
  | { nextDay: true }
  | { restart: true }
  | { tokensExpire: 'renewed' | 'reply lost' }
);

export interface Script {
  seed: number;
  sizes: Sizes;
  yearsWrong: number[];
  /** What the first device does before the steps. The second has synced it, and the third has not. */
  opening?: Deed[];
  steps: Step[];
}

import {
  addDays,
  addOwnProperty,
  changeTrees,
  recordWork,
  type Day,
  type OwnKey,
  type OwnPropertyPlan,
  type TreeValues,
} from '@bonsai/domain';
import { idsNamed } from './arrangements';
import type { Keeper } from './keeper';

const STAGES = ['Raw stock', 'In training', 'Refined'];

/** Adds two own properties, and types in an old notebook of one tree, in no order. */
export function writeUpNotebook(keeper: Keeper, today: Day): void {
  const yesterday = addDays(today, -1);
  const add = (plan: OwnPropertyPlan): OwnKey =>
    keeper.act(yesterday, (all, moment) => addOwnProperty(plan, all, moment))[0].row.id as OwnKey;
  const stage = add({ name: 'Stage', kind: 'choice', unit: '', choices: STAGES });
  const potter = add({ name: 'Potter', kind: 'text', unit: '', choices: [] });

  const notebook: [yearsAgo: number, values: TreeValues][] = [
    [5, { heightCm: 25, [stage]: 'In training' }],
    [9, { heightCm: 17, [stage]: 'Raw stock' }],
    [2, { [stage]: 'Refined', [potter]: 'Yamaaki' }],
    [7, { heightCm: 22 }],
  ];
  for (const [yearsAgo, values] of notebook) {
    const edits = idsNamed(keeper, 'Juniper 1').map((treeId) => ({ treeId, values }));
    const options = { day: addDays(today, -365 * yearsAgo), reason: 'From the old notebook' };
    keeper.act(yesterday, (all, moment) => changeTrees(edits, all, moment, options));
  }
  const date = addDays(today, -365 * 6);
  const pruning = { type: 'prune', date, details: { extent: 'Hard prune' } } as const;
  keeper.act(yesterday, (all, moment) =>
    recordWork(idsNamed(keeper, 'Juniper 1'), pruning, all, moment),
  );
}

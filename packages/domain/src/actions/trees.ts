import type { Moment } from '../model/collection';
import { withDefaults } from '../model/defaults';
import type { Tree } from '../model/rows';
import { treeFields, type TreeValues } from '../model/tree-values';
import { create, remove, update, type Create, type Write } from '../wire/writes';

export function addTree(values: TreeValues, moment: Moment): [Create<'bonsai'>] {
  const { builtIn, own } = treeFields(values);
  const ownValues = Object.entries(own).filter(([, value]) => value !== null);
  const tree = withDefaults('bonsai', {
    id: moment.newId(),
    ...builtIn,
    ownValues: Object.fromEntries(ownValues) as Tree['ownValues'],
    createdAt: moment.now,
    updatedAt: moment.now,
  });
  return [{ ...create('bonsai', tree), asOf: moment.today }];
}

export function deleteTree(tree: Tree): Write[] {
  return [remove('bonsai', tree)];
}

/** `base` is the text that the editor last sent or took in, which the server merges from. */
export function writeStory(tree: Tree, story: string, base: string, moment: Moment): Write[] {
  if (story === base) return [];
  return [{ ...update('bonsai', tree, { story, updatedAt: moment.now }), base: { story: base } }];
}

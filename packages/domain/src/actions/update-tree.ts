import type { Moment } from '../model/collection';
import type { PropertyField } from '../model/properties';
import type { Tree } from '../model/rows';
import { update, type Write } from '../wire/writes';
import { changedValues } from './changed-values';

/** Changes fields of a tree that are not properties, and so have no day and no log. */
export function updateTree(
  tree: Tree,
  values: Partial<Omit<Tree, PropertyField>>,
  moment: Moment,
): Write[] {
  const set = changedValues(tree, values);
  if (Object.keys(set).length === 0) return [];
  return [update('bonsai', tree, { ...set, updatedAt: moment.now })];
}

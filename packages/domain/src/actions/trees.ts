import type { Moment } from '../model/collection';
import { PROPERTY_FIELDS, type PropertyValues } from '../model/properties';
import type { Tree } from '../model/rows';
import { treeFields, type TreeValues } from '../model/tree-values';
import { create, remove, update, type Create, type Write } from '../wire/writes';

const UNSET = Object.fromEntries(Object.keys(PROPERTY_FIELDS).map((field) => [field, null]));

export function addTree(values: TreeValues, moment: Moment): [Create<'bonsai'>] {
  const { builtIn, own } = treeFields(values);
  const ownValues = Object.entries(own).filter(([, value]) => value !== null);
  const tree: Tree = {
    id: moment.newId(),
    ...({ ...UNSET, ...builtIn } as PropertyValues),
    ownValues: Object.fromEntries(ownValues) as Tree['ownValues'],
    propertyDays: {},
    propertyTimes: {},
    previousGardenId: null,
    moves: [],
    tagIds: [],
    departure: null,
    walkIndexes: {},
    story: '',
    coverPhotoId: null,
    createdAt: moment.now,
    updatedAt: moment.now,
  };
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

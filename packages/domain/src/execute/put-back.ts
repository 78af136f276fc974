import type { Tree } from '../model/rows';
import { treeFields, type Known, type TreeValues } from '../model/tree-values';
import type { Update } from '../wire/writes';

type Patch = Record<string, string | null>;

/** An update that sets, or for null removes, only the named keys of the tree's maps. */
export function patchTree(
  id: string,
  fields: Partial<Tree>,
  maps: Partial<Record<'ownValues' | 'propertyDays' | 'propertyTimes', Patch>>,
): Update<'bonsai'> {
  const [set, base]: [Record<string, unknown>, Record<string, Patch>] = [{ ...fields }, {}];
  for (const [name, patch] of Object.entries(maps)) {
    const entries = Object.entries(patch);
    if (entries.length === 0) continue;
    set[name] = Object.fromEntries(entries.filter(([, value]) => value !== null));
    base[name] = Object.fromEntries(entries.map(([key]) => [key, null]));
  }
  const merged = Object.keys(base).length > 0 && { base: base as Partial<Tree> };
  return { op: 'update', table: 'bonsai', id, set, ...merged };
}

/** Gives a property a value together with its day, even one earlier than the tree has. */
export function putBack(
  treeId: string,
  key: string,
  values: TreeValues,
  known: Record<keyof Known, string | undefined>,
  alsoSet: Partial<Tree> = {},
): Update<'bonsai'> {
  const { builtIn, own } = treeFields(values);
  return patchTree(
    treeId,
    { ...builtIn, ...alsoSet },
    {
      ownValues: own,
      propertyDays: { [key]: known.day ?? null },
      propertyTimes: { [key]: known.savedAt ?? null },
    },
  );
}

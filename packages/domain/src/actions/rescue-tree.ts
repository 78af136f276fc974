import { derivedId } from '../model/derived-id';
import { withIdsReplaced } from '../model/ids-within';
import { OWNED_TABLES, type OwnedTable } from '../model/owned';
import type { Row, Tree } from '../model/rows';
import { createOnce, type Write } from '../wire/writes';

/** Derived, so that a second try or a second device makes the same rows. */
export const rescuedId = (id: string): string => derivedId('rescued', id);

/** Whether the garden's deletion would have spared this tree, had its change arrived first. */
export function leavesItsGarden(synced: Tree, shown: Tree): boolean {
  return (
    synced.departure === null && (shown.gardenId !== synced.gardenId || shown.departure !== null)
  );
}

/** Makes a tree and all that it owns again under new ids, since a deleted tree never comes back. */
export function rescueTree(tree: Tree, owned: { [T in OwnedTable]: readonly Row<T>[] }): Write[] {
  const rows = OWNED_TABLES.flatMap((table) => owned[table].map((row) => ({ table, row })));
  const ids = new Set([tree.id, ...rows.map(({ row }) => row.id)]);
  const renamed = <Value>(value: Value): Value =>
    withIdsReplaced(value, (id) => (ids.has(id) ? rescuedId(id) : id));
  return [
    createOnce('bonsai', renamed(tree)),
    ...rows.map(({ table, row }) => createOnce(table, renamed(row))),
  ];
}

import { derivedId } from '../model/derived-id';
import { OWNED_TABLES, type OwnedTable } from '../model/owned';
import type { Row, Tree } from '../model/rows';
import { createOnce, type Write } from '../wire/writes';

const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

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
    JSON.parse(
      JSON.stringify(value).replace(ANY_ID, (id) => (ids.has(id) ? rescuedId(id) : id)),
    ) as Value;
  return [
    createOnce('bonsai', renamed(tree)),
    ...rows.map(({ table, row }) => createOnce(table, renamed(row))),
  ];
}

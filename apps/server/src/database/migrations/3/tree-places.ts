import { sql } from 'kysely';
import type { Scope } from '../../database';
import { accountIds, addColumns, addRowTable, changeRows, type RowChange } from '../change-tables';

interface StoredTree {
  id: string;
  gardenId: string | null;
  previousGardenId: string | null;
  updatedAt: string;
}

/** A logged change of garden, which names both gardens as they were called then. */
interface Entry {
  from: string;
  to: string;
  day: string;
  savedAt: string;
}

/** Stands for a garden that cannot be told, so that the work done there is put in no other. */
const UNKNOWN_GARDEN = '00000000-0000-0000-0000-000000000000';

function movesFrom(
  entries: Entry[],
  tree: StoredTree,
  gardens: { id: string; name: string }[],
): object[] {
  const last = entries.at(-1) as Entry;
  const idOf = (name: string): string | null => {
    if (name === '') return null;
    const [only, another] = gardens.filter((garden) => garden.name === name);
    if (only && !another) return only.id;
    // The tree itself tells the two gardens of its last move, even if they were renamed since.
    const told = name === last.to ? tree.gardenId : name === last.from && tree.previousGardenId;
    return told || UNKNOWN_GARDEN;
  };
  const moves = entries.map(({ from, day, savedAt }) => ({ gardenId: idOf(from), day, savedAt }));
  if (idOf(last.to) === tree.gardenId) return moves;
  // It moved again with no entry, at the latest when it was last changed.
  const changedOn = tree.updatedAt.slice(0, 10);
  const day = changedOn > last.day ? changedOn : last.day;
  return [...moves, { gardenId: idOf(last.to), day, savedAt: tree.updatedAt }];
}

async function deriveMoves(scope: Scope, account: number): Promise<void> {
  const { queries } = scope;
  const logged = await sql<{ bonsaiId: string; change: string; day: string; savedAt: string }>`
    select "bonsaiId", change, date as day, "createdAt" as "savedAt" from records
    where account = ${account} and type = 'propertyChange' and change like '%"garden"%'
    order by date, "createdAt"`.execute(queries);
  const entriesOf = new Map<string, Entry[]>();
  for (const { bonsaiId, change, day, savedAt } of logged.rows) {
    const { field, from, to } = JSON.parse(change) as Record<'field' | 'from' | 'to', string>;
    if (field !== 'garden') continue;
    entriesOf.set(bonsaiId, [...(entriesOf.get(bonsaiId) ?? []), { from, to, day, savedAt }]);
  }
  const gardens = await sql<{ id: string; name: string }>`
    select id, name from gardens where account = ${account}`.execute(queries);
  const trees = await sql<StoredTree>`select id, "gardenId", "previousGardenId", "updatedAt"
    from bonsai where account = ${account}`.execute(queries);
  const changes = trees.rows.flatMap((tree): RowChange[] => {
    const entries = entriesOf.get(tree.id);
    if (!entries) return [];
    const moves = JSON.stringify(movesFrom(entries, tree, gardens.rows));
    return [{ account, id: tree.id, set: { moves } }];
  });
  await changeRows(scope, 'bonsai', changes);
}

/** Adds tags, former trees and the keeper's order, and gives trees the moves that their log tells of. */
export async function treePlaces(scope: Scope): Promise<void> {
  await addRowTable(scope, 'tags', 'name text not null, "createdAt" text not null');
  await addColumns(scope, 'bonsai', [
    `moves text not null default '[]'`,
    `"tagIds" text not null default '[]'`,
    'departure text',
    `"walkIndexes" text not null default '{}'`,
  ]);
  for (const account of await accountIds(scope)) await deriveMoves(scope, account);
}

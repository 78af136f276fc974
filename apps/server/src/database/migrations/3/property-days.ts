import { sql } from 'kysely';
import type { Scope } from '../../database';
import { accountIds, addColumns, addRowTable, changeRows } from '../change-tables';

/** The columns of each property in format 2. */
const PROPERTIES = {
  name: ['name'],
  garden: ['gardenName'],
  species: ['species'],
  commonName: ['commonName'],
  style: ['style'],
  source: ['source'],
  acquiredOn: ['acquiredOn'],
  estGermYear: ['estGermYear'],
  heightCm: ['heightCm'],
  trunkWidthCm: ['trunkWidthCm'],
  potSize: ['potLengthCm', 'potWidthCm', 'potDepthCm'],
  potDescription: ['potDescription'],
  substrate: ['mixName'],
};

type StoredTree = { id: string; updatedAt: string } & Record<string, string | number | null>;

interface StoredEntry {
  bonsaiId: string;
  date: string;
  createdAt: string;
  change: string;
}

type Newest = StoredEntry & { to: string };

/** By tree id and property key. */
async function newestEntries({ queries }: Scope, account: number): Promise<Map<string, Newest>> {
  const { rows } = await sql<StoredEntry>`select "bonsaiId", date, "createdAt", change from records
    where account = ${account} and change is not null order by date, "createdAt"`.execute(queries);
  return new Map(
    rows.map((entry) => {
      const { field, to } = JSON.parse(entry.change) as { field: string; to: string };
      return [entry.bonsaiId + field, { ...entry, to }];
    }),
  );
}

function daysOf(tree: StoredTree, entries: Map<string, Newest>): Record<string, string> {
  const [days, times]: [Record<string, string>, Record<string, string>] = [{}, {}];
  for (const [key, columns] of Object.entries(PROPERTIES)) {
    const values = columns.map((column) => tree[column] ?? '');
    const text = values.every((value) => value === '') ? '' : values.join('×');
    const entry = entries.get(tree.id + key);
    const agrees = entry?.to === text || (key === 'substrate' && entry?.to.startsWith(`${text} (`));
    if (!entry && text === '') continue;
    days[key] = entry && agrees ? entry.date : tree.updatedAt.slice(0, 10);
    times[key] = entry && agrees ? entry.createdAt : tree.updatedAt;
  }
  return { propertyDays: JSON.stringify(days), propertyTimes: JSON.stringify(times) };
}

/**
 * Adds own properties, and dates each stored value: by its newest entry if that agrees with the
 * tree, and otherwise by the tree's last change. No value and no entry is changed.
 */
export async function propertyDays(scope: Scope): Promise<void> {
  await addRowTable(
    scope,
    'properties',
    `name text not null, kind text not null, unit text not null, choices text not null,
      "sortIndex" double precision not null, "hiddenAt" text, "createdAt" text not null`,
  );
  await addColumns(
    scope,
    'bonsai',
    ['ownValues', 'propertyDays', 'propertyTimes'].map(
      (name) => `"${name}" text not null default '{}'`,
    ),
  );
  for (const account of await accountIds(scope)) {
    const { rows: trees } = await sql<StoredTree>`
      select t.id, t."updatedAt", t.name, t.species, t."commonName", t.style, t.source,
        t."acquiredOn", t."estGermYear", t."heightCm", t."trunkWidthCm", t."potLengthCm",
        t."potWidthCm", t."potDepthCm", t."potDescription", g.name as "gardenName", s.name as "mixName"
      from bonsai t
      left join gardens g on g.account = t.account and g.id = t."gardenId"
      left join substrates s on s.account = t.account and s.id = t."substrateId"
      where t.account = ${account} order by t.stamp`.execute(scope.queries);
    const entries = await newestEntries(scope, account);
    const changes = trees.map((tree) => ({ account, id: tree.id, set: daysOf(tree, entries) }));
    await changeRows(scope, 'bonsai', changes);
  }
}

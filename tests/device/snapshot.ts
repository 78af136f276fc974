import {
  compareText,
  EMPTY_SUMMARY,
  perTable,
  TABLES,
  tallyKeyOf,
  type OwnedTable,
  type RowLists,
  type Settings,
  type Summary,
  type SyncPage,
  type Tree,
} from '@bonsai/domain';
import type { Api } from '@/services/api/api';
import type { App } from './app';

const byId = <Row extends { id: string }>(rows: Iterable<Row>) =>
  [...rows].sort((a, b) => compareText(a.id, b.id));

/** Worked out from all the rows, with none of the engine's code. */
function naiveSummary(tree: Tree, { records, photos }: RowLists): Summary {
  const summary: Summary = { records: {}, cover: null };
  const oldestFirst = [...records].sort((a, b) =>
    compareText(a.date + a.createdAt, b.date + b.createdAt),
  );
  for (const record of oldestFirst) {
    const { bonsaiId, date, createdAt } = record;
    const key = tallyKeyOf(record);
    if (bonsaiId !== tree.id) continue;
    summary.records[key] = [(summary.records[key]?.[0] ?? 0) + 1, date, Date.parse(createdAt)];
  }
  const age = (photo: RowLists['photos'][0]) => photo.takenOn + photo.createdAt + photo.id;
  const own = photos.filter(({ bonsaiId }) => bonsaiId === tree.id);
  own.sort((a, b) => compareText(age(a), age(b)));
  return { ...summary, cover: own.find(({ id }) => id === tree.coverPhotoId) ?? own[0] ?? null };
}

/** What a device that holds exactly these rows should show. */
export function snapshotOf(rows: RowLists & { settings: Settings | null }) {
  const sorted = perTable((table) => byId<{ id: string }>(rows[table])) as RowLists;
  return {
    ...sorted,
    settings: rows.settings,
    openTodos: sorted.todos.filter(({ status }) => status === 'open'),
    summaries: sorted.bonsai.map((tree) => naiveSummary(tree, sorted)),
  };
}

export type Snapshot = ReturnType<typeof snapshotOf>;

/** All that the screens can get from a device: its view, its summaries and its whole history. */
export async function shownBy({ view, replica }: App): Promise<Snapshot> {
  const bonsai = byId(view.trees.values());
  const treeIds = bonsai.map(({ id }) => id);
  const history = async <T extends OwnedTable>(table: T) =>
    byId((await replica.read({ table, treeIds })).rows);
  return {
    gardens: byId(view.gardens.values()),
    substrates: byId(view.substrates.values()),
    tags: byId(view.tags.values()),
    properties: byId(view.properties.values()),
    kinds: byId(view.kinds.values()),
    bonsai,
    photos: await history('photos'),
    todos: await history('todos'),
    records: await history('records'),
    settings: view.settings,
    openTodos: byId(view.openTodos.values()),
    summaries: treeIds.map((id) => view.summaries.get(id) ?? EMPTY_SUMMARY),
  };
}

export async function freshSync(api: Api): Promise<Snapshot> {
  const pages: SyncPage[] = [];
  do pages.push(await api.sync({ page: pages.at(-1)?.next ?? null }));
  while (pages.at(-1)?.next);
  const lists = TABLES.map((table) => [table, pages.flatMap((page): object[] => page[table])]);
  return snapshotOf({ ...Object.fromEntries(lists), settings: pages[0]?.settings });
}

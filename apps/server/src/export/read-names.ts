import {
  collectionOf,
  compareText,
  isOwned,
  Refusal,
  TABLES,
  withDefaults,
  type Collection,
  type Row,
  type Settings,
  type Table,
  type Tree,
} from '@bonsai/domain';
import { measure } from '../collection/sync-lists';
import { pagesOf, type Snapshot } from './read-rows';

/** A name for each is held in memory, as is the ZIP's list of files. */
const MOST_TREES_AND_PHOTOS = 100_000;
const MOST_LIST_MB = 10;
/** Each is a column, with a cell for every tree. The app makes a tenth as many. */
const MOST_PROPERTIES = 1000;

/** Gardens, mixes, tags and the like, which are held whole. */
const LIST_TABLES = TABLES.filter((table) => !isOwned(table) && table !== 'bonsai');

async function refuseTooLarge(snapshot: Snapshot): Promise<void> {
  const extentOf = (table: Table) =>
    measure(snapshot, table, snapshot.everyRow, MOST_TREES_AND_PHOTOS + 1);
  if ((await extentOf('bonsai')).rows + (await extentOf('photos')).rows > MOST_TREES_AND_PHOTOS) {
    const most = MOST_TREES_AND_PHOTOS.toLocaleString('en');
    throw new Refusal(413, null, `An export holds at most ${most} trees and photos together`);
  }
  if ((await extentOf('properties')).rows > MOST_PROPERTIES) {
    const most = MOST_PROPERTIES.toLocaleString('en');
    throw new Refusal(413, null, `An export holds at most ${most} properties of your own`);
  }
  let bytes = 0;
  for (const table of LIST_TABLES) bytes += (await extentOf(table)).bytes;
  if (bytes > MOST_LIST_MB * 1e6) {
    const lists = 'gardens, mixes, tags, properties and kinds of work';
    throw new Refusal(413, null, `An export holds at most ${MOST_LIST_MB} MB of ${lists}`);
  }
}

const byName = new Intl.Collator('en', { numeric: true });

/** What the sheets look names up in. Its trees are in order of name, and hold nothing but that. */
export async function readNames(snapshot: Snapshot, settings: Settings): Promise<Collection> {
  await refuseTooLarge(snapshot);
  const rows = new Map<Table, Row[]>();
  for (const table of LIST_TABLES) {
    const list: Row[] = [];
    for await (const page of pagesOf(snapshot, table)) list.push(...page);
    rows.set(table, list);
  }
  const trees: Tree[] = [];
  for await (const page of pagesOf(snapshot, 'bonsai')) {
    trees.push(
      ...page.map(({ id, name, createdAt }) => withDefaults('bonsai', { id, name, createdAt })),
    );
  }
  trees.sort(
    (a, b) => byName.compare(a.name, b.name) || compareText(a.createdAt + a.id, b.createdAt + b.id),
  );
  rows.set('bonsai', trees);
  return collectionOf((table) => new Map(rows.get(table)?.map((row) => [row.id, row])), settings);
}

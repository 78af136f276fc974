import * as v from 'valibot';
import { addTree } from '../actions/trees';
import { readBy } from '../forms/typed-field';
import { nameKey } from '../forms/typed-text';
import { NotPossible } from '../model/collection';
import { idField } from '../model/fields';
import { withIdsReplaced } from '../model/ids-within';
import { LIMITS } from '../model/limits';
import { ROW_FIELDS, type Tree } from '../model/rows';
import { DEPARTURE_FIELDS, type Departure } from '../model/tree-places';
import { treeFields, type TreeValues } from '../model/tree-values';
import { create, type Create } from '../wire/writes';
import type { AppData } from './app-data';
import { statusIn } from './cell-words';
import { tagsCell } from './columns';
import { namesTreeNumber } from './header-words';
import { idPrefixOf, originFrom, originOf, repeatCounter, withoutStored } from './imported-ids';
import { checkedRow } from './named-rows';
import { assignNewProperties } from './new-properties';
import { valueOf } from './read-cells';
import type { Cell, SheetRow } from './sheet';
import { appDataIn, type PlannedRows, type ReadColumn, type SheetReader } from './sheet-reader';

/** What one row says of a tree. Its garden, mix and tags are still names. */
interface TreeRow {
  number: number;
  values: TreeValues;
  garden?: string;
  tags: string[];
  story: string[];
  departure: Partial<Departure>;
  /** The cells about leaving, for a tree that turns out not to have left. */
  leavingTexts: string[];
  sourceId?: string;
  data?: AppData;
}

function readCell(row: TreeRow, column: ReadColumn, cell: Cell, isOwn: boolean): void {
  const { role, property, reader, lead } = column;
  const text = role === 'story' || role === 'leavingNote' ? reader.text(cell) : reader.line(cell);
  if (text === '') return;
  const status = role === 'status' || (role === 'gardenId' && !isOwn) ? statusIn(text) : undefined;
  const isDoubted = !isOwn && /[^?]\?+$/.test(text);
  if (status) {
    if (status.name !== 'kept' && !isDoubted) row.departure.reason = status.name;
    if (status.saysMore) row.story.push(lead + text);
  } else if (role === 'gardenId') {
    const name = isDoubted ? text.replace(/ ?\?+$/, '') : reader.name(cell);
    if (name) row.garden = valueOf(readBy(ROW_FIELDS.gardens.name, name));
    if (name && isDoubted) row.story.push(lead + text);
  } else if (property) Object.assign(row.values, reader.values(cell, property, role));
  else if (role === 'story') row.story.push(lead + text);
  // Any other status, such as "In training", is kept as a tag.
  else if (role === 'tags' || role === 'status') {
    // Refused here, a sentence goes into the story and does not cost the row.
    if (!isOwn) tagNamesIn([...row.tags, reader.text(cell)]);
    if (reader.name(cell)) row.tags.push(reader.text(cell));
  } else if (role === 'appData') row.data = appDataIn(cell);
  else if (role === 'id') row.sourceId = valueOf(readBy(idField, text));
  else {
    const day = role === 'leftOn' && reader.day(cell, 'Left on');
    if (day) row.departure.day = day;
    if (role === 'leavingNote') row.departure.note = valueOf(readBy(DEPARTURE_FIELDS.note, text));
    row.leavingTexts.push(lead + text);
  }
}

/** A tree without a name goes by what it is, or by its number. */
function nameFor({ values, number }: TreeRow, { columns }: SheetReader): string {
  const numbered = columns.find(({ reader }) => namesTreeNumber(reader.header));
  const own = numbered && values[numbered.role as keyof TreeValues];
  const kind = values.commonName ?? values.species;
  const name = kind ? [kind, own].filter(Boolean).join(' ') : own ? `Tree ${own}` : `Row ${number}`;
  return [...name].slice(0, LIMITS.treeName).join('').trim();
}

function readRow(sheetRow: SheetRow, sheet: SheetReader): TreeRow {
  const { number, mergedUp } = sheetRow;
  if (mergedUp?.some((at) => sheet.choices.roles[at] === 'name')) {
    throw new NotPossible('Its name is merged with the row above. Give each tree one row');
  }
  const row: TreeRow = { number, values: {}, tags: [], story: [], departure: {}, leavingTexts: [] };
  sheet.eachCell(sheetRow, row.story, (column, cell) =>
    readCell(row, column, cell, sheet.table.isOwn),
  );
  if (Object.keys(row.values).length === 0) throw new NotPossible('It names no tree');
  row.values.name ??= nameFor(row, sheet);
  return row;
}

function tagNamesIn(cells: readonly string[]): string[] {
  const names = cells.flatMap((cell) => cell.split(/[,;|\n、，；]|\s(?=#)/));
  const filled = names.map((name) => name.trim().replace(/^#/, '')).filter(Boolean);
  if (filled.length > LIMITS.treeTags) throw new NotPossible('It has too many tags');
  return filled.map((name) => {
    const reading = readBy(ROW_FIELDS.tags.name, name);
    if ('value' in reading) return reading.value;
    throw new NotPossible(`A tag can be at most ${LIMITS.tagName} characters`);
  });
}

/** Our own sheet's data gives the ids behind its names, for as long as the keeper left the names alone. */
function treeFrom(row: TreeRow, id: string, { named, moment }: SheetReader): Create<'bonsai'> {
  const { fields = {}, linked = {} } = row.data ?? {};
  const { reason, day = moment.today, note = '' } = row.departure;
  const texts = reason ? row.story : [...row.story, ...row.leavingTexts];
  const story = texts.join('\n\n');
  valueOf(readBy(ROW_FIELDS.bonsai.story, story));
  const heldTags = v.is(v.array(v.string()), fields.tagIds) ? fields.tagIds : [];
  const heldNames = heldTags.flatMap(
    (tag) => linked.tags?.find((each) => each.id === tag)?.name ?? [],
  );
  const tagNames = tagsCell(heldNames) === row.tags.join() ? undefined : tagNamesIn(row.tags);

  named.adopt(linked);
  const here = (held: string): string => named.idByOrigin(held) ?? held;
  const linkTo = (table: 'garden' | 'substrate', name?: string | null): string | null => {
    const held = linked[`${table}s`]?.find((each) => each.id === fields[`${table}Id`]);
    return name ? (held?.name === name ? here(held.id) : named[table](name)) : null;
  };
  const values = {
    ...row.values,
    gardenId: linkTo('garden', row.garden),
    substrateId: linkTo('substrate', row.values.substrateId),
  };
  const tagIds =
    tagNames?.map((name) => named.tag(name)) ??
    heldTags.flatMap((tag) => named.idByOrigin(tag) ?? []);
  const departure = reason ? { reason, day, note } : null;
  const fromCells = { id, story, departure, tagIds: [...new Set(tagIds)] };
  const [added] = addTree(values, moment);
  if (!row.data) return { ...added, row: { ...added.row, ...fromCells } };
  const whole = { ...added.row, ...withIdsReplaced(fields, here), ...treeFields(values).builtIn };
  return create('bonsai', valueOf(checkedRow('bonsai', { ...whole, ...fromCells })));
}

type Described = Pick<TreeValues, 'name' | 'species'>;

const nameOf = ({ name = '' }: Described): string => nameKey(name);
const withSpecies = (tree: Described): string => `${nameOf(tree)}/${nameKey(tree.species ?? '')}`;

/** A tree that is here already is left as it is. */
export async function planTrees(sheet: SheetReader): Promise<PlannedRows> {
  assignNewProperties(sheet);
  const repeat = repeatCounter();
  const rows = await sheet.each(sheet.rowsWithOwnIds(), [0, 0.5], (sheetRow) => {
    const row = readRow(sheetRow, sheet);
    if (row.sourceId) return { ...row, origin: originOf(row.sourceId) };
    // Own properties are left out, since their ids differ from one import to the next.
    const builtIn = Object.entries(treeFields(row.values).builtIn).sort();
    const content = JSON.stringify([builtIn, row.garden]);
    return { ...row, origin: originFrom(content, repeat(content)) };
  });
  // A sheet that was edited since its import still means the same trees, which their names tell.
  const byName = (key: (tree: Described) => string | false) => (row: TreeRow) =>
    !row.sourceId && key(row.values);
  const ifNoSpecies = (tree: Described): string | false => !tree.species && nameOf(tree);
  const fresh = withoutStored<(typeof rows)[number], Tree>(
    rows,
    [...sheet.collection.trees.values()],
    [
      [({ origin }) => origin, ({ id }) => originOf(id)],
      [byName(withSpecies), withSpecies],
      [byName(nameOf), ifNoSpecies],
      [byName(ifNoSpecies), nameOf],
    ],
  );
  const prefix = idPrefixOf(sheet.moment.now);
  const trees = await sheet.each(fresh, [0.5, 1], (row) =>
    treeFrom(row, prefix + row.origin, sheet),
  );
  const newRows = new Set(fresh.map(({ number }) => number));
  const namesHere = rows
    .filter(({ number }) => !newRows.has(number))
    .map(({ values }) => values.name ?? '');
  return { steps: trees.map((tree) => [tree]), newRows, alreadyHere: namesHere.length, namesHere };
}

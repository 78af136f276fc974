import { lengthUnitIn } from '../forms/typed-length';
import { headerKey, headerKeysOf, isUnit, splitUnit } from './header-words';
import { builtInHeaders } from './roles';
import { filled, isFigure, textOf, type SheetRow } from './sheet';

const KNOWN_HEADERS = new Set([
  ...(['trees', 'log'] as const).flatMap((kind) => builtInHeaders(kind, () => true)),
  ...headerKeysOf('treeNumber'),
]);

const LENGTH_HEADERS = new Set(
  builtInHeaders('trees', ({ property }) => property?.kind === 'length'),
);

const namesLength = (text: string): boolean => LENGTH_HEADERS.has(headerKey(text));

export const isKnownHeader = (text: string): boolean =>
  text.length < 100 && KNOWN_HEADERS.has(headerKey(text));

function isUnitsRow(row: SheetRow | undefined, next: SheetRow | undefined): boolean {
  if (!row || !filled(row).every((text) => text.length <= 8 && !/\p{Nd}/u.test(text))) return false;
  return row.cells.some(
    (cell, at) => isUnit(textOf(cell)) && !/^\p{L}/u.test(textOf(next?.cells[at])),
  );
}

function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}

export const unnamedColumn = (index: number): string => `Column ${columnLetters(index)}`;

/** An initial, a measure such as "2 feet", and the end of "Potted in" name no column's unit. */
const PROSE = /(?<!\p{L})[MМ](?!\p{L})|\d ?\p{L}+|(?<=\p{L}) in$/gu;

const ONE_WORD = /^[([]?([\p{L}\p{Sc}%"']+)\.?[)\]]?$/u;

/** The name that a column's own heading makes together with its group's, if it needs both. */
function joinedName(group: string, own: string): string | undefined {
  const [, word = ''] = ONE_WORD.exec(own) ?? [];
  if (isUnit(word)) return `${group} (${word})`;
  const saysMore = (name: string): boolean =>
    isKnownHeader(name) && headerKey(name) !== headerKey(own);
  // "Height" over "Tree" is the tree's height, but "Details" over "Tree" is the tree.
  const keepsOwn = (name: string): boolean =>
    headerKey(name) !== headerKey(group) || namesLength(group) || !isKnownHeader(own);
  const measured = group.replace(/ (?:size|dimensions)\b/i, '');
  return [`${measured} ${own}`, `${own} ${group}`].find((name) => saysMore(name) && keepsOwn(name));
}

/** The names that two rows give, if they are one header, as with "Pot" over "Length" and "Height". */
function namesOfTwo(
  upper: SheetRow | undefined,
  lower: SheetRow | undefined,
): string[] | undefined {
  if (!upper || !lower || filled(lower).some(isFigure)) return undefined;
  let [group, unit] = ['', ''];
  const isMerged = (at: number): boolean => upper.mergedLeft?.includes(at) ?? false;
  const width = Math.max(upper.cells.length, lower.cells.length);
  const columns = Array.from({ length: width }, (_, at) => {
    const [above, below] = [textOf(upper.cells[at]), textOf(lower.cells[at])];
    // Only a workbook's merged cells tell where a group ends. Others may run on to the next.
    if (above || (isMerged(at - 1) && !isMerged(at))) {
      group = below && above;
      // What stands in the first column may be a title, whose words are no unit.
      unit = (at > 0 && lengthUnitIn(group.replace(PROSE, ''))) || '';
    }
    if (!group || !below) {
      return { name: below || above, above, needsUpper: !below && isKnownHeader(above) };
    }
    const isMeasured = namesLength(below) || ((!!above || isMerged(at)) && !isKnownHeader(below));
    const lacksUnit = unit && isMeasured && !lengthUnitIn(below) && !splitUnit(below).unit;
    const name = joinedName(group, below) ?? (lacksUnit ? `${below} (${unit})` : below);
    return {
      name,
      above,
      isInGroup: true,
      isKnown: isKnownHeader(name),
      needsUpper: name !== below,
    };
  });
  // A first tree has a name and no two headers side by side, and a title adds nothing to any name.
  const isNameless = !textOf(lower.cells[0]);
  const hasGroup = columns.some(
    ({ above, isInGroup, isKnown }, at) =>
      !above && isInGroup && columns[at - 1]?.isKnown && (isKnown || isNameless),
  );
  const isOneHeader = hasGroup && columns.some(({ needsUpper }) => needsUpper);
  return isOneHeader ? columns.map(({ name }) => name) : undefined;
}

export interface HeaderLines {
  names: string[];
  /** The index of its first row, and of the first row after it. */
  start: number;
  end: number;
}

/** The header that the row at this index belongs to. It may have a second row, and one of units. */
export function headerLines(rows: readonly SheetRow[], index: number): HeaderLines {
  const withAbove = namesOfTwo(rows[index - 1], rows[index]);
  const withBelow = withAbove ? undefined : namesOfTwo(rows[index], rows[index + 1]);
  const next = index + (withBelow ? 2 : 1);
  const units = isUnitsRow(rows[next], rows[next + 1]) ? rows[next] : undefined;
  const names = (withAbove ?? withBelow ?? rows[index]?.cells ?? []).map((cell, at) => {
    const name = textOf(cell).replace(/\s+/g, ' ') || unnamedColumn(at);
    const unit = textOf(units?.cells[at]).replace(/[()[\]]/g, '');
    return unit ? `${name} (${unit})` : name;
  });
  return { names, start: withAbove ? index - 1 : index, end: units ? next + 1 : next };
}

import { lengthUnitIn } from '../forms/typed-length';
import { headerKey, headerKeysOf } from './header-words';
import { rolesFor } from './roles';
import { filled, isFigure, textOf, type SheetRow } from './sheet';

const KNOWN_HEADERS = new Set([
  ...(['trees', 'log'] as const).flatMap((kind) =>
    rolesFor(kind, { properties: new Map() }).flatMap(({ headers }) => headers),
  ),
  ...headerKeysOf('treeNumber'),
]);

export const isKnownHeader = (text: string): boolean =>
  text.length < 100 && KNOWN_HEADERS.has(headerKey(text));

export const isUnit = (text: string): boolean =>
  !!lengthUnitIn(text) || /^[([]?(?:[\p{Sc}%]|k?g)[)\]]?$/u.test(text);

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

/** The names that two rows give, if they are one header, as with "Pot" over "Length" and "Height". */
function namesOfTwo(
  upper: SheetRow | undefined,
  lower: SheetRow | undefined,
): string[] | undefined {
  if (!upper || !lower || filled(lower).some(isFigure)) return undefined;
  let [group, unit] = ['', ''];
  const width = Math.max(upper.cells.length, lower.cells.length);
  const columns = Array.from({ length: width }, (_, at) => {
    const [above, below] = [textOf(upper.cells[at]), textOf(lower.cells[at])];
    // What stands in the first column may be a title, whose words are no unit.
    if (above) [group, unit] = [below && above, (at > 0 && below && lengthUnitIn(above)) || ''];
    const joined = `${group} ${below}`;
    const isJoined =
      isKnownHeader(joined) && ![group, below].map(headerKey).includes(headerKey(joined));
    const lacksUnit = !!unit && !!below && !lengthUnitIn(below);
    const name = isJoined ? joined : lacksUnit ? `${below} (${unit})` : below || above;
    const isInGroup = !!group && !!below && isKnownHeader(name);
    const needsUpper = isJoined || lacksUnit || (!below && isKnownHeader(above));
    return { name, above, isInGroup, needsUpper };
  });
  // A first tree has no two headers side by side, and a title adds nothing to any name.
  const hasGroup = columns.some(
    ({ above, isInGroup }, at) => !above && isInGroup && columns[at - 1]?.isInGroup,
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

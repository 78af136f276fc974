import { NotPossible } from '@bonsai/domain';
import { IMPORT_LIMITS, TOP_ROWS } from '@bonsai/domain/importing';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';

export const TOO_LARGE = 'This file holds more than 100 MB. Split it, and import each part.';
export const TOO_LONG = 'This sheet has more than 500,000 rows. Split it, and import each part.';

/** Leaves room for a title and a header. */
export const MOST_ROWS = IMPORT_LIMITS.rows + TOP_ROWS;

const SHORTEST_ROW = '<row><c><v>1</v></c></row>';
const END_OF_VALUE_OR_ROW = /<\/(?:\w+:)?(v|is|row)>/g;
/** Unpacks to 16 MB at the most. */
const PACKED_BYTES_AT_ONCE = 16_384;

function declaredSize(workbook: Uint8Array): number {
  let total = 0;
  unzipSync(workbook, {
    filter: ({ size, originalSize }) => {
      const declaresNoSize = originalSize === 0 && size > 16;
      total += declaresNoSize ? Infinity : originalSize;
      return false;
    },
  });
  return total;
}

/** Counts the rows that hold a value, as a sheet's XML goes by. Formatting alone also makes rows. */
function rowCounter(): (xml: Uint8Array) => number {
  const decoder = new TextDecoder();
  let [rows, isFilled, lastTag] = [0, false, ''];
  return (xml) => {
    const text = lastTag + decoder.decode(xml);
    for (const [, name] of text.matchAll(END_OF_VALUE_OR_ROW)) {
      if (name === 'row' && isFilled) rows++;
      isFilled = name !== 'row';
    }
    // It may be cut in two, and seeing a whole tag again changes nothing.
    lastTag = /<[^<]*$/.exec(text.slice(-20))?.[0] ?? '';
    return rows;
  };
}

/**
 * Refuses a workbook that is past a limit before any cell is built, which is what takes the time and
 * the memory. The reader holds the archive to the sizes that it declares.
 */
export function refuseHugeWorkbook(workbook: Uint8Array): void {
  const size = declaredSize(workbook);
  if (size > IMPORT_LIMITS.bytes) throw new NotPossible(TOO_LARGE);
  if (size < MOST_ROWS * SHORTEST_ROW.length) return;

  let [unpacked, longest] = [0, 0];
  const archive = new Unzip((file) => {
    if (!file.name.includes('worksheets/')) return;
    const countRows = rowCounter();
    file.ondata = (error, xml) => {
      if (error) throw error;
      unpacked += xml.length;
      longest = Math.max(longest, countRows(xml));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < workbook.length; at += PACKED_BYTES_AT_ONCE) {
    archive.push(workbook.subarray(at, at + PACKED_BYTES_AT_ONCE));
    if (unpacked > IMPORT_LIMITS.bytes) throw new NotPossible(TOO_LARGE);
    if (longest > MOST_ROWS) throw new NotPossible(TOO_LONG);
  }
}

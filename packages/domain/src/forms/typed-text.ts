const DIGIT = /\p{Nd}/u;

/** Between Persian digits a slash comes before decimals, so their "1/5" is 1.5 and not a fifth. */
const PERSIAN_DECIMAL_MARK = /([\u06f0-\u06f9])\/(?=[\u06f0-\u06f9])/g;

// Unicode lays out each script's digits in runs from zero to nine.
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/**
 * One spelling for what keyboards and scripts write in several ways: case, width, digits, quotes,
 * dashes, spaces and invisible marks. Accents stay.
 */
export function plainText(typed: string): string {
  // The space keeps "12½" from becoming "121/2", and "12²" from becoming "122".
  return typed
    .replace(/(\p{Nd})(\p{No})/gu, '$1 $2')
    .replace(PERSIAN_DECIMAL_MARK, '$1٫')
    .replace(/[‘’‚‛ʻʼ´`′׳]/g, "'")
    .replace(/[“”„‟″״]/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?![0-9])\p{Nd}/gu, digitValue)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\p{Cf}\ufe00-\ufe0f]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Two names with the same key are one name: "Dad’s  bench" is "DAD'S BENCH", but "1.1" is not "11". */
export function nameKey(name: string): string {
  // The capitals of "ß", "ı" and "ς" come back as "ss", "i" and "σ", and "İ" as "i" with a second dot.
  return plainText(name)
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i');
}

const DOUBT = /^(?:[~≈約约]|(?:ca?|circa|approx|about|est)\.?(?= ?\d))|\(\?+\)|\?/g;
const NOT_KNOWN = /^(?:-*|n\/a|unknown)$/;

/** The number or day in a spreadsheet's cell: "~45" and "45?" give "45", and "?" or "-" gives "". */
export function withoutDoubt(cell: string): string {
  const text = plainText(cell).replace(DOUBT, '').trim();
  return NOT_KNOWN.test(text) ? '' : text;
}

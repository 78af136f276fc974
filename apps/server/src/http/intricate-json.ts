import { randomInt } from 'node:crypto';
import { LIMITS, Refusal } from '@bonsai/domain';

// A real write has at most about 40 values, of which 12 are objects or lists, nested 6 deep.
const MAX_VALUES = LIMITS.batchWrites * 50;
const MAX_CONTAINERS = LIMITS.batchWrites * 12;
const MAX_DEPTH = 32;

// V8 builds a hidden class for each new run of keys. Two million take a minute and 340 MB.
const MAX_KEY_RUNS = 50_000;
const HASH_SEED = randomInt(2 ** 30);

const [QUOTE, BACKSLASH, COMMA, COLON] = Buffer.from('"\\,:');
const [BRACKET, BRACE, BRACKET_END, BRACE_END] = Buffer.from('[{]}');

function hashed(start: number, json: Buffer, from: number, to: number): number {
  let hash = start;
  for (let index = from; index < to; index++) {
    hash = Math.imul(hash ^ (hash >>> 15) ^ (json[index] as number), 0x01000193);
  }
  return hash;
}

function endOfText(json: Buffer, start: number): number {
  const { length } = json;
  let index = start + 1;
  while (index < length && json[index] !== QUOTE) index += json[index] === BACKSLASH ? 2 : 1;
  return index;
}

function tooManyValues(): Refusal {
  const writes = LIMITS.batchWrites.toLocaleString('en');
  const message = `This holds more values or field names than a batch of ${writes} writes can`;
  return new Refusal(400, 'writes', message);
}

/** Parsed, 32 MiB of `{},` or `[` takes twenty times that, and `JSON.parse` has no limits to set. */
export function refuseIntricate(json: Buffer): void {
  /** For each open container, a hash of its keys so far. */
  const open: number[] = [];
  const keyRuns = new Set<number>();
  let [commas, containers, textStart] = [0, 0, 0];
  // A key takes at least the four bytes of `"":0`, so a short body cannot have too many.
  const countsKeys = json.length > 4 * MAX_KEY_RUNS;
  for (let index = 0; index < json.length; index++) {
    const byte = json[index];
    if (byte === QUOTE) {
      textStart = index;
      index = endOfText(json, index);
    } else if (byte === COMMA) commas++;
    else if (byte === BRACKET_END || byte === BRACE_END) open.pop();
    else if (byte === COLON && countsKeys) {
      const run = hashed(open.pop() ?? HASH_SEED, json, textStart, index);
      open.push(run);
      textStart = index;
      if (keyRuns.add(run).size > MAX_KEY_RUNS) throw tooManyValues();
    } else if (byte === BRACKET || byte === BRACE) {
      containers++;
      if (open.push(HASH_SEED) <= MAX_DEPTH) continue;
      throw new Refusal(400, null, `JSON can be nested at most ${MAX_DEPTH} deep`);
    }
  }
  if (containers > MAX_CONTAINERS || commas + containers > MAX_VALUES) throw tooManyValues();
}

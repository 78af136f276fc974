import { Refusal } from '@bonsai/domain';
import * as v from 'valibot';

const count = v.pipe(v.string(), v.regex(/^\d{1,16}$/), v.transform(Number), v.safeInteger());
const cursor = v.pipe(count, v.maxValue(Number.MAX_SAFE_INTEGER / 1000));
const listName = v.pipe(v.string(), v.regex(/^\w{1,40}$/));
const parts = v.strictTuple([v.pipe(v.string(), v.uuid()), cursor, listName, count]);

/** Where the next page starts: in which list, and after which stamp. */
export interface Position {
  epoch: string;
  cursor: number;
  /** A name, because a device may keep a token while a new release adds lists. */
  list: string;
  after: number;
}

export function writeToken({ epoch, cursor, list, after }: Position): string {
  return [epoch, cursor, list, after].join('_');
}

export function readToken(token: string): Position {
  const result = v.safeParse(parts, token.split('_'));
  if (!result.success) {
    throw new Refusal(400, 'page', 'The page must be the `next` of an earlier answer');
  }
  const [epoch, cursor, list, after] = result.output;
  return { epoch, cursor, list, after };
}

import { fieldValue, LIMITS, MERGED_FIELDS, Refusal, type UpdateCheck } from '@bonsai/domain';

const MAX_MEMBERS_IN_A_BATCH = 5_000_000;
const LISTS_AND_MAPS = Object.keys(MERGED_FIELDS).filter((name) => MERGED_FIELDS[name] !== 'lines');

function refuseOver(count: number, limit: number, what: string): void {
  if (count <= limit) return;
  const message = `${what} can hold at most ${limit.toLocaleString('en')} members`;
  throw new Refusal(413, 'writes', message);
}

/**
 * A short write can add to a long list or map, and costs by its whole length. This gives one batch's
 * check, which refuses it as soon as one of them, or the sum of them, is too long.
 */
export function limitMembers(): UpdateCheck {
  let rewritten = 0;
  return (stored, updated) => {
    for (const name of LISTS_AND_MAPS) {
      const value = fieldValue(updated, name) as object | undefined;
      if (!value || value === fieldValue(stored, name)) continue;
      const { length } = Array.isArray(value) ? value : Object.keys(value);
      refuseOver(length, LIMITS.mergedMembers, `With all its edits, ${name}`);
      rewritten += length;
    }
    refuseOver(rewritten, MAX_MEMBERS_IN_A_BATCH, 'The lists and maps that one batch changes');
  };
}

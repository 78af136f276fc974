import { cursorField, idField, instantOf, LIMITS, listField } from '@bonsai/domain';
import * as v from 'valibot';

const once = v.string('This must be given once');
const cursor = v.pipe(cursorField, v.transform(instantOf));
const flag = v.pipe(
  v.picklist(['true', 'false'], 'This must be true or false'),
  v.transform((text) => text === 'true'),
);

const TOO_MANY_BATCHES = `One sync can ask about at most ${LIMITS.batchesAsked} batches`;

export const syncQuery = v.object({
  since: v.optional(cursor),
  page: v.optional(once),
  seen: v.optional(cursor),
  batches: v.optional(
    v.pipe(
      once,
      v.transform((text): unknown => text.split(',')),
      listField(idField, LIMITS.batchesAsked, TOO_MANY_BATCHES),
    ),
  ),
  edits: v.optional(flag),
  short: v.optional(flag),
});

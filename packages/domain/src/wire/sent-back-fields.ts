import * as v from 'valibot';
import { REFERENCES } from '../execute/references';
import { MAX_EDIT_TIMES, type EditTimes } from '../model/edit-times';
import { idField, listField, orEmpty, textField, type Field } from '../model/fields';
import { LIMITS } from '../model/limits';
import { ROW_FIELDS, type Table } from '../model/rows';

const NOT_TIMES = `These must be at most ${MAX_EDIT_TIMES} times in milliseconds, as a sync gave them`;
const LAST_TIME = Date.UTC(9999, 0);
const MERGED_IDS = 1000;

export const editTimesField: Field<EditTimes> = v.pipe(
  v.record(
    v.pipe(v.string(), v.maxLength(LIMITS.shortText, NOT_TIMES)),
    v.pipe(
      v.number(NOT_TIMES),
      v.check((time) => Number.isInteger(time) && time >= 0 && time < LAST_TIME, NOT_TIMES),
    ),
    NOT_TIMES,
  ),
  v.maxEntries(MAX_EDIT_TIMES, NOT_TIMES),
);

const mergedIds = v.nullish(
  listField(idField, MERGED_IDS, `A merged list holds at most ${MERGED_IDS} ids`),
  () => [],
);

/** A row goes back whole, though a merge may have taken its story or a list past one edit's limit. */
export function sentBackFields(table: Table): v.ObjectEntries {
  const fields: v.ObjectEntries = { ...ROW_FIELDS[table] };
  if ('story' in fields) fields.story = orEmpty(textField('Story', LIMITS.mergedStory));
  for (const reference of REFERENCES) {
    if (reference.table === table && reference.onDelete === 'unlist') {
      fields[reference.field] = mergedIds;
    }
  }
  return fields;
}

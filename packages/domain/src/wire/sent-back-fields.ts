import * as v from 'valibot';
import { MAX_EDIT_TIMES, type EditTimes } from '../model/edit-times';
import { idField, optionalList, orEmpty, textField, type Field } from '../model/fields';
import { LIMITS } from '../model/limits';
import { choiceNameField, ROW_FIELDS, type Table } from '../model/rows';

const NOT_TIMES = `These must be at most ${MAX_EDIT_TIMES} times in milliseconds, as a sync gave them`;
const LAST_TIME = Date.UTC(9999, 0);
export const TOO_MANY_MEMBERS = `A merged list or map holds at most ${LIMITS.mergedMembers.toLocaleString('en')} members`;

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

const mergedList = (member: Field<string>): Field<string[]> =>
  optionalList(member, LIMITS.mergedMembers, TOO_MANY_MEMBERS);

/** A row goes back whole, though a merge may have taken its story or a list past one edit's limit. */
const AFTER_MERGES: v.ObjectEntries = {
  story: orEmpty(textField('Story', LIMITS.mergedStory)),
  photoIds: mergedList(idField),
  tagIds: mergedList(idField),
  choices: mergedList(choiceNameField),
};

export function sentBackFields(table: Table): v.ObjectEntries {
  const fields = Object.entries<v.GenericSchema>(ROW_FIELDS[table]);
  return Object.fromEntries(fields.map(([name, field]) => [name, AFTER_MERGES[name] ?? field]));
}

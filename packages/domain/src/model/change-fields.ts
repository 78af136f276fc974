import * as v from 'valibot';
import { dayField, idField, objectMessage, textField, timeField } from './fields';
import { LIMITS } from './limits';

const changeFields = {
  field: textField('Field'),
  from: textField('Old value', LIMITS.notes),
  to: textField('New value', LIMITS.notes),
  /** The garden or mix that `from` or `to` names. */
  fromId: v.exactOptional(idField),
  toId: v.exactOptional(idField),
  /** When `from` was known, or null if the entry replaced nothing. The first release left it out. */
  fromKnown: v.exactOptional(
    v.nullable(v.strictObject({ day: dayField('Day'), savedAt: timeField }, objectMessage)),
  ),
};

/** What a change entry says of one property. */
export const changeField = v.strictObject(changeFields, objectMessage);

/** One property that a repot set. With logging on, it names its change entry. */
export const pottingChangeField = v.strictObject(
  { ...changeFields, entryId: v.exactOptional(idField) },
  objectMessage,
);

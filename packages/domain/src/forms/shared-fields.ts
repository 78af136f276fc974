import * as v from 'valibot';
import type { Day } from '../model/day';
import { kindFieldsOf, type KindKey } from '../model/kind-keys';
import { ROW_FIELDS } from '../model/rows';
import type { WorkType } from '../model/work-types';
import { readPastDay, trimmedField, typedField, type FormSchema } from './typed-field';

export type NameSchema = FormSchema<{ name: string }, { name: string }>;

export const treeNameSchema: NameSchema = v.object({ name: trimmedField(ROW_FIELDS.bonsai.name) });

/** Any type passes, so that editing a row keeps a type that only a newer server knows. */
export const kindKeyField: FormSchema<string, KindKey> = v.pipe(
  v.string(),
  v.nonEmpty('Choose a type of work'),
);

/** A form's `type` holds the key of a kind, which a row keeps in two fields. */
export function withKindFields<Values extends { type: KindKey }>(
  values: Values,
): Omit<Values, 'type'> & { type: WorkType; kindId: string | null } {
  const { type, kindId } = kindFieldsOf(values.type);
  return { ...values, type: type as WorkType, kindId };
}

export const notesField = trimmedField(ROW_FIELDS.records.notes);

export function pastDayField(today: Day): FormSchema<string, Day> {
  return typedField((typed) => readPastDay(typed, 'Date', today));
}

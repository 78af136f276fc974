import * as v from 'valibot';
import type { Mix } from '../actions/substrates';
import type { Day } from '../model/day';
import { kindFieldsOf, type KindKey } from '../model/kind-keys';
import { LIMITS, RANGES } from '../model/limits';
import { COMPONENT_COUNT_MESSAGE, COMPONENT_FIELDS, ROW_FIELDS } from '../model/rows';
import type { WorkType } from '../model/work-types';
import { readPastDay, trimmedField, typedField, type FormSchema } from './typed-field';
import { readNumber, type Reading } from './typed-number';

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

export interface MixTexts {
  name: string;
  components: { type: string; parts: string }[];
}

const readParts = (typed: string): Reading<number> => readNumber(typed, 'Parts', RANGES.parts);

export const mixSchema: FormSchema<MixTexts, Mix> = v.object({
  name: trimmedField(ROW_FIELDS.substrates.name),
  components: v.pipe(
    v.array(v.object({ type: trimmedField(COMPONENT_FIELDS.type), parts: typedField(readParts) })),
    v.minLength(1, COMPONENT_COUNT_MESSAGE),
    v.maxLength(LIMITS.components, COMPONENT_COUNT_MESSAGE),
  ),
});

/** Each row's percentage to one decimal, as it is typed. A row without valid parts has none. */
export function mixPercentages(typedParts: readonly string[]): (number | null)[] {
  const parts = typedParts
    .map(readParts)
    .map((reading) => ('value' in reading ? reading.value : 0));
  const sum = parts.reduce((total, part) => total + part, 0);
  return parts.map((part) => (part > 0 ? Math.round((part * 1000) / sum) / 10 : null));
}

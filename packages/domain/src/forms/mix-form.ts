import * as v from 'valibot';
import type { Mix } from '../actions/substrates';
import { LIMITS, RANGES } from '../model/limits';
import { COMPONENT_COUNT_MESSAGE, COMPONENT_FIELDS, ROW_FIELDS } from '../model/rows';
import { trimmedField, typedField, type FormSchema } from './typed-field';
import { readNumber, type Reading } from './typed-number';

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

import * as v from 'valibot';
import type { Collection } from '../model/collection';
import type { Day } from '../model/day';
import { nameField } from '../model/fields';
import { LIMITS } from '../model/limits';
import { ROW_FIELDS } from '../model/rows';
import { DEPARTURE_FIELDS, DEPARTURE_REASONS, type Departure } from '../model/tree-places';
import { gardenNameProblem } from '../views/gardens';
import { pastDayField, type NameSchema } from './shared-fields';
import { readBy, trimmedField, typedField, type FormSchema } from './typed-field';
import type { Reading } from './typed-number';

/** `ownId` is that of the garden being renamed, which may keep its name. */
export function gardenNameSchema(gardens: Collection['gardens'], ownId?: string): NameSchema {
  const name = typedField((typed): Reading<string> => {
    const reading = readBy(ROW_FIELDS.gardens.name, typed);
    const problem = 'value' in reading && gardenNameProblem(reading.value, gardens, ownId);
    return problem ? { problem } : reading;
  });
  return v.object({ name });
}

export const tagNameSchema: NameSchema = v.object({ name: trimmedField(ROW_FIELDS.tags.name) });

/** The names of none, one or several tags, with commas between them. */
export const newTagsSchema: FormSchema<{ names: string }, { names: string[] }> = v.object({
  names: typedField((typed): Reading<string[]> => {
    const readings = typed
      .split(/[,،、，]/)
      .filter((name) => name.trim() !== '')
      .map((name) => readBy(nameField('A tag', LIMITS.tagName), name));
    const names = readings.flatMap((reading) => ('value' in reading ? reading.value : []));
    return readings.find((reading) => 'problem' in reading) ?? { value: names };
  }),
});

export function departureSchema(
  today: Day,
): FormSchema<Record<'reason' | 'date' | 'note', string>, Departure> {
  return v.pipe(
    v.object({
      reason: v.pipe(v.string(), v.picklist(DEPARTURE_REASONS, 'Choose what happened')),
      date: pastDayField(today),
      note: trimmedField(DEPARTURE_FIELDS.note),
    }),
    v.transform(({ date, ...rest }) => ({ ...rest, day: date })),
  );
}

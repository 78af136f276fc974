import * as v from 'valibot';
import type { Picture } from '../actions/photos';
import { missingDetail, type Work } from '../actions/records';
import type { Day } from '../model/day';
import type { Property } from '../model/properties';
import type { Units } from '../model/rows';
import { kindKeyField, notesField, pastDayField, withKindFields } from './forms';
import { propertyFormSchema, type PropertyTexts } from './property-form';
import type { FormSchema } from './typed-field';

export interface WorkTexts {
  type: string;
  date: string;
  notes: string;
  pictures: Picture[];
}

export type NewWorkTexts = WorkTexts & { potting: PropertyTexts };

/**
 * The record form. A record that was `opened` without its detail, as an Action makes it, can still
 * be corrected.
 */
export function workSchema(latest: Day, opened?: Work): FormSchema<WorkTexts, Work> {
  const excused = opened && missingDetail(opened)?.field;
  return v.pipe(
    v.object({
      type: kindKeyField,
      date: pastDayField(latest),
      notes: notesField,
      pictures: v.custom<Picture[]>(Array.isArray),
    }),
    v.transform((work): Work => withKindFields(work)),
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      const input = { ...dataset.value };
      const missing = missingDetail(input);
      if (!missing || missing.field === excused) return;
      const { field: key, message } = missing;
      addIssue({
        message,
        path: [{ type: 'object', origin: 'value', input, key, value: input[key] }],
      });
    }),
  );
}

/** The form of a new record. What was typed about a pot is read only for a repot. */
export function newWorkSchema(
  potting: readonly Property[],
  reader: { units: Units; today: Day },
): FormSchema<NewWorkTexts, Work> {
  return v.lazy((texts) => {
    const asked = (texts as WorkTexts).type === 'repot' ? potting : [];
    const pot = v.object({ potting: propertyFormSchema(asked, {}, reader) });
    return v.intersect([workSchema(reader.today), pot]);
  });
}

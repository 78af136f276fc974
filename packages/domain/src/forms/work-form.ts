import * as v from 'valibot';
import type { Picture } from '../actions/photos';
import { missingDetail, type Work } from '../actions/records';
import type { Day } from '../model/day';
import { textField } from '../model/fields';
import { kindFieldsOf } from '../model/kind-keys';
import type { Property } from '../model/properties';
import type { TreeRecord, Units } from '../model/rows';
import { detailKeysOf, labelsOf, WORK_TYPES, type RecordType } from '../model/work-types';
import { kindKeyField, notesField, pastDayField, withKindFields } from './shared-fields';
import { propertyFormSchema, type PropertyTexts } from './property-form';
import { trimmedField, type FormSchema } from './typed-field';

type Details = TreeRecord['details'];

export interface WorkTexts {
  /** The key of a kind. */
  type: string;
  date: string;
  notes: string;
  pictures: Picture[];
  /** Has the details of every type, so that what was typed outlasts a change of type. */
  details: Details;
  potting: PropertyTexts;
}

/** The texts that the form's details open with. */
export function detailFormTexts(details: Details = {}): Details {
  return Object.fromEntries(
    WORK_TYPES.flatMap(detailKeysOf).map((key) => [key, details[key] ?? '']),
  );
}

/** Reads the details that fit the type. Those that only a newer release knows stay while the type does. */
function detailsSchema(type: RecordType, opened?: Work): FormSchema<Details, Details> {
  const fields = (labelsOf(type).details ?? []).map(
    ({ key, label }) => [key, trimmedField(textField(label))] as const,
  );
  return v.pipe(
    v.object(Object.fromEntries(fields)),
    v.transform((typed) => {
      const all = { ...(opened?.type === type && opened.details), ...typed };
      return Object.fromEntries(Object.entries(all).filter(([, text]) => text !== ''));
    }),
  );
}

export type Remarks = Required<Pick<Work, 'details' | 'notes'>>;

/** The details and notes alone, for a form that asks about the rest of the work in its own way. */
export function remarksSchema(type: RecordType): FormSchema<Remarks, Remarks> {
  return v.object({ details: detailsSchema(type), notes: notesField });
}

/** The properties that the form asks about for a repot, and the texts that they opened with. */
export interface PottingForm {
  properties: readonly Property[];
  opened: PropertyTexts;
  units: Units;
}

/**
 * The record form. A record that was `opened` without its note or photo, as an Action makes it, can
 * still be corrected. What was typed about a pot is read only for a repot, and gives what changed.
 */
export function workSchema(
  latest: Day,
  opened?: Work,
  potting?: PottingForm,
): FormSchema<WorkTexts, Work> {
  const excused = opened && missingDetail(opened)?.field;
  return v.lazy((texts) => {
    const { type } = kindFieldsOf((texts as WorkTexts).type);
    const asked = type === 'repot' ? (potting?.properties ?? []) : [];
    const reader = { units: potting?.units ?? 'cm', today: latest };
    return v.pipe(
      v.object({
        type: kindKeyField,
        date: pastDayField(latest),
        notes: notesField,
        pictures: v.custom<Picture[]>(Array.isArray),
        details: detailsSchema(type, opened),
        potting: propertyFormSchema(asked, potting?.opened ?? {}, reader),
      }),
      v.rawCheck(({ dataset, addIssue }) => {
        if (!dataset.typed) return;
        const input = dataset.value;
        const missing = missingDetail(withKindFields(input));
        if (!missing || missing.field === excused) return;
        const { field: key, message } = missing;
        addIssue({
          message,
          path: [{ type: 'object', origin: 'value', input, key, value: input[key] }],
        });
      }),
      v.transform((work): Work => withKindFields(work)),
    );
  });
}

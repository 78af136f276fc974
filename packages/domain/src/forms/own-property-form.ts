import * as v from 'valibot';
import type { OwnPropertyPlan } from '../actions/own-properties';
import type { Collection } from '../model/collection';
import { propertiesOf } from '../model/own-properties';
import { ROW_FIELDS } from '../model/rows';
import { checkedBy, readBy, trimmedField, typedField, type FormSchema } from './typed-field';
import type { Reading } from './typed-number';
import { nameKey } from './typed-text';

export interface OwnPropertyTexts {
  name: string;
  kind: OwnPropertyPlan['kind'];
  unit: string;
  /** One on each line. */
  choices: string;
}

const FIELDS = ROW_FIELDS.properties;

function readChoices(typed: string): Reading<string[]> {
  const lines = typed.split('\n').filter((line) => line.trim() !== '');
  const distinct = lines.filter(
    (line, index) => lines.findIndex((other) => nameKey(other) === nameKey(line)) === index,
  );
  return checkedBy(FIELDS.choices, distinct);
}

/** `editedId` is the property that the form opened with, which may keep its own name. */
export function ownPropertySchema(
  collection: Pick<Collection, 'properties'>,
  editedId?: string,
): FormSchema<OwnPropertyTexts, OwnPropertyPlan> {
  const readName = (typed: string): Reading<string> => {
    const taken = propertiesOf(collection).find(
      ({ key, label }) => key !== editedId && nameKey(label) === nameKey(typed),
    );
    if (taken) return { problem: `There is already a property called “${taken.label}”` };
    return readBy(FIELDS.name, typed);
  };
  return v.pipe(
    v.object({
      name: typedField(readName),
      kind: v.picklist(['text', 'number', 'choice']),
      unit: trimmedField(FIELDS.unit),
      choices: typedField(readChoices),
    }),
    v.forward(
      v.check(
        ({ kind, choices }) => kind !== 'choice' || choices.length > 0,
        'Add at least one choice',
      ),
      ['choices'],
    ),
    v.transform(({ name, kind, unit, choices }) => ({
      name,
      kind,
      unit: kind === 'number' ? unit : '',
      choices: kind === 'choice' ? choices : [],
    })),
  );
}

import * as v from 'valibot';
import type { KindPlan } from '../actions/kinds';
import { nameField } from '../model/fields';
import type { KindKey } from '../model/kind-keys';
import { LIMITS } from '../model/limits';
import { allKinds, type Kinds } from '../model/work-kinds';
import type { WorkType } from '../model/work-types';
import { trimmedField, type FormSchema } from './typed-field';
import { nameKey } from './typed-text';

/** The kind that has this name, hidden or not. */
export function kindNamed(name: string, kinds: Kinds): KindKey | undefined {
  return allKinds(kinds).find((kind) => nameKey(kind.name) === nameKey(name))?.key;
}

/** `editing` is the kind that the form was opened on, which may keep its name. */
export function kindSchema(
  kinds: Kinds,
  editing?: KindKey,
): FormSchema<Record<keyof KindPlan, string>, KindPlan> {
  return v.object({
    name: v.pipe(
      trimmedField(nameField('Name', LIMITS.kindName)),
      v.check(
        (name) => (kindNamed(name, kinds) ?? editing) === editing,
        'You already have a kind of work with this name',
      ),
    ),
    icon: v.string(),
    type: v.pipe(
      v.string(),
      v.custom<WorkType>((type) => type !== '', 'Choose what it counts as'),
    ),
  });
}

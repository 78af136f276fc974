import {
  notesField,
  pastDayField,
  workTypeField,
  type Day,
  type FormSchema,
  type Picture,
  type Work,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { FormScroll } from '@/components/form/FormScroll';
import { TextField } from '@/components/form/TextField';
import { PastDayField } from '../fields/PastDayField';
import { TreeChips } from '../tree-names/TreeChips';
import { TypeField } from '../kinds/TypeGrid';
import { PicturesField } from '../photos/PicturesField';

export interface WorkTexts {
  type: string;
  date: string;
  notes: string;
  pictures: Picture[];
}

export function workSchema(latest: Day): FormSchema<WorkTexts, Required<Work>> {
  return v.object({
    type: workTypeField,
    date: pastDayField(latest),
    notes: notesField,
    pictures: v.custom<Picture[]>(Array.isArray),
  });
}

/** The Record form: the same for one tree or many, and for a new record or a correction. */
export function WorkFields({
  treeIds,
  children,
}: {
  treeIds: readonly string[];
  children?: ReactNode;
}): ReactNode {
  return (
    <FormScroll>
      <TreeChips treeIds={treeIds} />
      <TypeField />
      <PastDayField />
      {children}
      <TextField name="notes" label="Notes" multiline placeholder="Thinned the apex" />
      <PicturesField />
    </FormScroll>
  );
}

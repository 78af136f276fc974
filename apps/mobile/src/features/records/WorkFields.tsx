import type { ReactNode } from 'react';
import { FormScroll } from '@/components/form/FormScroll';
import { TextField } from '@/components/form/TextField';
import { PastDayField } from '../fields/PastDayField';
import { TreeChips } from '../tree-names/TreeChips';
import { TypeField } from '../kinds/TypeGrid';
import { PicturesField } from '../photos/PicturesField';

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

import { kindByKey, type Day, type PottingForm } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScroll } from '@/components/form/FormScroll';
import { TextField } from '@/components/form/TextField';
import { Meta } from '@/components/Text';
import { useKinds } from '@/stores/collection';
import { PastDayField } from '../fields/PastDayField';
import { TypeField } from '../kinds/TypeField';
import { PicturesField } from '../photos/PicturesField';
import { PropertyFields } from '../properties/PropertyFields';
import { TreeNames } from '../tree-names/TreeNames';
import { DetailFields } from './DetailFields';
import { PottingPreview } from './PottingPreview';

interface Props {
  treeIds: readonly string[];
  potting: PottingForm;
  /** For a keeper who came to add a note or photo, which then need no scrolling. */
  notesFirst?: boolean;
  /** The day of a record that is being corrected. */
  recordedOn?: Day;
}

/** The Record form: the same for one tree or many, and for a new record or a correction. */
export function WorkFields({ treeIds, potting, notesFirst, recordedOn }: Props): ReactNode {
  const { properties, units } = potting;
  const kinds = useKinds();
  const key = useWatch<{ type: string }, 'type'>({ name: 'type' });
  const kind = key === '' ? undefined : kindByKey(key, kinds);
  const notesAndPhotos = (
    <>
      <TextField name="notes" label="Notes" multiline placeholder={kind?.notesExample} />
      <PicturesField />
    </>
  );
  return (
    <FormScroll>
      <TreeNames treeIds={treeIds} />
      {notesFirst && notesAndPhotos}
      <TypeField />
      <PastDayField />
      {kind?.type === 'repot' && properties.length > 0 && (
        <>
          <Meta>The new pot and substrate. What you leave empty stays as it is.</Meta>
          <PropertyFields
            properties={properties}
            path="potting"
            units={units}
            unset="Keep as it is"
          />
          <PottingPreview treeIds={treeIds} potting={potting} recordedOn={recordedOn} />
        </>
      )}
      {kind && <DetailFields key={kind.type} kind={kind} treeIds={treeIds} />}
      {!notesFirst && notesAndPhotos}
    </FormScroll>
  );
}

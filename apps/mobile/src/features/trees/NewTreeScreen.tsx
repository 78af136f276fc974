import {
  addPhotos,
  addTree,
  propertyFormSchema,
  propertyTexts,
  shownProperties,
  type Create,
  type Picture,
  type Tree,
  type TreeValues,
  type Write,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { FormScreen } from '@/components/form/FormScreen';
import { FormScroll } from '@/components/form/FormScroll';
import { Meta } from '@/components/Text';
import { useToday } from '@/core/use-today';
import { currentCollection } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { returnToTree } from '../navigation/destinations';
import { PicturesField } from '../photos/PicturesField';
import { PropertyFields } from '../properties/PropertyFields';
import { commit } from '../saving/commit';

/** The name and the garden come before the photos, and the other properties after them. */
const LEADING_PROPERTIES = 2;

async function saveNew(values: TreeValues, pictures: Picture[]): Promise<Tree> {
  const { writes } = await commit(
    `Added ${values.name}`,
    (_, moment): [Create<'bonsai'>, ...Write[]] => {
      const [created] = addTree(values, moment);
      return [created, ...addPhotos(created.row, pictures, moment)];
    },
    { undoable: false },
  );
  return writes[0].row;
}

interface Props {
  /** What the form opens with. */
  values: TreeValues;
  /** The tree that was saved just before, when several are added in a row. */
  previous: Tree | undefined;
  onAnother: (saved: Tree) => void;
}

function NewTreeForm({ values: given, previous, onAnother }: Props): ReactNode {
  const today = useToday();
  const formats = useFormats();
  // Fixed when the form opens, so that nothing arriving from another device shifts under it.
  const [{ properties, units }] = useState(() => ({
    properties: shownProperties(currentCollection()),
    units: formats.units,
  }));
  const schema = v.object({
    values: propertyFormSchema(properties, {}, { units, today }),
    pictures: v.custom<Picture[]>(Array.isArray),
  });
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { values: propertyTexts(properties, given, formats), pictures: [] },
  });
  return (
    <FormScreen
      title="Add bonsai"
      form={form}
      button="Save"
      otherButton="Save and add another"
      note={previous && <Meta role="status">{`Added ${previous.name}`}</Meta>}
      save={async ({ values, pictures }, byOtherButton) => {
        const tree = await saveNew(values, pictures);
        return byOtherButton ? () => onAnother(tree) : () => returnToTree(tree.id);
      }}
    >
      <FormScroll>
        <PropertyFields
          properties={properties.slice(0, LEADING_PROPERTIES)}
          path="values"
          units={units}
          focusFirst
        />
        <PicturesField />
        <PropertyFields
          properties={properties.slice(LEADING_PROPERTIES)}
          path="values"
          units={units}
        />
      </FormScroll>
    </FormScreen>
  );
}

export function NewTreeScreen(): ReactNode {
  const { garden = '' } = useLocalSearchParams<{ garden?: string }>();
  const [{ gardens }] = useState(currentCollection);
  const [previous, setPrevious] = useState<Tree>();
  const values = previous
    ? { gardenId: previous.gardenId, species: previous.species, commonName: previous.commonName }
    : { gardenId: gardens.has(garden) ? garden : null };
  return (
    <NewTreeForm key={previous?.id} values={values} previous={previous} onAnother={setPrevious} />
  );
}

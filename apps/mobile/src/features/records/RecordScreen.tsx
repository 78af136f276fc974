import {
  newWorkSchema,
  propertyTexts,
  recordWork,
  REPOT_PROPERTIES,
  type NewWorkTexts,
  type Work,
  type WorkType,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { Meta } from '@/components/Text';
import { count } from '@/core/format';
import { useToday } from '@/core/use-today';
import { useCollection } from '@/stores/collection';
import { chosenTreesRoute } from '../navigation/chosen-trees-route';
import type { Chosen } from '../navigation/destinations';
import { useFormats } from '@/stores/formats';
import { PropertyFields } from '../properties/PropertyFields';
import { commitWork } from './record-work';
import { WorkFields } from './WorkFields';

function NewRecord({ treeIds, onSaved }: Chosen): ReactNode {
  const { type } = useLocalSearchParams<{ type?: WorkType }>();
  const today = useToday();
  const formats = useFormats();
  const visible = useCollection((view) => view.settings.visibleProperties);
  const properties = REPOT_PROPERTIES.filter(({ key }) => visible.includes(key));
  const form = useForm<NewWorkTexts, unknown, Work>({
    defaultValues: {
      type: type ?? '',
      date: today,
      notes: '',
      pictures: [],
      potting: propertyTexts(properties, {}, formats),
    },
    resolver: valibotResolver(newWorkSchema(properties, { units: formats.units, today })),
  });
  const repotting =
    useWatch({ control: form.control, name: 'type' }) === 'repot' && properties.length > 0;
  return (
    <FormScreen
      title="Add record"
      form={form}
      button={`Record on ${count(treeIds.length, 'tree')}`}
      save={async (values) => {
        await commitWork(values.type, (view, moment) => recordWork(treeIds, values, view, moment));
        onSaved?.();
      }}
    >
      <WorkFields treeIds={treeIds}>
        {repotting && <Meta>The new pot and substrate. What you leave empty stays as it is.</Meta>}
        {repotting && (
          <PropertyFields
            properties={properties}
            path="potting"
            units={formats.units}
            unset="Keep as it is"
          />
        )}
      </WorkFields>
    </FormScreen>
  );
}

export const RecordScreen = chosenTreesRoute(NewRecord);

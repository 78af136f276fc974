import {
  propertyFormSchema,
  propertyTexts,
  recordRepot,
  recordWork,
  REPOT_PROPERTIES,
  type PropertyTexts,
  type PropertyValues,
  type Work,
  type WorkType,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormScreen } from '@/components/form/FormScreen';
import { Meta } from '@/components/Text';
import { count } from '@/core/format';
import { useToday } from '@/core/use-today';
import { useCollection } from '@/stores/collection';
import { chosenTreesRoute } from '../navigation/chosen-trees-route';
import type { Chosen } from '../navigation/destinations';
import { useFormats } from '@/stores/formats';
import { entriesAfter } from '../properties/later-entries';
import { PropertyFields } from '../properties/PropertyFields';
import { commitWork } from './record-work';
import { WorkFields, workSchema, type WorkTexts } from './WorkFields';

type Values = Required<Work> & { potting: Partial<PropertyValues> };

async function record(treeIds: readonly string[], { potting, ...work }: Values): Promise<void> {
  if (work.type !== 'repot') {
    return commitWork(work.type, (view, moment) => recordWork(treeIds, work, view, moment));
  }
  const laterEntries = await entriesAfter(treeIds, work.date);
  await commitWork(work.type, (view, moment) =>
    recordRepot(treeIds, work, { values: potting, laterEntries }, view, moment),
  );
}

function NewRecord({ treeIds, onSaved }: Chosen): ReactNode {
  const { type } = useLocalSearchParams<{ type?: WorkType }>();
  const today = useToday();
  const formats = useFormats();
  const visible = useCollection((view) => view.settings.visibleProperties);
  const properties = REPOT_PROPERTIES.filter(({ key }) => visible.includes(key));
  const form = useForm<WorkTexts & { potting: PropertyTexts }, unknown, Values>({
    defaultValues: {
      type: type ?? '',
      date: today,
      notes: '',
      pictures: [],
      potting: propertyTexts(properties, {}, formats),
    },
    resolver: (texts, context, options) => {
      // What was typed about a pot is no concern of another type of work.
      const asked = texts.type === 'repot' ? properties : [];
      const potting = propertyFormSchema(asked, {}, { units: formats.units, today });
      return valibotResolver(v.intersect([workSchema(today), v.object({ potting })]))(
        texts,
        context,
        options,
      );
    },
  });
  const repotting =
    useWatch({ control: form.control, name: 'type' }) === 'repot' && properties.length > 0;
  return (
    <FormScreen
      title="Add record"
      form={form}
      button={`Record on ${count(treeIds.length, 'tree')}`}
      save={async (values) => {
        await record(treeIds, values);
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

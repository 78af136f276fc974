import {
  fieldsOf,
  pastDayField,
  propertyFormSchema,
  propertyTexts,
  shownProperties,
  treeValues,
  type Day,
  type FormSchema,
  type PropertyTexts,
  type Tree,
  type TreeValues,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormScreen } from '@/components/form/FormScreen';
import { FormScroll } from '@/components/form/FormScroll';
import { useToday } from '@/core/use-today';
import { currentCollection } from '@/stores/collection';
import { Gone } from '@/components/Gone';
import { PastDayField } from '../fields/PastDayField';
import { useFormats } from '@/stores/formats';
import { returnToTree } from '../navigation/destinations';
import { LogPreview } from '../properties/LogPreview';
import { PropertyFields } from '../properties/PropertyFields';
import { saveValues } from '../properties/save-values';

interface Texts {
  values: PropertyTexts;
  date: string;
  alwaysLog: boolean;
}

function EditPreview({
  treeId,
  schemaOn,
}: {
  treeId: string;
  schemaOn: (day: Day) => FormSchema<PropertyTexts, TreeValues>;
}): ReactNode {
  const [texts, day] = useWatch<Texts, ['values', 'date']>({ name: ['values', 'date'] });
  const read = v.safeParse(schemaOn(day), texts);
  return <LogPreview edits={read.success ? [{ treeId, values: read.output }] : []} day={day} />;
}

function TreeForm({ tree }: { tree: Tree }): ReactNode {
  const today = useToday();
  const formats = useFormats();
  // Fixed when the form opens, so that nothing arriving from another device shifts under it.
  const [{ properties, texts, units }] = useState(() => {
    const shown = shownProperties(currentCollection());
    return {
      properties: shown,
      texts: propertyTexts(shown, treeValues(tree), formats),
      units: formats.units,
    };
  });
  const [typedIn, setTypedIn] = useState<ReadonlySet<string>>(new Set());
  // On a past day, a value that was typed says something new even if it is the same as today's.
  const schemaOn = (day: Day): FormSchema<PropertyTexts, TreeValues> =>
    propertyFormSchema(properties, texts, { units, today }, day < today ? typedIn : undefined);
  const form = useForm<Texts, unknown, Omit<Texts, 'values'> & { values: TreeValues }>({
    resolver: (typed, ...rest) =>
      valibotResolver(
        v.object({
          values: schemaOn(typed.date),
          date: pastDayField(today),
          alwaysLog: v.boolean(),
        }),
      )(typed, ...rest),
    defaultValues: { values: texts, date: today, alwaysLog: false },
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          const key = properties.find((each) =>
            fieldsOf(each).some((field) => name === `values.${field}`),
          )?.key;
          if (key) setTypedIn((keys) => (keys.has(key) ? keys : new Set([...keys, key])));
        },
      }),
    [form, properties],
  );
  return (
    <FormScreen
      title="Edit bonsai"
      form={form}
      button="Save"
      note={<EditPreview treeId={tree.id} schemaOn={schemaOn} />}
      save={async ({ values, date: day, alwaysLog }) => {
        const { id } = tree;
        await saveValues(`Saved ${values.name ?? tree.name}`, [{ treeId: id, values }], {
          day,
          alwaysLog,
        });
        return () => returnToTree(id);
      }}
    >
      <FormScroll>
        <PropertyFields properties={properties} path="values" units={units} />
        <PastDayField label="Date of the change" />
      </FormScroll>
    </FormScreen>
  );
}

export function TreeEditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [{ trees }] = useState(currentCollection);
  const tree = trees.get(id);
  return tree ? <TreeForm tree={tree} /> : <Gone what="tree" />;
}

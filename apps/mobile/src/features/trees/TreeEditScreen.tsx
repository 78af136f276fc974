import {
  addTree,
  changeTrees,
  existingTrees,
  pastDayField,
  propertyFormSchema,
  propertyTexts,
  shownProperties,
  type Day,
  type PropertyValues,
  type Tree,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { FormScreen } from '@/components/form/FormScreen';
import { FormScroll } from '@/components/form/FormScroll';
import { useToday } from '@/core/use-today';
import { currentCollection, useCollection } from '@/stores/collection';
import { commit } from '../saving/commit';
import { Gone } from '@/components/Gone';
import { PastDayField } from '../fields/PastDayField';
import { useFormats } from '@/stores/formats';
import { entriesAfter } from '../properties/later-entries';
import { LogPreview } from '../properties/LogPreview';
import { PropertyFields } from '../properties/PropertyFields';

type Values = Partial<PropertyValues>;

async function saveNew(values: Values): Promise<string> {
  const label = `Added ${values.name}`;
  const { writes } = await commit(label, (_, moment) => addTree(values, moment), {
    undoable: false,
  });
  return writes[0].row.id;
}

async function saveEdit({ id, name }: Tree, values: Values, date: Day): Promise<string> {
  const entries = await entriesAfter([id], date);
  await commit(`Saved ${values.name ?? name}`, (view, moment) => {
    const edits = existingTrees([id], view).map((tree) => ({ treeId: tree.id, values }));
    return changeTrees(edits, view, moment, { date, entries });
  });
  return id;
}

function TreeForm({
  tree,
  gardenId,
}: {
  tree: Tree | undefined;
  gardenId: string | null;
}): ReactNode {
  const today = useToday();
  const formats = useFormats();
  const logging = useCollection((view) => view.settings.logPropertyChanges);
  const current = useCollection((view) => view.trees.get(tree?.id ?? ''));
  // Fixed when the form opens, so that nothing arriving from another device shifts under it.
  const [{ properties, texts, units }] = useState(() => {
    const shown = shownProperties(currentCollection().settings.visibleProperties);
    return {
      properties: shown,
      texts: propertyTexts(shown, tree ?? { gardenId }, formats),
      units: formats.units,
    };
  });
  const schema = propertyFormSchema(properties, tree ? texts : {}, { units, today });
  const form = useForm({
    resolver: valibotResolver(v.object({ values: schema, date: pastDayField(today) })),
    defaultValues: { values: texts, date: today },
  });
  return (
    <FormScreen
      title={tree ? 'Edit bonsai' : 'Add bonsai'}
      form={form}
      button="Save"
      note={logging && current && <LogPreview tree={current} schema={schema} />}
      save={async ({ values, date }) => {
        const id = await (tree ? saveEdit(tree, values, date) : saveNew(values));
        return () => router.dismissTo(`/tree/${id}`);
      }}
    >
      <FormScroll>
        <PropertyFields properties={properties} path="values" units={units} focusName={!tree} />
        {logging && tree && <PastDayField label="Date of the change" />}
      </FormScroll>
    </FormScreen>
  );
}

export function TreeEditScreen(): ReactNode {
  const { id, garden = '' } = useLocalSearchParams<{ id?: string; garden?: string }>();
  const [{ trees, gardens }] = useState(currentCollection);
  const tree = trees.get(id ?? '');
  if (id && !tree) return <Gone what="tree" />;
  return <TreeForm tree={tree} gardenId={gardens.has(garden) ? garden : null} />;
}

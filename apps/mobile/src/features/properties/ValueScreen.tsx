import {
  correctEntry,
  isDay,
  keysIn,
  loggedText,
  loggedValue,
  notesField,
  pastDayField,
  pointOf,
  presentAfter,
  propertyByKey,
  propertyFormSchema,
  propertyTexts,
  showValue,
  timelineOf,
  valuesFrom,
  type ChangeEntry,
  type FormSchema,
  type Point,
  type Property,
  type PropertyTexts,
  type Tree,
  type TreeValues,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormScreen } from '@/components/form/FormScreen';
import { FormScroll } from '@/components/form/FormScroll';
import { TextField } from '@/components/form/TextField';
import { Gone } from '@/components/Gone';
import { Reading } from '@/components/Reading';
import { Meta, Text } from '@/components/Text';
import { useToday } from '@/core/use-today';
import { useCollection, useNames } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { readHistory, useFirstRead } from '@/stores/history';
import { PastDayField } from '../fields/PastDayField';
import { treeRoute } from '../navigation/tree-route';
import { commit, onTrees } from '../saving/commit';
import { LogPreview } from './LogPreview';
import { PropertyFields } from './PropertyFields';
import { saveValues } from './save-values';

interface Props {
  tree: Tree;
  property: Property;
  /** The entry that is being corrected, on its timeline. */
  correcting?: { entry: ChangeEntry; timeline: readonly Point[] };
}

function Preview({
  tree,
  property,
  correcting,
  schema,
}: Props & { schema: FormSchema<PropertyTexts, TreeValues> }): ReactNode {
  const [today, formats, names] = [useToday(), useFormats(), useNames()];
  const [texts, day] = useWatch<{ values: PropertyTexts; date: string }, ['values', 'date']>({
    name: ['values', 'date'],
  });
  const read = v.safeParse(schema, texts);
  if (!read.success || !isDay(day)) return null;
  if (!correcting)
    return <LogPreview edits={[{ treeId: tree.id, values: read.output }]} day={day} />;

  const retyped = keysIn(read.output).length > 0 && loggedValue(property.key, read.output, names);
  const next = presentAfter(
    correcting.timeline,
    { ...pointOf(correcting.entry), ...retyped, day },
    today,
  );
  const verb = next === loggedText(property, tree, names) ? 'stays' : 'becomes';
  return <Meta>{`The present value ${verb} ${showValue(property, next, formats)}.`}</Meta>;
}

function ValueForm({ tree, property, correcting }: Props): ReactNode {
  const [today, formats, names] = [useToday(), useFormats(), useNames()];
  const isLogging = useCollection((view) => view.settings.logPropertyChanges);
  const entry = correcting?.entry;
  const [{ texts, units }] = useState(() => {
    const values = entry ? valuesFrom(property.key, pointOf(entry), names) : {};
    return { texts: propertyTexts([property], values, formats), units: formats.units };
  });
  const schema = propertyFormSchema([property], texts, { units, today });
  const form = useForm({
    resolver: valibotResolver(
      v.object({
        values: schema,
        date: pastDayField(today),
        reason: notesField,
        alwaysLog: v.boolean(),
      }),
    ),
    defaultValues: {
      values: texts,
      date: entry?.date ?? today,
      reason: entry?.notes ?? '',
      alwaysLog: false,
    },
  });
  const alwaysLog = useWatch({ control: form.control, name: 'alwaysLog' });
  return (
    <FormScreen
      title={entry ? 'Edit entry' : 'Add a value'}
      form={form}
      button="Save"
      note={
        <Preview
          tree={tree}
          property={property}
          {...(correcting && { correcting })}
          schema={schema}
        />
      }
      save={async ({ values, date: day, reason }) => {
        if (entry) {
          await commit(onTrees('Entry saved'), (view) =>
            correctEntry(entry, { day, values, reason }, view),
          );
          return;
        }
        if (keysIn(values).length === 0) throw new Error(`Fill in “${property.label}” first.`);
        await saveValues(onTrees('Value added'), [{ treeId: tree.id, values }], {
          day,
          reason,
          alwaysLog,
        });
      }}
    >
      <FormScroll>
        <Text kind="name">{tree.name}</Text>
        <PropertyFields properties={[property]} path="values" units={units} focusFirst={!entry} />
        <PastDayField />
        {(isLogging || alwaysLog || entry) && (
          <TextField name="reason" label="Reason (optional)" placeholder="From the old notebook" />
        )}
      </FormScroll>
    </FormScreen>
  );
}

function Correction({ tree, property, entryId }: Props & { entryId: string }): ReactNode {
  const names = useNames();
  const { value, problem } = useFirstRead(() =>
    readHistory({ table: 'records', treeIds: [tree.id], kind: 'propertyChange' }),
  );
  if (!value) return <Reading title="Edit entry" problem={problem} />;
  const timeline = timelineOf(tree, property.key, value.rows, names);
  const entry = timeline.find((point) => point.entry?.id === entryId)?.entry;
  if (!entry) return <Gone what="entry" />;
  return <ValueForm tree={tree} property={property} correcting={{ entry, timeline }} />;
}

function Value({ tree }: { tree: Tree }): ReactNode {
  const { key, entry } = useLocalSearchParams<{ key: string; entry?: string }>();
  const property = propertyByKey(
    key,
    useCollection((view) => view.properties),
  );
  if (!property) return <Gone />;
  if (entry) return <Correction tree={tree} property={property} entryId={entry} />;
  return <ValueForm tree={tree} property={property} />;
}

export const ValueScreen = treeRoute(Value);

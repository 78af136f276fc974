import {
  changeTrees,
  fieldsOf,
  isMeasure,
  loggedText,
  pastDayField,
  PROPERTIES,
  propertyFormSchema,
  propertyTexts,
  showValue,
  type Day,
  type Property,
  type PropertyValues,
  type Tree,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Meta, Text } from '@/components/Text';
import { dotted } from '@/core/format';
import { useToday } from '@/core/use-today';
import { currentCollection, useCollection, useNames } from '@/stores/collection';
import { commit, onTrees } from '../saving/commit';
import { chosenTreesRoute } from '../navigation/chosen-trees-route';
import type { Chosen } from '../navigation/destinations';
import { PastDayField } from '../fields/PastDayField';
import { useFormats } from '@/stores/formats';
import { whoOf } from '../tree-names/name-trees';
import { entriesAfter } from './later-entries';

const MEASURES = PROPERTIES.filter(isMeasure);

const nameOf = (tree: Tree, property: Property): `trees.${string}` =>
  `trees.${tree.id}.${fieldsOf(property)[0]}`;

async function saveRound(
  measured: Record<string, Partial<PropertyValues>>,
  date: Day,
): Promise<void> {
  const edits = Object.entries(measured)
    .filter(([, values]) => Object.keys(values).length > 0)
    .map(([treeId, values]) => ({ treeId, values }));
  const treeIds = edits.map(({ treeId }) => treeId);
  const entries = await entriesAfter(treeIds, date);
  await commit(
    onTrees('Measured'),
    (view, moment) => changeTrees(edits, view, moment, { date, entries }),
    { unchanged: 'Nothing changed.' },
  );
}

function MeasureRow({ tree, onNext }: { tree: Tree; onNext: (name: string) => void }): ReactNode {
  const formats = useFormats();
  const names = useNames();
  return (
    <Card>
      <Column padded gap="xs">
        <Text kind="name">{tree.name}</Text>
        <Row gap="m" style={{ alignItems: 'flex-start' }}>
          {MEASURES.map((property) => {
            const name = nameOf(tree, property);
            const label = `${property.label} (${formats.units})`;
            return (
              <Column key={name} grow>
                <TextField
                  name={name}
                  label={label}
                  aria-label={`${label} of ${tree.name}`}
                  inputMode="decimal"
                  enterKeyHint="next"
                  submitBehavior="submit"
                  blurOnSubmit={false}
                  onSubmitEditing={() => onNext(name)}
                >
                  <Meta>{`Last: ${showValue(property, loggedText(property, tree, names), formats)}`}</Meta>
                </TextField>
              </Column>
            );
          })}
        </Row>
      </Column>
    </Card>
  );
}

function MeasuringRound({ treeIds, onSaved }: Chosen): ReactNode {
  const today = useToday();
  const formats = useFormats();
  const list = useRef<FlashListRef<Tree>>(null);
  const logging = useCollection((view) => view.settings.logPropertyChanges);
  const [trees] = useState(() => treeIds.flatMap((id) => currentCollection().trees.get(id) ?? []));
  const perTree = propertyFormSchema(MEASURES, {}, { units: formats.units, today });
  const form = useForm({
    resolver: valibotResolver(
      v.object({ date: pastDayField(today), trees: v.record(v.string(), perTree) }),
    ),
    defaultValues: {
      date: today,
      trees: Object.fromEntries(trees.map(({ id }) => [id, propertyTexts(MEASURES, {}, formats)])),
    },
  });

  const focusAfter = (name: string): void => {
    const names = trees.flatMap((tree) => MEASURES.map((property) => nameOf(tree, property)));
    const at = names.findIndex((each) => each === name) + 1;
    const next = names[at];
    if (!next) return;
    form.setFocus(next);
    void list.current?.scrollToIndex({
      index: Math.floor(at / MEASURES.length),
      viewPosition: 0.3,
      animated: true,
    });
  };
  // A field that is out of sight is not drawn, so the form cannot focus it by itself.
  const showFirstProblem = (): void => {
    const index = trees.findIndex(({ id }) => form.getFieldState(`trees.${id}`).invalid);
    if (index >= 0) void list.current?.scrollToIndex({ index });
  };
  return (
    <FormScreen
      title="Measuring round"
      form={form}
      button="Save measurements"
      onInvalid={showFirstProblem}
      save={async (values) => {
        await saveRound(values.trees, values.date);
        onSaved?.();
      }}
    >
      <List
        ref={list}
        data={trees}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MeasureRow tree={item} onNext={focusAfter} />}
        ListHeaderComponent={
          <Column padded gap="s">
            <Meta>Fill in what you measure. Empty fields stay as they are.</Meta>
            {logging && <PastDayField />}
          </Column>
        }
      />
    </FormScreen>
  );
}

export const MeasureScreen = chosenTreesRoute(MeasuringRound);

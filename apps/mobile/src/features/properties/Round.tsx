import {
  fieldsOf,
  keysIn,
  pastDayField,
  propertyFormSchema,
  propertyTexts,
  type EditOptions,
  type FormSchema,
  type Property,
  type PropertyTexts,
  type Remarks,
  type Tree,
  type TreeEdit,
  type TreeValues,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormScreen } from '@/components/form/FormScreen';
import { Column } from '@/components/Layout';
import { List, type ListHandle } from '@/components/List';
import { useToday } from '@/core/use-today';
import { useFormats } from '@/stores/formats';
import { PastDayField } from '../fields/PastDayField';
import { LogPreview, RecordPreview } from './LogPreview';
import { PropertyFields } from './PropertyFields';
import { roundFieldName, RoundRow } from './RoundRow';

interface Props {
  title: string;
  button: string;
  trees: readonly Tree[];
  /** Typed for each tree. */
  properties: readonly Property[];
  /** Entered once, for every tree. */
  shared?: readonly Property[];
  /** For work whose day is settled. The round then asks for none. */
  fixedDay?: string;
  /** A record holds the values, so those of a past day are kept whether or not they are logged. */
  isRecorded?: boolean;
  /** Stands above the date. */
  children?: ReactNode;
  /** Asked for once, beneath the trees. The form keeps them under `remarks`. */
  remarks?:
    { schema: FormSchema<Remarks, Remarks>; opened: Remarks; fields: ReactNode } | undefined;
  /** `edits` leaves out the trees that nothing was entered for. */
  save: (
    edits: TreeEdit[],
    options: EditOptions & { day: string },
    remarks?: Remarks,
  ) => Promise<unknown>;
}

type Texts = Record<string, PropertyTexts>;

function editsOf(byTree: Record<string, TreeValues>, shared: TreeValues): TreeEdit[] {
  return Object.entries(byTree)
    .map(([treeId, values]) => ({ treeId, values: { ...shared, ...values } }))
    .filter(({ values }) => keysIn(values).length > 0);
}

interface PreviewProps {
  day: string;
  byTree: FormSchema<Texts, Record<string, TreeValues>>;
  forAll: FormSchema<PropertyTexts, TreeValues>;
  isRecorded: boolean;
}

/** Only a past day needs a word beforehand, so typing in today's round reads no other row. */
function PastPreview({ day, byTree, forAll, isRecorded }: PreviewProps): ReactNode {
  const texts = useWatch<{ trees: Texts; shared: PropertyTexts }, ['trees', 'shared']>({
    name: ['trees', 'shared'],
  });
  const read = v.safeParse(v.tuple([byTree, forAll]), texts);
  const edits = read.success ? editsOf(...read.output) : [];
  const Preview = isRecorded ? RecordPreview : LogPreview;
  return <Preview edits={edits} day={day} />;
}

/** A row of fields for each tree, one day and one save. */
export function Round({
  title,
  button,
  trees,
  properties,
  shared = [],
  fixedDay,
  isRecorded = false,
  children,
  remarks,
  save,
}: Props): ReactNode {
  const [today, formats] = [useToday(), useFormats()];
  const list = useRef<ListHandle>(null);
  const reader = { units: formats.units, today };
  const byTree = v.record(v.string(), propertyFormSchema(properties, {}, reader));
  const forAll = propertyFormSchema(shared, {}, reader);
  const form = useForm({
    resolver: valibotResolver(
      v.object({
        date: fixedDay ? v.string() : pastDayField(today),
        trees: byTree,
        shared: forAll,
        alwaysLog: v.boolean(),
        remarks: v.optional(remarks?.schema ?? v.never()),
      }),
    ),
    defaultValues: {
      date: fixedDay ?? today,
      trees: Object.fromEntries(
        trees.map(({ id }) => [id, propertyTexts(properties, {}, formats)]),
      ),
      shared: propertyTexts(shared, {}, formats),
      alwaysLog: false,
      ...(remarks && { remarks: remarks.opened }),
    },
    shouldFocusError: false,
  });
  const day = useWatch({ control: form.control, name: 'date' });

  const fields = trees.flatMap(({ id }, index) =>
    properties.flatMap(fieldsOf).map((field) => ({ index, name: roundFieldName(id, field) })),
  );
  const focusAfter = (name: string): void => {
    const next = fields[fields.findIndex((each) => each.name === name) + 1];
    if (!next) return;
    form.setFocus(next.name);
    void list.current?.scrollToIndex({ index: next.index, viewPosition: 0.3, animated: true });
  };
  // A field that is out of sight is not drawn, so the form cannot focus it by itself.
  const showFirstProblem = (): void => {
    const isInHeader = form.getFieldState('date').invalid || form.getFieldState('shared').invalid;
    const first = fields.find(({ name }) => form.getFieldState(name).invalid);
    if (isInHeader) list.current?.scrollToTop();
    else if (first) void list.current?.scrollToIndex({ index: first.index, viewPosition: 0.3 });
    else list.current?.scrollToEnd();
  };
  return (
    <FormScreen
      title={title}
      form={form}
      button={button}
      note={
        day < today && (
          <PastPreview day={day} byTree={byTree} forAll={forAll} isRecorded={isRecorded} />
        )
      }
      onInvalid={showFirstProblem}
      save={async (values) => {
        const options = { day: values.date, alwaysLog: values.alwaysLog };
        await save(editsOf(values.trees, values.shared), options, values.remarks);
      }}
    >
      <List
        ref={list}
        data={trees}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RoundRow tree={item} properties={properties} onNext={focusAfter} />
        )}
        ListFooterComponent={
          remarks ? (
            <Column padded gap="s">
              {remarks.fields}
            </Column>
          ) : null
        }
        ListHeaderComponent={
          <Column padded gap="s">
            {children}
            {!fixedDay && <PastDayField />}
            <PropertyFields
              properties={shared}
              path="shared"
              units={formats.units}
              unset="Unchanged"
            />
          </Column>
        }
      />
    </FormScreen>
  );
}

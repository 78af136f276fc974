import {
  addOwnProperty,
  editOwnProperty,
  ownPropertySchema,
  type OwnProperty,
  type OwnPropertyTexts,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormScroll } from '@/components/form/FormScroll';
import { TextField } from '@/components/form/TextField';
import { Gone } from '@/components/Gone';
import { Meta } from '@/components/Text';
import { currentCollection, useCollection } from '@/stores/collection';
import { commit } from '../saving/commit';
import { KIND_NAMES } from './OwnProperties';

const EXAMPLES = { text: 'Potter', number: 'Price', choice: 'Stage' };

function OwnPropertyForm({ opened }: { opened: OwnProperty | undefined }): ReactNode {
  const properties = useCollection((view) => view.properties);
  const defaultValues: OwnPropertyTexts = opened
    ? {
        name: opened.name,
        kind: opened.kind,
        unit: opened.unit,
        choices: opened.choices.join('\n'),
      }
    : { name: '', kind: 'text', unit: '', choices: '' };
  const form = useForm({
    resolver: valibotResolver(ownPropertySchema({ properties }, opened?.id)),
    defaultValues,
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormScreen
      title={opened ? 'Edit property' : 'Add a property'}
      form={form}
      button="Save"
      save={async (plan) => {
        if (opened) await commit(`Saved ${plan.name}`, () => editOwnProperty(opened, plan));
        else {
          await commit(`Added ${plan.name}`, (view, moment) => addOwnProperty(plan, view, moment), {
            undoable: false,
          });
        }
      }}
    >
      <FormScroll>
        <TextField name="name" label="Name" placeholder={EXAMPLES[kind]} autoFocus={!opened} />
        {!opened && <ChoiceField name="kind" label="Kind" choices={Object.entries(KIND_NAMES)} />}
        {kind === 'number' && (
          <TextField name="unit" label="Unit (optional)" placeholder="€" autoCapitalize="none">
            <Meta>
              {opened
                ? 'A new unit converts no numbers.'
                : 'A number gets a chart and a place in a measuring round.'}
            </Meta>
          </TextField>
        )}
        {kind === 'choice' && (
          <TextField
            name="choices"
            label="Choices, one on each line"
            placeholder={'Raw stock\nIn training\nRefined'}
            multiline
          >
            {opened && <Meta>Trees keep a choice that you take off this list.</Meta>}
          </TextField>
        )}
      </FormScroll>
    </FormScreen>
  );
}

export function OwnPropertyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [opened] = useState(() => currentCollection().properties.get(id ?? ''));
  return id && !opened ? <Gone what="property" /> : <OwnPropertyForm opened={opened} />;
}

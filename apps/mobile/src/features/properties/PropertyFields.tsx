import {
  fieldsOf,
  typedBefore,
  type ChoiceKind,
  type LengthKind,
  type Property,
  type TextKind,
  type Units,
} from '@bonsai/domain';
import { type ReactNode } from 'react';
import { get, useController, useFormState } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DayInput } from '@/components/form/DayInput';
import { Field } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerBox';
import { FormInput, TextField, useProblems } from '@/components/form/TextField';
import { Column, Row } from '@/components/Layout';
import { Meta } from '@/components/Text';
import { useToday } from '@/core/use-today';
import { useCollection } from '@/stores/collection';
import { Suggestions } from '../fields/Suggestions';
import { pickGarden } from '../garden-picker/pick-garden';
import { pickSubstrate } from '../substrates/pick-substrate';
import { numberKeys } from './number-keys';

interface FieldProps<Kind = Property> {
  property: Property & Kind;
  name: string;
}

function TextProperty({
  property,
  name,
  autoFocus,
}: FieldProps<TextKind> & { autoFocus: boolean }): ReactNode {
  const trees = useCollection((view) => view.trees);
  const { suggestions, label, example } = property;
  const candidates = suggestions
    ? [...typedBefore(trees.values(), fieldsOf(property)[0]), ...suggestions]
    : [];
  return (
    <TextField name={name} label={label} placeholder={example} autoFocus={autoFocus}>
      <Suggestions name={name} candidates={candidates} />
    </TextField>
  );
}

function LengthProperty({
  property,
  name: path,
  units,
  autoFocus,
}: FieldProps<LengthKind> & { units: Units; autoFocus: boolean }): ReactNode {
  const sides = Object.entries(property.sides).map(([field, label]) => ({
    name: `${path}.${field}`,
    label,
  }));
  const problems = useProblems(...sides.map(({ name }) => name));
  return (
    <Field label={`${property.label} (${units})`} problem={problems}>
      <Row gap="s" style={{ alignItems: 'flex-start' }}>
        {sides.map(({ name, label }, index) => (
          <Column key={name} grow gap="xs">
            <FormInput
              name={name}
              label={`${label} (${units})`}
              {...numberKeys(units)}
              autoFocus={autoFocus && index === 0}
            />
            {sides.length > 1 && <Meta aria-hidden>{label}</Meta>}
          </Column>
        ))}
      </Row>
    </Field>
  );
}

function ChoiceProperty({ property: { label, choices }, name }: FieldProps<ChoiceKind>): ReactNode {
  const { defaultValues } = useFormState({ name });
  // A tree keeps a choice that has left the list.
  const opened = get<unknown, string>(defaultValues, name, '');
  const offered = [...new Set([...choices, opened, ''])];
  return (
    <ChoiceField
      name={name}
      label={label}
      choices={offered.map((choice) => [choice, choice || 'None'])}
    />
  );
}

function PickedProperty({
  property: { kind, label },
  name,
  unset,
}: FieldProps & { unset: string }): ReactNode {
  const today = useToday();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { value, onChange } = field;
  const linked = useCollection((view) =>
    (kind === 'garden' ? view.gardens : view.substrates).get(value),
  );
  return (
    <Field label={label} problem={fieldState.error?.message}>
      {kind === 'garden' && (
        <PickerBox
          label={label}
          value={linked?.name ?? 'Unassigned'}
          onPress={() => pickGarden('Garden', value, (id) => onChange(id ?? ''))}
        />
      )}
      {kind === 'substrate' && (
        <PickerBox
          label={label}
          value={linked?.name ?? unset}
          onPress={() => pickSubstrate(value, unset, onChange)}
        />
      )}
      {kind === 'day' && (
        <Row gap="s" style={{ alignItems: 'flex-start' }}>
          <Column grow>
            <DayInput label={label} day={value} latest={today} onChange={onChange} />
          </Column>
          {value !== '' && (
            <Button
              look="plain"
              label="Clear"
              spoken={`Clear ${label.toLowerCase()}`}
              onPress={() => onChange('')}
            />
          )}
        </Row>
      )}
    </Field>
  );
}

interface Props {
  properties: readonly Property[];
  /** Where the form keeps their texts. */
  path: string;
  units: Units;
  /** What no substrate is called. */
  unset?: string;
  focusFirst?: boolean;
}

/** A field for each property, of its kind. */
export function PropertyFields({
  properties,
  path,
  units,
  unset = 'None',
  focusFirst = false,
}: Props): ReactNode {
  return properties.map((property, index) => {
    const { key, label } = property;
    const autoFocus = focusFirst && index === 0;
    const name = `${path}.${fieldsOf(property)[0]}`;
    switch (property.kind) {
      case 'name':
      case 'text':
        return <TextProperty key={key} property={property} name={name} autoFocus={autoFocus} />;
      case 'length':
        return (
          <LengthProperty
            key={key}
            property={property}
            name={path}
            units={units}
            autoFocus={autoFocus}
          />
        );
      case 'number':
        return (
          <TextField
            key={key}
            name={name}
            label={property.unit ? `${label} (${property.unit})` : label}
            {...numberKeys(property.unit)}
            autoFocus={autoFocus}
          />
        );
      case 'choice':
        return <ChoiceProperty key={key} property={property} name={name} />;
      case 'year':
        return (
          <TextField key={key} name={name} label={label} placeholder="1998" inputMode="numeric" />
        );
      default:
        return <PickedProperty key={key} property={property} name={name} unset={unset} />;
    }
  });
}

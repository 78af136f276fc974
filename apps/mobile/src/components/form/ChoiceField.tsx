import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceChips, type Choices } from '../ChoiceChips';
import { Field } from './Field';

interface Props {
  name: string;
  label: string;
  choices: Choices<string>;
}

export function ChoiceField({ name, label, choices }: Props): ReactNode {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <Field label={label} problem={fieldState.error?.message}>
      <ChoiceChips label={label} choices={choices} chosen={field.value} onChoose={field.onChange} />
    </Field>
  );
}

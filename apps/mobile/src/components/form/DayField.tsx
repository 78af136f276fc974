import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { DayInput } from './DayInput';
import { Field } from './Field';

interface Props {
  name: string;
  label: string;
  latest?: string;
  /** Days that one tap sets, by their names. */
  shortcuts?: Record<string, string>;
}

export function DayField({ name, label, latest, shortcuts = {} }: Props): ReactNode {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <Field label={label} problem={fieldState.error?.message}>
      <DayInput label={label} day={field.value} latest={latest} onChange={field.onChange} />
      <Row gap="s" wrap>
        {Object.entries(shortcuts).map(([title, day]) => (
          <Chip
            key={title}
            label={title}
            chosen={field.value === day}
            onPress={() => field.onChange(day)}
          />
        ))}
      </Row>
    </Field>
  );
}

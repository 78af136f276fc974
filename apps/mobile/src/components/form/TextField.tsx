import { createElement, use, type ReactNode } from 'react';
import { useController, useFormState, get, type FieldError } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { usePalette } from '@/core/theme';
import { Field } from './Field';
import { InputContext } from './input-context';
import { useInputStyles } from './input-styles';

export interface InputProps extends TextInputProps {
  /** The field's path in the surrounding form. */
  name: string;
  label: string;
}

/** What is wrong with these fields, a line each. */
export function useProblems(...names: string[]): string {
  // react-hook-form changes `errors` in place, so a result that is kept by its identity goes stale.
  'use no memo';
  const { errors } = useFormState({ name: names });
  return names
    .flatMap((name) => get<object, FieldError | undefined>(errors, name)?.message ?? [])
    .join('\n');
}

/** A bare input. Whoever uses it shows its label and its problem. */
export function FormInput({ name, label, style, ...rest }: InputProps): ReactNode {
  const styles = useInputStyles();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return createElement(use(InputContext), {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    'aria-label': label,
    ...(Platform.OS === 'web' && { 'aria-invalid': fieldState.invalid }),
    placeholderTextColor: usePalette().placeholder,
    style: [
      styles.box,
      styles.text,
      rest.multiline && [styles.multiline, styles.growsWithText],
      fieldState.invalid && styles.invalid,
      style,
    ],
    ...rest,
  });
}

export function TextField({ children, ...input }: InputProps): ReactNode {
  return (
    <Field label={input.label} problem={useProblems(input.name)}>
      <FormInput {...input} />
      {children}
    </Field>
  );
}

import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useHoldReload } from '@/core/reload-holds';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Problem } from '../Text';
import { useSubmit } from './use-submit';

export interface InlineFormProps<Texts extends FieldValues, Values> {
  form: UseFormReturn<Texts, unknown, Values>;
  button: string;
  save: (values: Values) => Promise<unknown>;
  /** The fields, given the function that the keyboard's Enter calls. */
  children: (submit: () => void) => ReactNode;
}

/** A short form whose button follows its fields, as in a sheet. */
export function InlineForm<Texts extends FieldValues, Values>({
  form,
  button,
  save,
  children,
}: InlineFormProps<Texts, Values>): ReactNode {
  const { submit, problem } = useSubmit(form, save);
  const { isSubmitting, isDirty } = useFormState({ control: form.control });
  useHoldReload(isDirty);
  return (
    <FormProvider {...form}>
      <Column gap="l">
        {children(submit)}
        <Problem>{problem}</Problem>
        <Button label={button} onPress={submit} disabled={isSubmitting} />
      </Column>
    </FormProvider>
  );
}

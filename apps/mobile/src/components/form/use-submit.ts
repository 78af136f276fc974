import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { messageOf } from '@/core/format';

export interface Submission {
  submit: () => void;
  /** Why the last try failed, when no one field is to blame. */
  problem: string | undefined;
}

/**
 * Validates and saves a form once, however often the button is tapped. A failure leaves what was
 * typed, and shows beside the field that it names.
 */
export function useSubmit<Texts extends FieldValues, Values>(
  form: UseFormReturn<Texts, unknown, Values>,
  save: (values: Values) => Promise<unknown>,
  fieldsReady?: () => Promise<void>,
): Submission {
  const busy = useRef(false);
  const [problem, setProblem] = useState<string>();

  const fail = (error: unknown): void => {
    busy.current = false;
    const { field } = error as { field?: string | null };
    if (!field || !(field in form.getValues())) return setProblem(messageOf(error));
    form.setError(field as Path<Texts>, { message: messageOf(error) }, { shouldFocus: true });
  };

  const submit = (): void => {
    if (busy.current) return;
    busy.current = true;
    setProblem(undefined);
    const validateAndSave = form.handleSubmit(save, () => (busy.current = false));
    (fieldsReady ? fieldsReady().then(() => validateAndSave()) : validateAndSave()).catch(fail);
  };
  return { submit, problem };
}

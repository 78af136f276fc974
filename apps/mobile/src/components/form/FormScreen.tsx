import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../Button';
import { showToast } from '../overlay/toast';
import { goBack, Screen } from '../Screen';
import { Meta, Problem } from '../Text';
import { useKeptForm } from './use-kept-form';
import { useLeaveGuard } from './use-leave-guard';
import { usePreparations, WaitForContext } from './use-preparations';
import { useSubmit } from './use-submit';

interface Props<Texts extends FieldValues, Values> {
  title: string;
  form: UseFormReturn<Texts, unknown, Values>;
  button: string;
  /** A second way to save. `save` is told when it was the one that was tapped. */
  otherButton?: string;
  /** May give where to go afterwards. Otherwise the keeper is back where they started. */
  save: (values: Values, byOtherButton: boolean) => Promise<(() => void) | void>;
  onInvalid?: () => void;
  /** Stands above the button. */
  note?: ReactNode;
  /** A `FormScroll`, or a list. */
  children: ReactNode;
}

/** It takes the whole state, which is new at each change, while `errors` is changed in place. */
function hasErrors({ errors }: { errors: object }): boolean {
  return Object.keys(errors).length > 0;
}

/**
 * The one form shell: a fixed button above the keyboard, a guard on unsaved changes, and a copy of
 * them on the device.
 */
export function FormScreen<Texts extends FieldValues, Values>({
  title,
  form,
  button,
  otherButton,
  save,
  onInvalid,
  note,
  children,
}: Props<Texts, Values>): ReactNode {
  const state = useFormState({ control: form.control });
  const { isDirty, submitCount } = state;
  const invalid = hasErrors(state);
  const afterSubmit = useEffectEvent(() => invalid && onInvalid?.());
  useEffect(() => void afterSubmit(), [submitCount]);
  // An Undo of something earlier would read as part of this form.
  useEffect(() => showToast(null), []);
  const { restored, forget } = useKeptForm(form);
  const { preparing, waitFor, allDone } = usePreparations();
  const liftGuard = useLeaveGuard(isDirty || preparing, forget);
  const byOtherButton = useRef(false);
  const saveAndLeave = async (values: Values): Promise<void> => {
    const leave = (await save(values, byOtherButton.current)) ?? goBack;
    forget();
    liftGuard();
    leave();
  };
  const { submit, problem } = useSubmit(form, saveAndLeave, allDone);
  const submitBy = (other: boolean): void => {
    byOtherButton.current = other;
    submit();
  };
  const marked = invalid ? 'Not saved yet. See what is marked above.' : undefined;
  const footer = (
    <>
      {restored && isDirty && (
        <Meta role="status">What you entered earlier is back, and is not saved yet.</Meta>
      )}
      {note}
      <Problem>{problem ?? marked}</Problem>
      <Button label={button} onPress={() => submitBy(false)} />
      {otherButton && <Button look="plain" label={otherButton} onPress={() => submitBy(true)} />}
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer}>
        <WaitForContext value={waitFor}>{children}</WaitForContext>
      </Screen>
    </FormProvider>
  );
}

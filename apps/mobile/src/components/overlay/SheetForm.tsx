import { useEffect, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useBrowserBackGuard, useUnloadGuard } from '../form/browser-guards';
import { InlineForm, type InlineFormProps } from '../form/InlineForm';
import { useOverlays } from './overlays';
import { dismissSheet, noteSheetTyping } from './sheet-typing';

/** A sheet's form, whose typing is not lost without a question, nor when a sign-in expires. */
export function SheetForm<Texts extends FieldValues, Values>(
  props: InlineFormProps<Texts, Values>,
): ReactNode {
  const { form } = props;
  const { isDirty } = useFormState({ control: form.control });
  const isOpen = useOverlays(({ sheet }) => sheet?.closing === false);
  useUnloadGuard(isDirty && isOpen);
  useBrowserBackGuard(isDirty && isOpen, dismissSheet);
  useEffect(() => {
    const typed = useOverlays.getState().sheet?.typed;
    if (typed) form.reset(typed as Texts, { keepDefaultValues: true });
  }, [form]);
  useEffect(() => {
    if (!isDirty) return;
    noteSheetTyping(form.getValues());
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => noteSheetTyping(values),
    });
    return () => {
      unsubscribe();
      noteSheetTyping(undefined);
    };
  }, [form, isDirty]);
  return <InlineForm {...props} />;
}

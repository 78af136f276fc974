import { useEffect, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { InlineForm, type InlineFormProps } from '../form/InlineForm';
import { useOverlays, type Sheet } from './overlays';

let unsaved: FieldValues | undefined;

/** The open sheet as it is now, for opening it again, if something is typed in it. */
export function sheetWithTyping(): Sheet | undefined {
  const { sheet } = useOverlays.getState();
  return sheet && !sheet.closing && unsaved ? { ...sheet, typed: unsaved } : undefined;
}

/** A sheet's form, whose typing can outlast the sheet when a sign-in expires. */
export function SheetForm<Texts extends FieldValues, Values>(
  props: InlineFormProps<Texts, Values>,
): ReactNode {
  const { form } = props;
  useEffect(() => {
    unsaved = useOverlays.getState().sheet?.typed;
    if (unsaved) form.reset(unsaved as Texts, { keepDefaultValues: true });
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => void (unsaved = values),
    });
    return () => {
      unsubscribe();
      unsaved = undefined;
    };
  }, [form]);
  return <InlineForm {...props} />;
}

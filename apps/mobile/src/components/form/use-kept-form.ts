import { dequal } from 'dequal';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useKeptTyping } from './use-kept-typing';

const SECRET = /password/i;

const isGroup = (value: unknown): value is FieldValues =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Only these are kept, so that a restored form does not put back what has since changed elsewhere. */
function changedFields(opened: unknown, now: unknown): unknown {
  if (!isGroup(opened) || !isGroup(now)) return dequal(opened, now) ? undefined : now;
  const changed = Object.keys(now)
    .filter((name) => !SECRET.test(name))
    .map((name) => [name, changedFields(opened[name], now[name])] as const)
    .filter(([, value]) => value !== undefined);
  return changed.length > 0 ? Object.fromEntries(changed) : undefined;
}

function withFields(now: unknown, changed: unknown): unknown {
  if (!isGroup(now) || !isGroup(changed)) return changed;
  const merged = Object.keys(changed).map(
    (name) => [name, withFields(now[name], changed[name])] as const,
  );
  return { ...now, ...Object.fromEntries(merged) };
}

/** Keeps the form's changed fields as they are typed, and fills them in again when it next opens. */
export function useKeptForm<Texts extends FieldValues, Values>(
  form: UseFormReturn<Texts, unknown, Values>,
): { restored: boolean; forget: () => void } {
  const [restored, setRestored] = useState(false);
  const [opened] = useState(() => form.formState.defaultValues);
  const { keep, forget } = useKeptTyping((changed) => {
    form.reset(withFields(form.getValues(), changed) as Texts, { keepDefaultValues: true });
    setRestored(true);
  });
  const onChange = useEffectEvent(() => keep(() => changedFields(opened, form.getValues())));
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => onChange() }),
    [form],
  );
  return { restored, forget };
}

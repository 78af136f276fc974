import { useEffect, useEffectEvent } from 'react';
import { useHoldReload } from '@/core/reload-holds';

const INPUT_METHOD_KEY_CODE = 229;

/** As with Android's Back, only the newest is called: a sheet closes, and the selection beneath stays. */
const listeners: (() => void)[] = [];

function onKey({ key, isComposing, keyCode }: KeyboardEvent): void {
  // Safari ends a composition before it reports the key, which then shows only in its code.
  const endsComposition = isComposing || keyCode === INPUT_METHOD_KEY_CODE;
  if (key === 'Escape' && !endsComposition) listeners.at(-1)?.();
}

// In the capture phase, because a focused text field stops key events.
document.addEventListener('keydown', onKey, true);

/** While it is given, Escape calls this, unless an input method is composing text. */
export function useDismissKey(dismiss: (() => void) | false): void {
  const onEscape = useEffectEvent(() => dismiss && dismiss());
  const listening = !!dismiss;
  // What can be dismissed, such as a sheet or a selection, is not in the address.
  useHoldReload(listening);
  useEffect(() => {
    if (!listening) return;
    const listener = (): void => void onEscape();
    listeners.push(listener);
    return () => void listeners.splice(listeners.indexOf(listener), 1);
  }, [listening]);
}

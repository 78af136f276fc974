import { useEffect } from 'react';
import { useHoldReload } from '@/core/reload-holds';

const INPUT_METHOD_KEY_CODE = 229;

/** While it is given, Escape calls this, unless an input method is composing text. */
export function useDismissKey(dismiss: (() => void) | false): void {
  // What can be dismissed, such as a sheet or a selection, is not in the address.
  useHoldReload(!!dismiss);
  useEffect(() => {
    if (!dismiss) return;
    const onKey = ({ key, isComposing, keyCode }: KeyboardEvent): void => {
      // Safari ends a composition before it reports the key, which then shows only in its code.
      const endsComposition = isComposing || keyCode === INPUT_METHOD_KEY_CODE;
      if (key === 'Escape' && !endsComposition) dismiss();
    };
    // In the capture phase, because a focused text field stops key events.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [dismiss]);
}

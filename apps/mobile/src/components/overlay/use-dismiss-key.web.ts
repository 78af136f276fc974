import { useEffect } from 'react';

/** While it is given, Escape calls this. */
export function useDismissKey(dismiss: (() => void) | false): void {
  useEffect(() => {
    if (!dismiss) return;
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') dismiss();
    };
    // In the capture phase, because a focused text field stops key events.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [dismiss]);
}

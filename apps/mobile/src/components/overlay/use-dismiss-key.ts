import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While it is given, Android's Back button calls this in place of leaving the screen. */
export function useDismissKey(dismiss: (() => void) | false): void {
  useEffect(() => {
    if (!dismiss) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, [dismiss]);
}

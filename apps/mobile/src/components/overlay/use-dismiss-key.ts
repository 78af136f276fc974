import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While it is given, Android's Back button calls this in place of leaving the screen. */
export function useDismissKey(dismiss: (() => void) | false): void {
  const onBack = useEffectEvent(() => dismiss && dismiss());
  const listening = !!dismiss;
  // The newest listener is asked first, so a render must not move this one ahead of a later sheet's.
  useEffect(() => {
    if (!listening) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [listening]);
}

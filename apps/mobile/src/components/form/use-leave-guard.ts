import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { ask } from '../overlay/overlays';
import { useBrowserBackGuard, useUnloadGuard } from './browser-guards';

/** Asks before typed text is thrown away. Gives the function that lifts the guard after a save. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  useUnloadGuard(unsaved);
  useBrowserBackGuard(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void ask({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    }).then((discard) => {
      if (!discard) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });
  return () => (saved.current = true);
}

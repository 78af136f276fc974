import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { goBack } from '../Screen';
import { askToDiscard } from './ask-to-discard';
import { useBrowserBackGuard, useUnloadGuard } from './browser-guards';

/** Asks before typed text is thrown away. Gives the function that lifts the guard after a save. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  useUnloadGuard(unsaved);
  const focused = useIsFocused();
  useBrowserBackGuard(unsaved && focused, goBack);
  usePreventRemove(unsaved, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    askToDiscard(() => {
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });
  return () => (saved.current = true);
}

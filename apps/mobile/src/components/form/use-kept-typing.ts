import { useRoute } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { FormKeeperContext } from '@/core/form-keeper';

const WRITE_EVERY_MS = 300;

export interface KeptTyping<Typed> {
  /** Takes the way to get what is unsaved, which gives `undefined` when nothing is. */
  keep: (unsaved: () => Typed | undefined) => void;
  /** For when it has been saved or discarded. */
  forget: () => void;
}

/**
 * Keeps a screen's unsaved typing on the device, for when a sign-in expires, the page reloads or the
 * system ends the app. `restore` is given it when the same screen next opens.
 */
export function useKeptTyping<Typed>(restore: (typed: Typed) => void): KeptTyping<Typed> {
  // Fixed when the screen opens, so that its last write goes to the account that it was typed in.
  const [{ keeper, route }] = useState({ keeper: use(FormKeeperContext), route: useRoute() });
  const write = useDebouncedCallback(
    // On a full device the form still holds the text, and saving it says what is wrong.
    (unsaved: () => Typed | undefined) => void keeper?.write(route, unsaved()).catch(() => null),
    WRITE_EVERY_MS,
    { maxWait: WRITE_EVERY_MS },
  );

  const onRead = useEffectEvent((typed: unknown) => {
    if (typed !== undefined) restore(typed as Typed);
  });
  useEffect(() => {
    let wanted = true;
    keeper?.read(route).then(
      (typed) => wanted && onRead(typed),
      () => null,
    );
    const backgrounding = AppState.addEventListener('change', () => write.flush());
    return () => {
      wanted = false;
      backgrounding.remove();
      write.flush();
    };
  }, [keeper, route, write]);

  return {
    keep: write,
    forget() {
      write.cancel();
      keeper?.write(route, undefined).catch(() => null);
    },
  };
}

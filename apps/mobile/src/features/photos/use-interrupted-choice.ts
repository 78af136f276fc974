import { useRoute } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { attempt } from '@/components/overlay/toast';
import { FormKeeperContext } from '@/core/form-keeper';

const PART = 'awaited pictures';

type Choose = () => Promise<void>;

/**
 * Android may end the app while the camera or the gallery is in front. A choice that is made through
 * the function that this gives leaves a mark, so the next start opens this screen and calls `resume`.
 */
export function useInterruptedChoice(resume: Choose): (choose: Choose) => Promise<void> {
  const anyKeeper = use(FormKeeperContext);
  const keeper = Platform.OS === 'android' ? anyKeeper : null;
  const route = useRoute();
  // A device that is too full for the mark says so when it comes to store the picture.
  const mark = async (awaited: true | undefined): Promise<void> =>
    keeper?.write(route, awaited, PART).catch(() => undefined);

  const onOpen = useEffectEvent(async () => {
    if (!(await keeper?.read(route, PART))) return;
    // This waits behind the form's own read, so the pictures join those that the form had kept.
    await mark(undefined);
    await resume();
  });
  useEffect(() => attempt(() => onOpen()), []);

  // A browser opens its picker only straight after a tap, so there nothing may come first.
  if (!keeper) return (choose) => choose();
  return (choose) =>
    mark(true)
      .then(choose)
      .finally(() => mark(undefined));
}

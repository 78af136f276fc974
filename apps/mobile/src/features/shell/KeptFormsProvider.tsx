import { useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { attempt } from '@/components/overlay/toast';
import { FormKeeperContext } from '@/core/form-keeper';
import { KeptForms } from '@/services/kept-forms';
import { useSession } from '@/stores/session';

/** Lets the forms keep what is typed, and opens again those that were cut short. */
export function KeptFormsProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigationContainerRef();
  const replica = useSession(({ account }) => account?.replica);
  // When a browser starts, its address says what to show, and a kept form may be another tab's.
  const cutShort = useRef(Platform.OS !== 'web');
  useEffect(() => {
    const reopen = cutShort.current;
    cutShort.current = !replica;
    if (!replica || !reopen) return;
    attempt(async () => {
      for (const { name, params } of await new KeptForms(replica).routesToReopen()) {
        navigation.dispatch(StackActions.push(name, params));
      }
    });
  }, [replica, navigation]);
  return (
    <FormKeeperContext value={replica ? new KeptForms(replica) : null}>
      {children}
    </FormKeeperContext>
  );
}

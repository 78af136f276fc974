import { useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { openSheet, type Sheet } from '@/components/overlay/overlays';
import { sheetWithTyping } from '@/components/overlay/sheet-typing';
import { attempt } from '@/components/overlay/toast';
import { FormKeeperContext } from '@/core/form-keeper';
import { KeptForms } from '@/services/kept-forms';
import { currentAccount, useSession } from '@/stores/session';

/** The sheet that was being filled in when an account's sign-in ended, by its uid. */
const interruptedSheets = new Map<string, Sheet>();

function keepInterruptedSheets(): () => void {
  return useSession.subscribe(({ account }, before) => {
    if (account || !before.account) return;
    const sheet = sheetWithTyping();
    if (sheet) interruptedSheets.set(before.account.identity.user.uid, sheet);
  });
}

function reopenInterruptedSheet(): void {
  const { uid } = currentAccount().identity.user;
  const sheet = interruptedSheets.get(uid);
  interruptedSheets.delete(uid);
  if (sheet) openSheet(sheet);
}

/** Lets the forms keep what is typed, and opens again those that were cut short. */
export function KeptFormsProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigationContainerRef();
  const replica = useSession(({ account }) => account?.replica);
  // When a browser starts, its address says what to show, and a kept form may be another tab's.
  const cutShort = useRef(Platform.OS !== 'web');
  useEffect(() => keepInterruptedSheets(), []);
  useEffect(() => {
    const reopen = cutShort.current;
    cutShort.current = !replica;
    if (!replica || !reopen) return;
    attempt(async () => {
      for (const { name, params } of await new KeptForms(replica).routesToReopen()) {
        navigation.dispatch(StackActions.push(name, params));
      }
      reopenInterruptedSheet();
    });
  }, [replica, navigation]);
  return (
    <FormKeeperContext value={replica ? new KeptForms(replica) : null}>
      {children}
    </FormKeeperContext>
  );
}

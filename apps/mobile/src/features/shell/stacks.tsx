import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '@/core/theme';
import { ScreenFailed } from './failure-screens';

/** Its screens are the files in its folder of routes. Those that it names come first. */
export function ScreenStack({ children }: { children: ReactNode }): ReactNode {
  const contentStyle = { backgroundColor: usePalette().page };
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle }}
      unstable_screenErrorBoundary={ScreenFailed}
    >
      {children}
    </Stack>
  );
}

export function SignedInLayout(): ReactNode {
  return (
    <ScreenStack>
      <Stack.Screen name="(tabs)" />
    </ScreenStack>
  );
}

export function SignedOutLayout(): ReactNode {
  return (
    <ScreenStack>
      <Stack.Screen name="sign-in" />
    </ScreenStack>
  );
}

import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import '@/components/form/browser-guards';
import { RefreshContext } from '@/components/list/refresh-context';
import { GestureRoot } from '@/components/overlay/gesture-root';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { dropOverlays } from '@/components/overlay/overlays';
import { showToast } from '@/components/overlay/toast';
import { BannerContext } from '@/components/Screen';
import { TapShieldHost } from '@/components/tap-shield';
import { FONTS, SchemeContext, SIZE, themedStyles } from '@/core/theme';
import { askToKeepStorage } from '@/services/storage/lasting-storage';
import { currentAccount, resumeSession, useSession } from '@/stores/session';
import { followNewBuilds } from './follow-new-builds';
import { IndexingScreen } from './IndexingScreen';
import { KeptFormsProvider } from './KeptFormsProvider';
import { ScreenStack } from './stacks';
import { SyncAnnouncer, SyncBanner } from './SyncBanner';

void SplashScreen.preventAutoHideAsync();

const refresh = (): Promise<void> => currentAccount().syncNow();
const BANNER = <SyncBanner />;

function Routes(): ReactNode {
  const styles = useStyles();
  const signedIn = useSession((session) => session.account !== null);
  // Nothing of one account may stay on show, or be undone, under the next.
  useEffect(
    () => () => {
      dropOverlays();
      showToast(null);
    },
    [signedIn],
  );
  useEffect(() => {
    if (signedIn) askToKeepStorage();
  }, [signedIn]);
  return (
    <GestureRoot style={styles.root}>
      {signedIn && <SyncAnnouncer />}
      <TapShieldHost style={styles.window}>
        <View role="main" style={styles.column}>
          <OverlayHost>
            <RefreshContext value={refresh}>
              <BannerContext value={signedIn && BANNER}>
                <KeptFormsProvider>
                  <ScreenStack>
                    <Stack.Protected guard={signedIn}>
                      <Stack.Screen name="(signed-in)" />
                    </Stack.Protected>
                    <Stack.Protected guard={!signedIn}>
                      <Stack.Screen name="(signed-out)" />
                    </Stack.Protected>
                  </ScreenStack>
                </KeptFormsProvider>
              </BannerContext>
            </RefreshContext>
          </OverlayHost>
        </View>
      </TapShieldHost>
    </GestureRoot>
  );
}

export function RootLayout(): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const started = useSession((session) => session.started);
  const indexed = useSession((session) => session.indexed);
  const ready = (started || indexed !== null) && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (!started) void resumeSession();
  }, [started]);
  useEffect(() => followNewBuilds(), []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  if (!ready) return null;
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
        <StatusBar style="auto" />
        {started ? <Routes /> : <IndexingScreen share={indexed ?? 0} />}
      </ThemeProvider>
    </SchemeContext>
  );
}

const useStyles = themedStyles((palette) => ({
  root: { flex: 1 },
  window: { flex: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: palette.inset },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, overflow: 'hidden' },
}));

import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import '@/components/form/browser-guards';
import { RefreshContext } from '@/components/List';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { useOverlays } from '@/components/overlay/overlays';
import { showToast } from '@/components/overlay/toast';
import { BannerContext } from '@/components/Screen';
import { FONTS, SchemeContext, SIZE, themedStyles } from '@/core/theme';
import { currentAccount, resumeSession, useSession } from '@/stores/session';
import { SyncBanner } from './SyncBanner';

void SplashScreen.preventAutoHideAsync();

const SIGNED_IN_ROUTES = [
  '(tabs)',
  'garden/[id]',
  'tree/[id]',
  'tree/edit',
  'tree/property',
  'tree/story',
  'record/new',
  'record/edit',
  'record/batch',
  'todo',
  'measure',
  'photo',
  'substrate',
  'unsent',
];
const SIGNED_OUT_ROUTES = ['sign-in', 'sign-up', 'reset'];

const screens = (names: string[]): ReactNode =>
  names.map((name) => <Stack.Screen key={name} name={name} />);
const refresh = (): Promise<void> => currentAccount().syncNow();
const BANNER = <SyncBanner />;

function Routes(): ReactNode {
  const styles = useStyles();
  const signedIn = useSession((session) => session.account !== null);
  // Nothing of one account may stay on show, or be undone, under the next.
  useEffect(
    () => () => {
      useOverlays.setState({ sheet: null, dialog: null });
      showToast(null);
    },
    [signedIn],
  );
  return (
    <GestureHandlerRootView style={styles.window}>
      <View role="main" style={styles.column}>
        <OverlayHost>
          <RefreshContext value={refresh}>
            <BannerContext value={signedIn && BANNER}>
              <Stack screenOptions={{ headerShown: false, contentStyle: styles.page }}>
                <Stack.Protected guard={signedIn}>{screens(SIGNED_IN_ROUTES)}</Stack.Protected>
                <Stack.Protected guard={!signedIn}>{screens(SIGNED_OUT_ROUTES)}</Stack.Protected>
              </Stack>
            </BannerContext>
          </RefreshContext>
        </OverlayHost>
      </View>
    </GestureHandlerRootView>
  );
}

export function RootLayout(): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = useSession((session) => session.started) && (fontsLoaded || fontError !== null);
  useEffect(() => void resumeSession(), []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  if (!ready) return null;
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
        <StatusBar style="auto" />
        <Routes />
      </ThemeProvider>
    </SchemeContext>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.inset },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, overflow: 'hidden' },
  page: { backgroundColor: palette.page },
}));

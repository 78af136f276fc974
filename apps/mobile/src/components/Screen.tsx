import { router, useIsFocused } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE, themedStyles } from '@/core/theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { UndoBar } from './overlay/UndoBar';
import { Text } from './Text';

/** What every screen shows under its title, such as the offline banner. */
export const BannerContext = createContext<ReactNode>(null);

/** A page that was opened by its address has nothing behind it, and leads home. */
export function closeScreens(howMany: number): void {
  if (router.canDismiss()) router.dismiss(howMany);
  else router.replace('/');
}

export function goBack(): void {
  closeScreens(1);
}

export interface ScreenProps {
  title: string;
  /** A bottom tab has no way back, and the tab bar keeps it clear of the home bar. */
  place?: 'tab' | 'first' | 'pushed';
  /** Stands in place of the Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  place = 'pushed',
  leading,
  actions,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const banner = use(BannerContext);
  const focused = useIsFocused();
  const paddingBottom = place === 'tab' ? 0 : bottom;
  return (
    <View
      style={[
        styles.page,
        { paddingTop: top, paddingBottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row style={[styles.header, place !== 'pushed' && styles.indented]}>
          {leading ??
            (place === 'pushed' && <IconButton icon="back" label="Back" onPress={goBack} />)}
          <Text kind="title" level={1} numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          {actions}
        </Row>
        {focused && banner}
        <View style={styles.fill}>{children}</View>
        {focused && <UndoBar />}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  header: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  indented: { paddingLeft: SPACE.l },
  footer: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));

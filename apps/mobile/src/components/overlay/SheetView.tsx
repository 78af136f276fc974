import { useEffect, useState, type ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS, SPACE, themedStyles } from '@/core/theme';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { shieldFromSecondTap } from '../tap-shield';
import { Text } from '../Text';
import type { Sheet } from './overlays';
import { dismissSheet } from './sheet-typing';
import { SheetPanel } from './SheetPanel';
import { useDismissKey } from './use-dismiss-key';

/** With large text, the footer scrolls by itself rather than cover the whole sheet. */
const FOOTERS_MOST = 0.62;

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
}

function useRisen(): [boolean, () => void] {
  const [risen, setRisen] = useState(false);
  useEffect(() => {
    if (risen) return;
    const atTheLatest = setTimeout(() => setRisen(true), 3 * MOTION_MS);
    return () => clearTimeout(atTheLatest);
  }, [risen]);
  return [risen, () => setRisen(true)];
}

interface Props extends Sheet {
  closing: boolean;
  onClosed: () => void;
}

export function SheetView({
  title,
  headerButton,
  content,
  footer,
  onNearEnd,
  closing,
  onClosed,
}: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [risen, onRisen] = useRisen();
  useDismissKey(dismissSheet);
  useEffect(() => {
    if (!closing) return;
    // A sheet that is closed before it has been laid out never reports it.
    const timer = setTimeout(onClosed, MOTION_MS);
    return () => clearTimeout(timer);
  }, [closing, onClosed]);

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => {
          shieldFromSecondTap();
          dismissSheet();
        }}
        style={[StyleSheet.absoluteFill, !closing && styles.scrim]}
      />
      <SheetPanel closing={closing} onRisen={onRisen} scrolls={!footer}>
        <Row style={styles.header}>
          <Text kind="title" level={1} numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {headerButton}
          <IconButton icon="close" label="Close" onPress={dismissSheet} />
        </Row>
        {footer ? (
          <>
            {content && (
              <ScrollView
                scrollEventThrottle={100}
                onScroll={({ nativeEvent }) => isNearEnd(nativeEvent) && onNearEnd?.()}
              >
                {content}
              </ScrollView>
            )}
            <ScrollView
              style={[styles.footer, { maxHeight: height * FOOTERS_MOST }]}
              contentContainerStyle={{ paddingBottom: bottom + SPACE.s }}
            >
              {footer}
            </ScrollView>
          </>
        ) : (
          <View style={{ paddingBottom: bottom + SPACE.l }}>{content}</View>
        )}
      </SheetPanel>
      {/* A touch that began on a rising tile would end on the one below it. */}
      {!risen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  header: { paddingLeft: SPACE.l, paddingRight: SPACE.xs },
  title: { flex: 1 },
  footer: { flexShrink: 0, borderTopWidth: 1, borderColor: palette.border },
}));

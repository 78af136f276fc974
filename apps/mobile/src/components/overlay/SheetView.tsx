import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS, RADIUS, SPACE, themedStyles } from '@/core/theme';
import { IconButton } from '../Button';
import { InputContext } from '../form/input-context';
import { Row } from '../Layout';
import { shieldFromSecondTap } from '../tap-shield';
import { Text } from '../Text';
import { closeSheet, type Sheet } from './overlays';
import { SheetInput } from './sheet-input';
import { SheetWithFooter } from './SheetWithFooter';
import { useDismissKey } from './use-dismiss-key';

const GRIP_HEIGHT = 4;
const HANDLE_HEIGHT = GRIP_HEIGHT + 2 * SPACE.s;

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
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
  closing,
  onClosed,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const timing = useBottomSheetTimingConfigs({ duration: MOTION_MS });
  useDismissKey(closeSheet);
  // A touch that begins on a rising tile would end on the one below it.
  const [risen, setRisen] = useState(false);
  useEffect(() => {
    const atTheLatest = setTimeout(() => setRisen(true), 3 * MOTION_MS);
    return () => clearTimeout(atTheLatest);
  }, []);
  useEffect(() => {
    if (!closing) return;
    sheet.current?.close();
    // A sheet that is closed before it has been laid out never reports it.
    const timer = setTimeout(onClosed, MOTION_MS);
    return () => clearTimeout(timer);
  }, [closing, onClosed]);

  const topInset = insets.top + SPACE.xl;
  const header = (
    <Row style={styles.header}>
      <Text kind="title" level={1} numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      {headerButton}
      <IconButton icon="close" label="Close" onPress={closeSheet} />
    </Row>
  );
  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => {
          shieldFromSecondTap();
          closeSheet();
        }}
        style={[StyleSheet.absoluteFill, !closing && styles.scrim]}
      />
      <BottomSheet
        ref={sheet}
        enablePanDownToClose
        // Room to drag further up would let a browser scroll the title out of sight.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onChange={() => setRisen(true)}
        onClose={closeSheet}
        animationConfigs={timing}
        topInset={topInset}
        enableContentPanningGesture={!footer}
        keyboardBlurBehavior="restore"
        backgroundComponent={Background}
        handleComponent={Handle}
        accessible={null}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        {footer ? (
          <SheetWithFooter {...{ header, content, footer, risen }} top={topInset + HANDLE_HEIGHT} />
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.l }}
          >
            {header}
            <View style={{ pointerEvents: risen ? 'auto' : 'none' }}>
              <InputContext value={SheetInput}>{content}</InputContext>
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: GRIP_HEIGHT,
    marginVertical: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: palette.strongBorder,
  },
  header: { paddingLeft: SPACE.l, paddingRight: SPACE.xs },
  title: { flex: 1 },
}));

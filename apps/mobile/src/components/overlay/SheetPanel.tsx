import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  BottomSheetView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS } from '@/core/theme';
import { InputContext, type Input } from '../form/input-context';
import { Background, Handle, HANDLE_HEIGHT, ROOM_ABOVE, type PanelProps } from './sheet-parts';
import { dismissSheet, sheetWithTyping } from './sheet-typing';

// The library's own background and handle announce themselves as sliders.
function PlainBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <Background style={style} />;
}

/** The part of a sheet that slides, follows a finger, and rises with the keyboard. */
export function SheetPanel({ closing, onRisen, scrolls, children }: PanelProps): ReactNode {
  const topInset = useSafeAreaInsets().top + ROOM_ABOVE;
  const { height } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const timing = useBottomSheetTimingConfigs({ duration: MOTION_MS });
  useEffect(() => {
    if (closing) sheet.current?.close();
  }, [closing]);
  const onLowered = (): void => {
    // It comes back up behind the question.
    if (sheetWithTyping()) sheet.current?.snapToIndex(0);
    dismissSheet();
  };
  return (
    <BottomSheet
      ref={sheet}
      enablePanDownToClose
      enableOverDrag={false}
      overDragResistanceFactor={0}
      onChange={onRisen}
      onClose={onLowered}
      animationConfigs={timing}
      topInset={topInset}
      enableContentPanningGesture={scrolls}
      keyboardBlurBehavior="restore"
      backgroundComponent={PlainBackground}
      handleComponent={Handle}
      accessible={null}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {scrolls ? (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <InputContext value={BottomSheetTextInput as Input}>{children}</InputContext>
        </BottomSheetScrollView>
      ) : (
        <BottomSheetView style={{ maxHeight: height - topInset - HANDLE_HEIGHT }}>
          {children}
        </BottomSheetView>
      )}
    </BottomSheet>
  );
}

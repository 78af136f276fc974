import { useRef, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { SPACE } from '@/core/theme';

/** Keeps the focused field in view when the keyboard takes the lower part of the screen. */
export function FormScroll({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  // iOS makes room before its keyboard counts as visible, so the focus is all there is to go by.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser sees to this itself.
    if (Platform.OS === 'web' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = Math.min(top, top + height + 2 * SPACE.xxl - layout.height);
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
    );
  };

  return (
    <ScrollView
      ref={scroller}
      onLayout={reveal}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={content} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.l, padding: SPACE.l } });

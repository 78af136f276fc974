import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS } from '@/core/theme';
import { useDrag } from '@/core/use-drag';
import { InputContext, type Input } from '../form/input-context';
import { Background, Handle, ROOM_ABOVE, type PanelProps } from './sheet-parts';
import { dismissSheet } from './sheet-typing';

/** A drag closes the sheet if it would travel this far. */
const CLOSING_TRAVEL = 100;

/** The sheet starts below the screen, and a plain focus would scroll the page down to it. */
const SheetInput: Input = ({ autoFocus, ref, ...rest }) => {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  useEffect(() => {
    if (autoFocus) (input.current as HTMLElement | null)?.focus({ preventScroll: true });
  }, [autoFocus]);
  return <TextInput {...rest} ref={input} />;
};

/** A drag in a field selects its text, and one in scrolled content scrolls that back. */
function keepsDragForItself(element: Element | null): boolean {
  if (!element) return false;
  if (element.matches('input, textarea') || element.scrollTop > 0) return true;
  return keepsDragForItself(element.parentElement);
}

/** A browser slides the sheet by itself, so its script needs no library for animations. */
export function SheetPanel({ closing, onRisen, scrolls, children }: PanelProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const [pulled, setPulled] = useState(0);
  const drag = useDrag('y', {
    mayBeginOn: (target) => !keepsDragForItself(target as Element),
    onMove: (distance) => setPulled(Math.max(0, distance)),
    onEnd: (travel) => {
      if (travel > CLOSING_TRAVEL) dismissSheet();
      setPulled(0);
    },
  });
  useEffect(() => {
    const timer = setTimeout(onRisen, MOTION_MS);
    return () => clearTimeout(timer);
  }, [onRisen]);
  const held = pulled > 0 && { transform: [{ translateY: pulled }], transitionProperty: 'none' };
  return (
    <View style={[styles.place, { top: top + ROOM_ABOVE }]}>
      <Background style={[styles.panel, held, closing ? styles.lowered : styles.rising]} {...drag}>
        <Handle />
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled">
            <InputContext value={SheetInput}>{children}</InputContext>
          </ScrollView>
        ) : (
          children
        )}
      </Background>
    </View>
  );
}

const LOWERED = { transform: 'translateY(100%)' };

const styles = StyleSheet.create({
  place: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    transitionProperty: 'transform',
    transitionDuration: `${MOTION_MS}ms`,
  },
  // Taken off for closing, or Chromium would draw each frame of that on the page's own thread.
  rising: {
    animationKeyframes: [{ from: LOWERED }],
    animationDuration: `${MOTION_MS}ms`,
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
  lowered: LOWERED,
});

// The one guard against double taps. A tap often brings something new under the finger: a sheet, an
// Undo, the screen beneath. So for a moment a fingertip of the screen takes no touch, and all the
// rest of it does.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { SIZE } from '@/core/theme';

const DOUBLE_TAP_MS = 400;
/** A browser sends its click just after the finger has lifted. */
const CLICK_MS = 50;

interface Place {
  left: number;
  top: number;
}

/** With no `lastsMs`, the second touch is on the shield, which stays until that finger lifts. */
const useShield = create<{ place?: Place; lastsMs?: number }>(() => ({}));

let lastTouch: Place | undefined;

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  lastTouch = { left: pageX - SIZE.touch / 2, top: pageY - SIZE.touch / 2 };
  return false;
}

/** A control calls this when it takes a tap. A press from a keyboard has no place to shield. */
export function shieldFromSecondTap(): void {
  if (lastTouch) useShield.setState({ place: lastTouch, lastsMs: DOUBLE_TAP_MS }, true);
  lastTouch = undefined;
}

function Shield(): ReactNode {
  const shield = useShield();
  const { place } = shield;
  // Timed from when it is drawn, so that a slow render cannot use the moment up.
  useEffect(() => {
    if (shield.lastsMs === undefined) return;
    const timer = setTimeout(() => useShield.setState({}, true), shield.lastsMs);
    return () => clearTimeout(timer);
  }, [shield]);
  if (!place) return null;
  const release = (): void => useShield.setState({ lastsMs: CLICK_MS });
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => useShield.setState({ place }, true)}
      onResponderRelease={release}
      onResponderTerminate={release}
      style={[styles.shield, place]}
    />
  );
}

/** It has to fill the window, since a touch gives its place in the window. */
export function TapShieldHost({ children, ...view }: ViewProps): ReactNode {
  return (
    <View {...view} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: SIZE.touch, height: SIZE.touch, cursor: 'pointer' },
});

import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '@/core/theme';
import { feelLongPress } from '@/core/touch-feedback';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  onLongPress?: (() => void) | undefined;
}

/** Everything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, onPress, onLongPress, ...rest }: Props): ReactNode {
  const longPress =
    onLongPress &&
    (() => {
      feelLongPress();
      onLongPress();
    });
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onLongPress={longPress}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    justifyContent: 'center',
    userSelect: 'none',
  },
  dimmed: { opacity: 0.55 },
});

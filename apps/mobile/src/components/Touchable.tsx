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
import { shieldFromSecondTap } from './tap-shield';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  onLongPress?: (() => void) | undefined;
  /** For a control that stays where it is and is meant to be tapped in quick succession. */
  repeatable?: boolean | undefined;
}

/** Everything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, onPress, onLongPress, repeatable, ...rest }: Props): ReactNode {
  const longPress =
    onLongPress &&
    (() => {
      feelLongPress();
      onLongPress();
    });
  return (
    <Pressable
      role="button"
      onPress={() => {
        if (!repeatable) shieldFromSecondTap();
        onPress();
      }}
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

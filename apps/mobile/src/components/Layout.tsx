import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/core/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that is left. */
  grow?: boolean;
  /** Keeps the page's gutter on every side. */
  padded?: boolean;
}

export function Column({ gap, grow, padded, style, ...rest }: Props): ReactNode {
  return (
    <View
      style={[gap && { gap: SPACE[gap] }, grow && styles.grow, padded && styles.padded, style]}
      {...rest}
    />
  );
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  padded: { padding: SPACE.l },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

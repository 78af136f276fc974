import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/core/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | undefined;
  /** Takes the room that is left. */
  grow?: boolean | undefined;
  /** Keeps the page's gutter on every side. */
  padded?: boolean | undefined;
}

function styleOf({ gap, grow, padded, style }: Props): ViewProps['style'] {
  return [gap && gaps[gap], grow && styles.grow, padded && styles.padded, style];
}

export function Column({ gap, grow, padded, style, ...rest }: Props): ReactNode {
  return <View style={styleOf({ gap, grow, padded, style })} {...rest} />;
}

export function Row({
  gap,
  grow,
  padded,
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, styleOf({ gap, grow, padded, style })]}
      {...rest}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  padded: { padding: SPACE.l },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

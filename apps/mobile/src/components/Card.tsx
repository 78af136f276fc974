import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';

/** One row of a list, with the gutter and the gap to the row above. */
export function Card({ chosen, style, ...rest }: ViewProps & { chosen?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, chosen && styles.chosen, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    marginHorizontal: SPACE.l,
    marginTop: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  chosen: { borderColor: palette.green },
}));

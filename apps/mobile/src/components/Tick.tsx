import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '@/core/theme';
import { Icon } from './icons/Icon';

export function Tick({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, on && styles.on]}>
      {on && <Icon name="check" size={18} colour="onGreen" />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: palette.secondary,
    backgroundColor: palette.card,
  },
  on: { borderColor: palette.green, backgroundColor: palette.green },
}));

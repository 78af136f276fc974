import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  /** What a screen reader calls it. */
  label: string;
  /** Absent while there is nothing to count. */
  percent: number | undefined;
  /** Stands above the bar. */
  text?: string;
}

export function ProgressBar({ label, percent, text }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column
      gap="s"
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={styles.whole}
    >
      {text && <Text centred>{text}</Text>}
      <View style={styles.track}>
        <View style={[styles.filled, { width: `${percent ?? 0}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  whole: { alignSelf: 'stretch', paddingVertical: SPACE.s },
  track: {
    height: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  filled: { height: '100%', backgroundColor: palette.green },
}));

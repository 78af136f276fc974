import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Meta, Text } from '@/components/Text';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';

const TITLE = 'Preparing your journal';

/** Shows while the first start after an upgrade indexes a long history. */
export function IndexingScreen({ share }: { share: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.floor(share * 100);
  return (
    <View role="main" style={styles.page}>
      <Text kind="name" level={1} centred>
        {TITLE}
      </Text>
      <View role="progressbar" aria-label={TITLE} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Meta centred>This happens once after an update.</Meta>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.l,
    padding: SPACE.l,
    backgroundColor: palette.inset,
  },
  track: {
    width: 240,
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: palette.border,
  },
  done: { flex: 1, backgroundColor: palette.green },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Meta, Text } from '@/components/Text';
import { SPACE, themedStyles } from '@/core/theme';

const TITLE = 'Preparing your journal';

/** Shows while the first start after an upgrade indexes a long history. */
export function IndexingScreen({ share }: { share: number }): ReactNode {
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <Text kind="name" level={1} centred>
        {TITLE}
      </Text>
      <ProgressBar label={TITLE} percent={Math.floor(share * 100)} />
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
    padding: SPACE.xxl,
    backgroundColor: palette.inset,
  },
}));

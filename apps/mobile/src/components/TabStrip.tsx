import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, themedStyles } from '@/core/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Tab extends string> {
  labels: Record<Tab, string>;
  current: Tab;
  onChoose: (tab: Tab) => void;
}

export function TabStrip<Tab extends string>({ labels, current, onChoose }: Props<Tab>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {(Object.keys(labels) as Tab[]).map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === current}
          onPress={() => onChoose(tab)}
          style={[styles.tab, tab === current && styles.current]}
        >
          <Text kind="label" colour={tab === current ? 'green' : 'secondary'} centred>
            {labels[tab]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  tab: {
    flexGrow: 1,
    paddingHorizontal: SPACE.s,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: palette.green },
}));

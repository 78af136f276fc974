import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIZE, SPACE, themedStyles } from '@/core/theme';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Gardens', icon: 'tree' },
  { name: 'journal', label: 'Journal', icon: 'book' },
  { name: 'substrates', label: 'Substrates', icon: 'layers' },
  { name: 'settings', label: 'Settings', icon: 'sliders' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const current = state.routes[state.index]?.name === name;
        const colour = current ? 'green' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={current}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, current && styles.current]}>
              <Icon name={icon} colour={colour} />
            </View>
            <Text kind="chip" colour={colour}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  tab: {
    flexGrow: 1,
    minWidth: '24%',
    minHeight: SIZE.button,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
  },
  pill: { paddingHorizontal: SPACE.l, paddingVertical: 2, borderRadius: SPACE.l },
  current: { backgroundColor: palette.tint },
}));

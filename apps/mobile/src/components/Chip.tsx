import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A chip that only shows something. */
export function Tag({ label, chosen }: { label: string; chosen?: boolean | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      kind="chip"
      colour={chosen ? 'onGreen' : 'secondary'}
      numberOfLines={1}
      centred
      style={[styles.tag, chosen && styles.chosen]}
    >
      {label}
    </Text>
  );
}

/** With `chosen` given, it is one choice among several. */
export function Chip({ label, onPress, chosen }: Action & { chosen?: boolean }): ReactNode {
  const choice = chosen !== undefined && { role: 'radio' as const, 'aria-checked': chosen };
  return (
    <Touchable onPress={onPress} {...choice}>
      <Tag label={label} chosen={chosen} />
    </Touchable>
  );
}

/** A chip that is on or off by itself. One that is on shows that a tap takes it off. */
export function ToggleChip({
  label,
  onPress,
  on,
  icon,
}: Action & { on: boolean; icon?: IconName }): ReactNode {
  const styles = useStyles();
  const colour = on ? 'onGreen' : 'secondary';
  return (
    <Touchable role="checkbox" aria-checked={on} onPress={onPress}>
      <View style={[styles.tag, styles.withIcons, on && styles.chosen]}>
        {icon && <Icon name={icon} size={16} colour={colour} />}
        <Text kind="chip" colour={colour} numberOfLines={1} style={styles.shrink}>
          {label}
        </Text>
        {on && <Icon name="close" size={16} colour={colour} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({
  children,
  gutter,
}: {
  children: ReactNode;
  gutter?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={[styles.row, gutter && styles.gutter]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  tag: {
    maxWidth: 260,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.green, backgroundColor: palette.green },
  withIcons: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrink: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACE.s, alignItems: 'center' },
  gutter: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
}));

import type { ReactNode } from 'react';
import { RADIUS, SIZE, SPACE, themedStyles, type Colour } from '@/core/theme';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = {
  solid: 'onGreen',
  outline: 'green',
  tinted: 'green',
  small: 'green',
  plain: 'green',
  danger: 'danger',
} satisfies Record<string, Colour>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  look?: keyof typeof INK;
  icon?: IconName;
  disabled?: boolean;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spoken?: string;
}

export function Button({
  label,
  onPress,
  look = 'solid',
  icon,
  disabled,
  spoken,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, styles[look]]}
      onPress={onPress}
      disabled={disabled}
      aria-label={spoken}
    >
      {icon && <Icon name={icon} size={20} colour={INK[look]} />}
      <Text
        kind={look === 'small' ? 'label' : 'strong'}
        colour={INK[look]}
        centred
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconProps extends Action {
  icon: IconName;
  look?: 'solid' | 'tinted' | 'plain';
  repeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'plain',
  repeatable,
}: IconProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.round, styles[`${look}Round`]]}
      onPress={onPress}
      repeatable={repeatable}
      aria-label={label}
    >
      <Icon name={icon} colour={look === 'plain' ? 'text' : INK[look]} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.input,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
  solid: { minHeight: SIZE.button, paddingHorizontal: SPACE.xl, backgroundColor: palette.green },
  outline: { borderWidth: 1, borderColor: palette.strongBorder },
  tinted: { backgroundColor: palette.tint },
  small: { paddingHorizontal: SPACE.m, backgroundColor: palette.tint },
  plain: { paddingHorizontal: SPACE.m },
  danger: { borderWidth: 1, borderColor: palette.danger },
  round: { alignItems: 'center', borderRadius: RADIUS.round },
  solidRound: { width: SIZE.button, height: SIZE.button, backgroundColor: palette.green },
  tintedRound: { backgroundColor: palette.tint },
  plainRound: {},
}));

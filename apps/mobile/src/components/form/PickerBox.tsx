import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Action } from '../Button';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useInputStyles } from './input-styles';

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  value,
  icon = 'down',
  onPress,
}: Action & { value: string; icon?: IconName }): ReactNode {
  const styles = useInputStyles();
  const open = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={open} style={[styles.box, styles.picker]}>
      <Text style={styles.grow}>{value}</Text>
      <Icon name={icon} size={20} colour="secondary" />
    </Touchable>
  );
}

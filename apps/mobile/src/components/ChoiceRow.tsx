import type { ReactNode } from 'react';
import { SIZE, SPACE, themedStyles } from '@/core/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './icons/Icon';
import { Column } from './Layout';
import { Meta, Text } from './Text';
import { Tick } from './Tick';
import { Touchable } from './Touchable';

interface Props extends Action {
  detail?: string | undefined;
  icon?: IconName;
  /** Makes the row one of a set to pick one from. */
  chosen?: boolean;
  /** Makes the row one of a set to pick several from. */
  ticked?: boolean;
}

export function ChoiceRow({ label, detail, icon, chosen, ticked, onPress }: Props): ReactNode {
  const state = ticked ?? chosen;
  const role = ticked === undefined ? ('radio' as const) : ('checkbox' as const);
  return (
    <Touchable
      onPress={onPress}
      style={useStyles().row}
      {...(state !== undefined && { role, 'aria-checked': state })}
    >
      {ticked !== undefined && <Tick on={ticked} />}
      {icon && <Icon name={icon} size={22} colour="green" />}
      <Column grow>
        <Text colour={icon ? 'green' : 'text'}>{label}</Text>
        {!!detail && <Meta>{detail}</Meta>}
      </Column>
      {chosen && <Icon name="check" colour="green" />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
}));

import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE, themedStyles } from '@/core/theme';

interface Props {
  /** A row of an unfolded run has none. */
  icon: IconName | undefined;
  title: string;
  when: string;
  hint: IconName;
  onPress: () => void;
}

/** A quiet line of history, for routine watering and for runs. It lines up with `EntryRow`. */
export function ThinRow({ icon, title, when, hint, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      onLongPress={hint === 'more' ? onPress : undefined}
      style={[styles.row, !icon && styles.inRun]}
      {...((hint === 'down' || hint === 'up') && { 'aria-expanded': hint === 'up' })}
    >
      {icon && <Icon name={icon} size={ICON} colour="secondary" />}
      <Meta style={[styles.title, icon && styles.afterIcon]}>{title}</Meta>
      <Text kind="figure" colour="secondary" style={styles.when}>
        {when}
      </Text>
      <Icon name={hint} size={20} colour="secondary" />
    </Touchable>
  );
}

const ICON = 16;

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingLeft: SPACE.l + SPACE.m,
    paddingRight: SPACE.m,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  inRun: { paddingLeft: SPACE.l + ICON + 3 * SPACE.m, backgroundColor: palette.inset },
  title: { flexGrow: 1, flexShrink: 1 },
  afterIcon: { marginLeft: SPACE.m },
  when: { flexShrink: 0, maxWidth: '40%', textAlign: 'right' },
}));

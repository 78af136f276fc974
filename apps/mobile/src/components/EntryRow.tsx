import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icons/Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADIUS, roomForText, SPACE, themedStyles } from '@/core/theme';

interface Props {
  icon: IconName | undefined;
  title: ReactNode;
  when?: string;
  /** Says what a tap does: opens a menu or a page, or unfolds. */
  hint: IconName;
  onPress: () => void;
  /** Further lines of text. */
  children?: ReactNode;
  /** What can be tapped apart from the row. */
  below?: ReactNode;
  /** A button at the row's end. Where large text leaves it no room, it drops beneath. */
  beside?: ReactNode;
}

/** A row of history or of to-dos. */
export function EntryRow({
  icon,
  title,
  when,
  hint,
  onPress,
  children,
  below,
  beside,
}: Props): ReactNode {
  const styles = useStyles();
  const isFold = hint === 'down' || hint === 'up';
  return (
    <View style={[styles.entry, !!beside && styles.withButton]}>
      <Touchable
        onPress={onPress}
        onLongPress={hint === 'more' ? onPress : undefined}
        style={[styles.main, !!beside && styles.shortened]}
        {...(isFold && { 'aria-expanded': hint === 'up' })}
      >
        <View style={icon ? styles.badge : styles.indent}>
          {icon && <Icon name={icon} size={22} colour="green" />}
        </View>
        <Column grow style={styles.text}>
          <Row wrap style={styles.heading}>
            <Text kind={icon ? 'strong' : 'meta'} style={styles.title}>
              {title}
            </Text>
            {when && (
              <Text kind="figure" colour="secondary">
                {when}
              </Text>
            )}
          </Row>
          {children}
        </Column>
        <View style={styles.hint}>
          <Icon name={hint} size={20} colour="secondary" />
        </View>
      </Touchable>
      {beside && <View style={styles.beside}>{beside}</View>}
      {below && <View style={styles.below}>{below}</View>}
    </View>
  );
}

const BADGE = 40;

const useStyles = themedStyles((palette) => ({
  entry: { borderBottomWidth: 1, borderColor: palette.border },
  main: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.m,
    paddingVertical: SPACE.m,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
  },
  badge: {
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  indent: { width: BADGE },
  text: { alignSelf: 'center' },
  heading: { alignItems: 'baseline', columnGap: SPACE.s },
  // A long title wraps beside its day. Only large text pushes the day beneath it.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: roomForText(120), maxWidth: '100%' },
  hint: { alignSelf: 'center' },
  below: {
    gap: SPACE.s,
    paddingBottom: SPACE.m,
    paddingLeft: SPACE.l + BADGE + SPACE.m,
    paddingRight: SPACE.l,
  },
  withButton: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  shortened: { flexGrow: 1, flexBasis: 220, paddingRight: SPACE.xs },
  beside: { alignSelf: 'center', paddingRight: SPACE.l, paddingVertical: SPACE.s },
}));

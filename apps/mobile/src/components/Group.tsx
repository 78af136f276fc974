import type { ReactNode } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';
import { SIZE, SPACE, themedStyles, usePalette, type Colour } from '@/core/theme';
import { Icon } from './icons/Icon';
import { Column } from './Layout';
import { Meta, Text } from './Text';
import { Touchable } from './Touchable';

/** Full-width rows under a small heading, as in Settings. */
export function Group({ heading, children }: { heading: string; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Text kind="chip" colour="secondary" level={2} style={styles.heading}>
        {heading}
      </Text>
      {children && <View style={styles.rows}>{children}</View>}
    </View>
  );
}

interface RowProps {
  label: string;
  value?: string | undefined;
  colour?: Colour;
  onPress?: (() => void) | undefined;
  children?: ReactNode;
}

export function GroupRow({ label, value, colour, onPress, children }: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.pair}>
        <Text colour={colour ?? 'text'} style={styles.shrink}>
          {label}
        </Text>
        {!!value && (
          <Text colour="secondary" style={styles.shrink}>
            {value}
          </Text>
        )}
        {children}
      </View>
      {onPress && <Icon name="forward" size={18} colour="secondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface ToggleProps {
  label: string;
  hint?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Toggle({ label, hint, on, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  // The second name is react-native-web's.
  const thumb = { thumbColor: palette.onPhoto, activeThumbColor: palette.onPhoto };
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!on)}
        style={styles.label}
      >
        <Column>
          <Text>{label}</Text>
          {hint && <Meta>{hint}</Meta>}
        </Column>
      </Pressable>
      <Switch
        aria-label={label}
        value={on}
        onValueChange={onChange}
        trackColor={{ false: palette.strongBorder, true: palette.green }}
        style={styles.toggle}
        {...thumb}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xl, paddingBottom: SPACE.s },
  rows: { borderTopWidth: 1, borderColor: palette.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  pair: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.l,
  },
  shrink: { flexShrink: 1, maxWidth: '100%', marginVertical: SPACE.xs / 2 },
  label: { flex: 1, minHeight: SIZE.touch, paddingVertical: SPACE.s, justifyContent: 'center' },
  toggle: Platform.select({ web: { height: 26 }, default: {} }),
}));

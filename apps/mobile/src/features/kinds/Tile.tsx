import { useId, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, roomForText, SPACE, themedStyles } from '@/core/theme';

// Each cell holds its own share of the gaps, so that the columns are exact at any width.
const HALF_GAP = 3;
const GRID = { margin: -HALF_GAP, alignItems: 'stretch' } as const;

export function TileGrid(props: ViewProps): ReactNode {
  return <Row wrap style={GRID} {...props} />;
}

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Given in a form, where five tiles fill a line and one of them stays chosen. */
  chosen?: boolean;
  /** A short line beneath the label. */
  note?: string | undefined;
  /** For a tile that opens a screen and records nothing. */
  tinted?: boolean;
  disabled?: boolean;
}

export function Tile({ icon, label, onPress, chosen, note, tinted, disabled }: Props): ReactNode {
  const styles = useStyles();
  const noteId = useId();
  const inForm = chosen !== undefined;
  return (
    <View style={[styles.cell, inForm ? styles.small : styles.large, tinted && styles.growing]}>
      <Touchable
        onPress={onPress}
        disabled={disabled}
        aria-label={label}
        style={[styles.tile, tinted && styles.tinted, chosen && styles.chosen]}
        {...(inForm && { role: 'radio', 'aria-checked': chosen })}
        {...(note && { accessibilityHint: note, 'aria-describedby': noteId })}
      >
        <Icon name={icon} size={inForm ? 24 : 28} colour={chosen ? 'onGreen' : 'green'} />
        <Text kind="chip" colour={chosen ? 'onGreen' : 'text'} centred>
          {label}
        </Text>
        {note && (
          <Row style={styles.noteLine}>
            <Text
              id={noteId}
              numberOfLines={1}
              kind="chip"
              colour="green"
              centred
              style={styles.note}
            >
              {note}
            </Text>
          </Row>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { padding: HALF_GAP, maxWidth: '50%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    paddingHorizontal: 2,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  small: { minWidth: '20%', minHeight: 70 },
  large: { minWidth: '25%', minHeight: 78 },
  // It takes what is left of its line, and its label wraps rather than start another.
  growing: { flexGrow: 1, flexBasis: roomForText(70), maxWidth: '100%' },
  // The note takes no width of its own, so that it never moves another tile.
  noteLine: { alignSelf: 'stretch' },
  note: { flexGrow: 1, width: 0, fontSize: 11, lineHeight: 14 },
  tinted: { backgroundColor: palette.tint },
  chosen: { borderColor: palette.green, backgroundColor: palette.green },
}));

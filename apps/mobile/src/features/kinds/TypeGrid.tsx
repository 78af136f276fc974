import { labelsOf, WORK_TYPES, type WorkType } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';

// Each cell holds its own share of the gaps, so that the columns are exact at any width.
const HALF_GAP = 3;
const GRID = { margin: -HALF_GAP, alignItems: 'stretch' } as const;

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Given in a form, where the tiles are small and one of them stays chosen. */
  chosen?: boolean;
  wide?: boolean;
}

export function Tile({ icon, label, onPress, chosen, wide }: TileProps): ReactNode {
  const styles = useStyles();
  const inForm = chosen !== undefined;
  return (
    <View style={[styles.cell, inForm ? styles.small : styles.large, wide && styles.wide]}>
      <Touchable
        onPress={onPress}
        style={[styles.tile, wide && styles.tinted, chosen && styles.chosen]}
        {...(inForm && { role: 'radio', 'aria-checked': chosen })}
      >
        <Icon name={icon} size={inForm ? 24 : 32} colour={chosen ? 'onGreen' : 'green'} />
        <Text kind={inForm ? 'chip' : 'label'} colour={chosen ? 'onGreen' : 'text'} centred>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

export function TypeGrid({
  onChoose,
  children,
}: {
  onChoose: (type: WorkType) => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Row wrap style={GRID}>
      {WORK_TYPES.map((type) => (
        <Tile key={type} icon={type} label={labelsOf(type).action} onPress={() => onChoose(type)} />
      ))}
      {children}
    </Row>
  );
}

export function TypeField(): ReactNode {
  const { field, fieldState } = useController<{ type: string }>({ name: 'type' });
  return (
    <Field label="Type" problem={fieldState.error?.message}>
      <Row wrap style={GRID} role="radiogroup" aria-label="Type">
        {WORK_TYPES.map((type) => (
          <Tile
            key={type}
            icon={type}
            label={labelsOf(type).action}
            chosen={field.value === type}
            onPress={() => field.onChange(type)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { padding: HALF_GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  small: { minWidth: '20%', minHeight: 76, flexGrow: 1 },
  large: { minWidth: '33.3%', minHeight: 112 },
  wide: { flexGrow: 1 },
  tinted: { backgroundColor: palette.tint },
  chosen: { borderColor: palette.green, backgroundColor: palette.green },
}));

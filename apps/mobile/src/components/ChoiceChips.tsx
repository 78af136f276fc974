import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/core/theme';
import { Chip } from './Chip';
import { Row } from './Layout';

export type Choices<Value> = readonly (readonly [value: Value, label: string])[];

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  choices: Choices<Value>;
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** A few chips, of which one is chosen. */
export function ChoiceChips<Value extends string | number>({
  label,
  choices,
  chosen,
  onChoose,
}: Props<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(([value, name]) => (
        <Chip key={value} label={name} chosen={value === chosen} onPress={() => onChoose(value)} />
      ))}
    </Row>
  );
}

// A chip's target is taller than it looks, which is gap enough between the lines.
const styles = StyleSheet.create({ group: { columnGap: SPACE.s } });

import type { TodoTexts } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Tag, ToggleChip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/core/theme';
import { toggled } from '@/core/toggled';
import { monthName } from './due-text';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

function MonthsField(): ReactNode {
  const { field } = useController<TodoTexts, 'repeatMonths'>({ name: 'repeatMonths' });
  const chosen = new Set(field.value);
  return (
    <Field label="Only in these months">
      <Row wrap role="group" aria-label="Only in these months">
        {MONTHS.map((month) => (
          <Touchable
            key={month}
            role="checkbox"
            aria-checked={chosen.has(month)}
            style={styles.month}
            onPress={() => field.onChange([...toggled(chosen, month)])}
          >
            <Tag label={monthName(month)} chosen={chosen.has(month)} />
          </Touchable>
        ))}
      </Row>
      <Meta>
        {chosen.size === 0
          ? 'With none chosen, it repeats all year.'
          : 'In the other months it is never due or overdue.'}
      </Meta>
    </Field>
  );
}

export function RepeatFields(): ReactNode {
  const { field: yearly } = useController<TodoTexts, 'isYearly'>({ name: 'isYearly' });
  const repeatDays = useWatch<TodoTexts, 'repeatDays'>({ name: 'repeatDays' });
  return (
    <>
      <Column>
        {yearly.value ? (
          <Text kind="label" colour="secondary">
            Repeat
          </Text>
        ) : (
          <TextField
            name="repeatDays"
            label="Repeat every (days)"
            placeholder="No repeat"
            inputMode="numeric"
          />
        )}
        <Row>
          <ToggleChip
            label="Every year"
            on={yearly.value}
            onPress={() => yearly.onChange(!yearly.value)}
          />
        </Row>
      </Column>
      {!yearly.value && repeatDays.trim() !== '' && <MonthsField />}
    </>
  );
}

const styles = StyleSheet.create({ month: { minWidth: '25%', paddingRight: SPACE.xs } });

import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { currentDay, localDay, localNoon } from '@/core/clock';
import { formatDay } from '@/core/format';
import { usePalette } from '@/core/theme';
import type { DayInputProps } from './day-input-props';
import { PickerBox } from './PickerBox';

export function DayInput({ label, day, latest, onChange }: DayInputProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { green } = usePalette();
  return (
    <>
      <PickerBox
        label={label}
        value={day ? formatDay(day) : 'Not set'}
        icon="calendar"
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          value={localNoon(day || currentDay())}
          {...(Platform.OS === 'ios' && { display: 'inline', accentColor: green })}
          {...(latest && { maximumDate: localNoon(latest) })}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            // iOS reports each turn of its month wheel too, so its calendar stays open.
            setOpen(Platform.OS === 'ios');
            onChange(localDay(date));
          }}
        />
      )}
    </>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { localDay, localNoon } from '@/core/clock';
import { formatDay } from '@/core/format';
import { usePalette } from '@/core/theme';
import { useToday } from '@/core/use-today';
import type { DayInputProps } from './day-input-props';
import { PickerBox } from './PickerBox';

/** Android asks in a dialog. iOS unfolds a calendar under the field. */
export function DayInput({ label, day, latest, onChange }: DayInputProps): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const today = useToday();
  const { green } = usePalette();
  const showsCalendar = unfolded && day !== '';
  const picker = {
    value: localNoon(day || today),
    ...(latest && { maximumDate: localNoon(latest) }),
    onValueChange: (_: unknown, date: Date) => onChange(localDay(date)),
  };

  const open = (): void => {
    // As a component, the dialog would go back to its first day at each render of the form.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The calendar opens on today, and reports no tap on the day that it already shows.
    if (day === '') onChange(today);
    setUnfolded(!showsCalendar);
  };

  return (
    <>
      <PickerBox
        label={label}
        value={day ? formatDay(day) : 'Not set'}
        icon="calendar"
        onPress={open}
      />
      {showsCalendar && <DateTimePicker display="inline" accentColor={green} {...picker} />}
    </>
  );
}

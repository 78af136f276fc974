import type { ReactNode } from 'react';
import { unstable_createElement } from 'react-native-web';
import type { DayInputProps } from './day-input-props';
import { useInputStyles } from './input-styles';

/** The browser's own date input, with the app's styles. */
export function DayInput({
  label,
  day,
  latest = '9999-12-31',
  onChange,
}: DayInputProps): ReactNode {
  const styles = useInputStyles();
  return unstable_createElement('input', {
    type: 'date',
    'aria-label': label,
    value: day,
    max: latest,
    onChange: ({ target }: { target: HTMLInputElement }) => onChange(target.value),
    style: [styles.box, styles.text, { boxSizing: 'border-box', borderStyle: 'solid' }],
  });
}

import { Platform, type TextInputProps } from 'react-native';

type Keys = Pick<TextInputProps, 'inputMode' | 'keyboardType'>;

/** A decimal keypad has no space and no slash. */
const WITH_FRACTIONS = Platform.select<Keys>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'phone-pad' },
  default: { inputMode: 'text' },
});

/** The keyboard for a number in this unit. Inches are written with fractions, as in "12 1/2". */
export function numberKeys(unit: string | undefined): Keys {
  return unit === 'in' ? WITH_FRACTIONS : { inputMode: 'decimal' };
}

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Input } from '../form/input-context';

/** Tells its sheet to rise with the keyboard. */
export const SheetInput = BottomSheetTextInput as Input;

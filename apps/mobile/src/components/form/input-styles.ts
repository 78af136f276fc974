import { Platform } from 'react-native';
import { RADIUS, SIZE, SPACE, themedStyles, TYPE } from '@/core/theme';

export const useInputStyles = themedStyles((palette) => ({
  box: {
    minHeight: SIZE.touch,
    minWidth: 0,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.strongBorder,
    backgroundColor: palette.card,
  },
  // Without a line height, which pushes the text of a one-line field off centre on iOS.
  text: { fontFamily: TYPE.body.fontFamily, fontSize: TYPE.body.fontSize, color: palette.text },
  multiline: {
    minHeight: 104,
    paddingVertical: SPACE.m,
    lineHeight: TYPE.body.lineHeight,
    textAlignVertical: 'top',
  },
  // Only so far that its error stays in view. A phone's field grows unasked.
  growsWithText: { maxHeight: 280, ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
  invalid: { borderColor: palette.danger },
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.xs },
  grow: { flex: 1 },
}));

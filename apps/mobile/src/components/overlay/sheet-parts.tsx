import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';

export interface PanelProps {
  closing: boolean;
  onRisen: () => void;
  /** All of it scrolls as one. Otherwise its parts share the height that the screen has. */
  scrolls: boolean;
  children: ReactNode;
}

/** How much of the screen shows above the tallest sheet, below the status bar. */
export const ROOM_ABOVE = SPACE.xl;

const GRIP_HEIGHT = 4;
export const HANDLE_HEIGHT = GRIP_HEIGHT + 2 * SPACE.s;

export function Background({ style, ...view }: ViewProps): ReactNode {
  return <View style={[style, useStyles().background]} {...view} />;
}

export function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((palette) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: GRIP_HEIGHT,
    marginVertical: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: palette.strongBorder,
  },
}));

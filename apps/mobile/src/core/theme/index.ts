import { createContext, use } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './palette';

export type { Colour } from './palette';
export { FONTS, TYPE } from './type';

export type Scheme = keyof typeof PALETTES;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADIUS = { chip: 8, input: 12, card: 14, sheet: 20, round: 999 };
export const SIZE = { touch: 48, button: 56, column: 640 };
export const MOTION_MS = 200;

/** A width that grows with the phone's text size. */
export function roomForText(points: number): number {
  return points * PixelRatio.getFontScale();
}

/** One listener at the root follows the system, in place of one in every piece of text. */
export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** Builds a component's styles once for light and once for dark, and gives the hook that picks. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme): Styles =>
    (built[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return () => stylesFor(use(SchemeContext));
}

import type { ReactNode } from 'react';
import { usePalette } from '@/core/theme';
import { LineArt } from './LineArt';
import { DRAWING } from './paths';

/** The line drawing of empty lists and of trees without a photo. */
export function Drawing({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  const paths = [
    { d: DRAWING.trunk, stroke: palette.bark },
    { d: DRAWING.foliage, stroke: palette.green, fill: palette.tint },
    { d: DRAWING.pot, stroke: palette.green },
  ];
  return <LineArt size={size} grid={120} paths={paths} />;
}

import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '@/core/theme';
import { DRAWING } from './paths';

/** The line drawing of empty lists and of trees without a photo. */
export function Drawing({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <G strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={DRAWING.trunk} fill="none" stroke={palette.bark} />
        <Path d={DRAWING.foliage} fill={palette.tint} stroke={palette.green} />
        <Path d={DRAWING.pot} fill="none" stroke={palette.green} />
      </G>
    </Svg>
  );
}

import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { PEN, UNSHRINKING, type LineArtProps } from './line-art-props';

export function LineArt({ size, grid, paths }: LineArtProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${grid} ${grid}`} style={UNSHRINKING} aria-hidden>
      {paths.map((path, index) => (
        <Path key={index} {...PEN} {...path} />
      ))}
    </Svg>
  );
}

import type { ReactNode } from 'react';
import { PEN, UNSHRINKING, type LineArtProps } from './line-art-props';

/** A browser draws SVG by itself, and a screen has dozens of these. */
export function LineArt({ size, grid, paths }: LineArtProps): ReactNode {
  return (
    <svg
      width={size}
      height={size}
      viewBox={`0 0 ${grid} ${grid}`}
      style={UNSHRINKING}
      aria-hidden
      {...PEN}
    >
      {paths.map((path, index) => (
        <path key={index} {...path} />
      ))}
    </svg>
  );
}

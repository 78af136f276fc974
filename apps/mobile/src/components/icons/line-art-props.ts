export interface LineArtProps {
  size: number;
  /** The side of the square that the paths are drawn in. */
  grid: number;
  paths: { d: string; stroke: string; fill?: string }[];
}

export const PEN = {
  fill: 'none',
  strokeWidth: 1.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export const UNSHRINKING = { flexShrink: 0 };

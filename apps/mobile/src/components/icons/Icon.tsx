import type { ReactNode } from 'react';
import { usePalette, type Colour } from '@/core/theme';
import { LineArt } from './LineArt';
import { ICON_PATHS, type IconName } from './paths';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Icons are named after types of work, and a newer server may know more of those. */
const FALLBACK = 'note';

export function Icon({ name, size = 24, colour = 'text' }: Props): ReactNode {
  const d = ICON_PATHS[name in ICON_PATHS ? name : FALLBACK];
  return <LineArt size={size} grid={24} paths={[{ d, stroke: usePalette()[colour] }]} />;
}

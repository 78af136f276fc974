import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette, type Colour } from '@/core/theme';
import { ICON_PATHS, type IconName } from './paths';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Icons are named after types of work, and a newer server may know more of those. */
const FALLBACK = 'note';

const FIXED = { flexShrink: 0 };

export function Icon({ name, size = 24, colour = 'text' }: Props): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={FIXED} aria-hidden>
      <Path
        d={ICON_PATHS[name in ICON_PATHS ? name : FALLBACK]}
        fill="none"
        stroke={usePalette()[colour]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

// Draws the icons and the splash from the app's own tree. Run it when that or the palette changes.
import { join } from 'node:path';
import sharp from 'sharp';
import { DRAWING } from '../src/components/icons/paths';
import { PALETTES, type Palette } from '../src/core/theme/palette';

const APP = join(__dirname, '..');

interface Picture {
  pixels: number;
  /** How much of the width the drawing's grid takes. */
  share: number;
  ground?: string;
  tree: string;
}

const { light, dark } = PALETTES;

/** Filled, so that it still reads at the size of a browser tab. */
const solid = (colour: string): string => `
  <g fill="${colour}" stroke="${colour}" stroke-width="2.5">
    <path d="${DRAWING.trunk}" fill="none" stroke-width="3.5"/>
    <path d="${DRAWING.foliage}"/>
    <path d="${DRAWING.pot}"/>
  </g>`;

const outlined = ({ bark, green, tint }: Palette): string => `
  <g fill="none" stroke="${green}" stroke-width="1.5">
    <path d="${DRAWING.trunk}" stroke="${bark}"/>
    <path d="${DRAWING.foliage}" fill="${tint}"/>
    <path d="${DRAWING.pot}"/>
  </g>`;

const ICON = { share: 0.86, ground: light.green, tree: solid(light.page) };

const PICTURES: Record<string, Picture> = {
  'assets/icons/icon': { ...ICON, pixels: 1024 },
  // A launcher may cut away all but a circle of 61% of the width.
  'assets/icons/adaptive': { pixels: 1024, share: 0.62, tree: solid(light.page) },
  'assets/icons/favicon': { ...ICON, pixels: 96, share: 1.1 },
  'assets/icons/splash-light': { pixels: 640, share: 1, tree: outlined(light) },
  'assets/icons/splash-dark': { pixels: 640, share: 1, tree: outlined(dark) },
  'public/icons/small': { ...ICON, pixels: 192 },
  'public/icons/large': { ...ICON, pixels: 512 },
  // For the web build, the circle is 80% of the width.
  'public/icons/maskable': { ...ICON, pixels: 512, share: 0.78 },
};

function draw(name: string, { pixels, share, ground, tree }: Picture): Promise<unknown> {
  const side = 120 / share;
  const corner = 60 - side / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${corner} ${corner} ${side} ${side}" stroke-linecap="round" stroke-linejoin="round"
    >${tree}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .png({ compressionLevel: 9 })
    .toFile(join(APP, `${name}.png`));
}

void Promise.all(Object.entries(PICTURES).map(([name, picture]) => draw(name, picture)));

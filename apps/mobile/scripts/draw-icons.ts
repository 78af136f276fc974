// Draws the icons and the splash from the app's own tree. Run it when that or the palette changes.
import { join } from 'node:path';
import sharp from 'sharp';
import { DRAWING } from '../src/components/icons/paths';
import { PALETTES, type Palette } from '../src/core/theme/palette';

const FOLDER = join(__dirname, '../assets/icons');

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

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.86, ground: light.green, tree: solid(light.page) },
  // A launcher may cut away all but a circle of 61% of the width.
  adaptive: { pixels: 1024, share: 0.62, tree: solid(light.page) },
  favicon: { pixels: 96, share: 1.1, ground: light.green, tree: solid(light.page) },
  'splash-light': { pixels: 640, share: 1, tree: outlined(light) },
  'splash-dark': { pixels: 640, share: 1, tree: outlined(dark) },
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
    .toFile(join(FOLDER, `${name}.png`));
}

void Promise.all(Object.entries(PICTURES).map(([name, picture]) => draw(name, picture)));

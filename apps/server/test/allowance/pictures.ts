import { randomBytes } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';

/** One colour, so that the file is small however much it unpacks to. */
export const plain = (width: number, height: number, channels: 3 | 4 = 3): Sharp =>
  sharp({
    create: { width, height, channels, background: { r: 30, g: 120, b: 60, alpha: 0.5 } },
    limitInputPixels: false,
  });

/** Random pixels, which no encoder can pack. */
export const noise = (width: number, height: number, channels: 3 | 4 = 3): Sharp =>
  sharp(randomBytes(width * height * channels), { raw: { width, height, channels } });

export const rotated = (picture: Sharp): Sharp => picture.withMetadata({ orientation: 6 });

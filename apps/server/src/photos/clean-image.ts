import { readFile } from 'node:fs/promises';
import { LIMITS, Refusal } from '@bonsai/domain';
import type { Metadata, OutputInfo } from 'sharp';
import {
  ConverterFailed,
  convertHere,
  convertInOwnProcess,
  openPicture,
  type Step,
} from './convert-picture';

const THUMB_SHORT_SIDE = 480;
const THUMB_LONG_SIDE = 4 * THUMB_SHORT_SIDE;

// libvips holds hundreds of whole rows, and deeper pixels make them longer. Panoramas are JPEGs.
const MAX_SIDES = { 'a JPEG': 30_000, 'a PNG or WebP': 16_384, 'a 16-bit PNG': 8192 };
// WebP, interlaced and rotated pictures are held whole, some several times over.
const MAX_INTERLACED_BYTES = 200_000_000;
const HALVED_ABOVE_PIXELS = { png: 13_000_000, wholeJpeg: 25_000_000 };

// The app's own uploads are within this, and are spared the start of a process.
const ORDINARY_SIDE = 3000;

export interface CleanImage {
  format: 'jpeg' | 'png';
  full: Buffer;
  thumb: Buffer;
}

function notAnImage(): never {
  throw new Refusal(415, 'file', 'The file must be a whole JPEG, PNG or WebP image');
}

/** An interlaced file is unpacked whole. A JPEG then takes two bytes a sample, as 16 bits do. */
function unpackedBytes(found: Metadata): number {
  const { width, height, channels, depth, format, chromaSubsampling } = found;
  const samples = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  return width * height * samples * (format === 'jpeg' || depth === 'ushort' ? 2 : 1);
}

function refuseTooLarge(found: Metadata): void {
  const refuse = (limit: string): never => {
    throw new Refusal(413, 'file', limit);
  };
  const deepOrNot = found.depth === 'ushort' ? 'a 16-bit PNG' : 'a PNG or WebP';
  const kind = found.format === 'jpeg' ? 'a JPEG' : deepOrNot;
  if (Math.max(found.width, found.height) > MAX_SIDES[kind]) {
    refuse(`A side of ${kind} can be at most ${MAX_SIDES[kind].toLocaleString('en')} pixels`);
  }
  if (found.width * found.height > LIMITS.photoPixels) {
    refuse(`A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels`);
  }
  if (found.isProgressive && unpackedBytes(found) > MAX_INTERLACED_BYTES) {
    refuse(`An interlaced photo can unpack to at most ${MAX_INTERLACED_BYTES / 1e6} MB`);
  }
}

function isHalved(found: Metadata, format: CleanImage['format']): boolean {
  const pixels = found.width * found.height;
  if (format === 'png') return pixels > HALVED_ABOVE_PIXELS.png;
  return (found.isProgressive || found.format === 'webp') && pixels > HALVED_ABOVE_PIXELS.wholeJpeg;
}

function blamePhoto(error: Error): never {
  if (error instanceof ConverterFailed) throw error;
  // libvips gives no code for a full disk.
  if (/No space left/i.test(error.message)) throw Object.assign(error, { code: 'ENOSPC' });
  return notAnImage();
}

function thumbSteps({ width, height }: OutputInfo): Step[] {
  const scale = Math.min(
    1,
    THUMB_SHORT_SIDE / Math.min(width, height),
    THUMB_LONG_SIDE / Math.max(width, height),
  );
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return [
    ['resize', { width: scaled(width), height: scaled(height), fit: 'fill' }],
    ['flatten', { background: 'white' }],
    ['jpeg', {}],
  ];
}

/**
 * Encodes the pixels afresh and upright, which leaves behind the location and all other metadata.
 * It writes files beside `path`, which must be in a temporary folder.
 */
export async function cleanImage(path: string): Promise<CleanImage> {
  const found = await openPicture(path).metadata().catch(notAnImage);
  refuseTooLarge(found);
  const { width, height } = found.autoOrient;
  const isOrdinary = Math.max(width, height) <= ORDINARY_SIDE && found.depth !== 'ushort';
  const convert = isOrdinary ? convertHere : convertInOwnProcess;
  const format = found.format === 'png' || found.hasAlpha ? 'png' : 'jpeg';
  const [fullPath, thumbPath] = [`${path}.full`, `${path}.thumb`];

  /** Encodes at this width, or at a narrower one at which the file could be uploaded again. */
  async function encode(atWidth: number): Promise<OutputInfo> {
    // These encoders work strip by strip. WebP's, or optimised JPEG coding, holds the whole picture.
    const steps: Step[] = [
      ['resize', { width: atWidth }],
      [format, format === 'png' ? {} : { quality: 90, optimiseCoding: false }],
    ];
    const written = await convert(path, steps, fullPath).catch(blamePhoto);
    if (written.size <= LIMITS.photoBytes) return written;
    return encode(Math.floor(atWidth * 0.95 * Math.sqrt(LIMITS.photoBytes / written.size)));
  }

  const written = await encode(Math.ceil(width / (isHalved(found, format) ? 2 : 1)));
  await convert(fullPath, thumbSteps(written), thumbPath).catch(blamePhoto);
  return { format, full: await readFile(fullPath), thumb: await readFile(thumbPath) };
}

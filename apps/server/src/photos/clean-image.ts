import { LIMITS, Refusal } from '@bonsai/domain';
import sharp, { type Metadata } from 'sharp';

const THUMB_SHORT_SIDE = 480;
const THUMB_LONG_SIDE = 4 * THUMB_SHORT_SIDE;

// WebP and interlaced files are decoded whole, not strip by strip. These keep that within 512 MB.
const MAX_INTERLACED_BYTES = 300_000_000;
const HALVED_ABOVE_PIXELS = 25_000_000;

// No other decoder ever sees an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);
sharp.concurrency(1);

export interface CleanImage {
  format: 'jpeg' | 'png';
  full: Buffer;
  thumb: Buffer;
}

function notAnImage(): never {
  throw new Refusal(415, 'file', 'The file must be a whole JPEG, PNG or WebP image');
}

function refuseTooLarge({ width, height, channels, depth, format, isProgressive }: Metadata): void {
  if (width * height > LIMITS.photoPixels) {
    const limit = `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels`;
    throw new Refusal(413, 'file', limit);
  }
  const sampleBytes = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  if (isProgressive && width * height * channels * sampleBytes > MAX_INTERLACED_BYTES) {
    const limit = `An interlaced photo can unpack to at most ${MAX_INTERLACED_BYTES / 1e6} MB`;
    throw new Refusal(413, 'file', limit);
  }
}

/** Encodes the pixels afresh and upright, which leaves behind the location and all other metadata. */
export async function cleanImage(path: string): Promise<CleanImage> {
  const upload = sharp(path, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const found = await upload.metadata().catch(notAnImage);
  const { width, height } = found.autoOrient;
  refuseTooLarge(found);
  if ((found.isProgressive || found.format === 'webp') && width * height > HALVED_ABOVE_PIXELS) {
    upload.resize(Math.ceil(width / 2));
  }
  // These two encoders work strip by strip. WebP's, or optimised JPEG coding, holds the whole picture.
  const format = found.format === 'png' || found.hasAlpha ? 'png' : 'jpeg';
  const encoder =
    format === 'png' ? upload.png() : upload.jpeg({ quality: 90, optimiseCoding: false });
  const full = await encoder.toBuffer().catch(notAnImage);
  const scale = Math.min(
    1,
    THUMB_SHORT_SIDE / Math.min(width, height),
    THUMB_LONG_SIDE / Math.max(width, height),
  );
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const thumb = await sharp(full)
    .resize(scaled(width), scaled(height), { fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return { format, full, thumb };
}

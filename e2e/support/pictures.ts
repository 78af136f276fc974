import sharp from 'sharp';

interface Options {
  width?: number;
  height?: number;
  /** As a camera writes it: "2019:04:07 23:30:00". */
  taken?: string;
  orientation?: number;
  /** Noise does not compress, which makes a file as large as a real photo's. */
  noisy?: boolean;
}

export async function jpeg({ width = 400, height = 300, taken, orientation, noisy }: Options = {}) {
  const noise = noisy ? { noise: { type: 'gaussian', mean: 128, sigma: 30 } as const } : {};
  const image = sharp({ create: { width, height, channels: 3, background: 'seagreen', ...noise } });
  if (orientation) image.withMetadata({ orientation });
  if (taken)
    image.withExifMerge({
      IFD2: { DateTimeOriginal: taken },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    });
  return {
    name: 'tree.jpg',
    mimeType: 'image/jpeg',
    buffer: await image.jpeg({ quality: 96 }).toBuffer(),
  };
}

import { crc32, deflateSync } from 'node:zlib';
import { LIMITS } from '@bonsai/domain';
import sharp from 'sharp';
import { expect } from 'vitest';
import { signUp, type Target } from '../client';
import { refusal, type Case } from './case';
import { noise, plain, rotated } from './pictures';

/** Written by hand, because making it with sharp would cost what reading it did. */
function blankPng(width: number, height: number): Buffer {
  const word = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  function chunk(type: string, data: Buffer): Buffer {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([word(data.length), body, word(crc32(body))]);
  }
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([word(width), word(height), Buffer.from([1, 0, 0, 0, 0])])),
    chunk('IDAT', deflateSync(Buffer.alloc((Math.ceil(width / 8) + 1) * height))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Uploads the files at once, and gives the width and height of what is stored of the last. */
async function stored(server: Target, ...files: Buffer[]): Promise<[number, number]> {
  const [keeper, other] = [await signUp(server), await signUp(server)];
  const added = await Promise.all([other.addPhoto(), ...files.map(keeper.addPhoto)]);
  expect(added.map(({ answer }) => answer.json)).toEqual(
    added.map(({ photo }) => ({ storagePath: photo.storagePath })),
  );
  const { bytes } = await keeper.request(`GET ${added.at(-1)!.photo.storagePath}`);
  expect(bytes.length).toBeLessThanOrEqual(LIMITS.photoBytes);
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
}

export const PHOTO_CASES: Case[] = [
  {
    name: 'a picture that is too long, or unpacks to too much, is refused from its header',
    async run(server) {
      const { addPhoto } = await signUp(server);
      const fullColour = { progressive: true, chromaSubsampling: '4:4:4' };
      const cases: [Buffer, string][] = [
        [blankPng(10_000_000, 5), '16,384 pixels'],
        [blankPng(1_000_000, 50), '16,384 pixels'],
        [blankPng(50, 16_385), '16,384 pixels'],
        [await plain(30_001, 2).jpeg().toBuffer(), '30,000 pixels'],
        [await plain(8193, 2).toColourspace('rgb16').png().toBuffer(), '8,192 pixels'],
        [await plain(6000, 5600).jpeg(fullColour).toBuffer(), '200 MB'],
      ];
      for (const [file, limit] of cases) {
        expect((await addPhoto(file)).answer).toMatchObject(refusal(413, limit));
      }
    },
  },
  {
    name: 'two WebPs of 25 megapixels with alpha',
    async run(server) {
      const file = await rotated(plain(5000, 5000, 4))
        .webp({ effort: 0 })
        .toBuffer();
      expect(await stored(server, file, file)).toEqual([2500, 2500]);
    },
  },
  {
    name: 'two rotated progressive JPEGs of 50 megapixels',
    async run(server) {
      const file = await rotated(plain(8000, 6250)).jpeg({ progressive: true }).toBuffer();
      expect(await stored(server, file, file)).toEqual([3125, 4000]);
    },
  },
  {
    name: 'a rotated 16-bit PNG of 50 megapixels',
    async run(server) {
      const picture = rotated(plain(8192, 6100, 4)).toColourspace('rgb16');
      const file = await picture.png({ compressionLevel: 1 }).toBuffer();
      expect(await stored(server, file)).toEqual([3050, 4096]);
    },
  },
  {
    name: 'a small file of noise is stored no larger than an upload may be',
    async run(server) {
      const file = await noise(3600, 3600).ensureAlpha(0.5).webp({ effort: 0 }).toBuffer();
      const [width, height] = await stored(server, file);
      expect(width).toBe(height);
      expect(width).toBeGreaterThan(2500);
      expect(width).toBeLessThan(3600);
    },
  },
  {
    name: 'the longest panoramas, rotated',
    onlyInFullRun: true,
    async run(server) {
      const [jpeg, png] = [
        rotated(plain(30_000, 1666)).jpeg(),
        rotated(plain(16_384, 3050, 4)).png(),
      ];
      expect(await stored(server, await jpeg.toBuffer())).toEqual([1666, 30_000]);
      expect(await stored(server, await png.toBuffer())).toEqual([1525, 8192]);
    },
  },
];

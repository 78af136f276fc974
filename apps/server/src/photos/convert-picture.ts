import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { releaseMemory } from '../release-memory';

// No other decoder ever sees an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);
sharp.concurrency(1);

const READING = { limitInputPixels: false, failOn: 'error', autoOrient: true } as const;

export const openPicture = (path: string): Sharp => sharp(path, READING);

type Method = 'resize' | 'flatten' | 'png' | 'jpeg';

/** A call of sharp's, as data, so that another process can make it. */
export type Step = [method: Method, options: unknown];

export type Convert = (from: string, steps: Step[], to: string) => Promise<OutputInfo>;

export const convertHere: Convert = (from, steps, to) =>
  steps
    .reduce((picture, [method, options]) => picture[method](options as never), openPicture(from))
    .toFile(to);

// It is text, because the packaged server is one file and has no second one to run.
const PROGRAM = `
  const [library, reading, from, steps, to] = JSON.parse(process.argv[1]);
  const sharp = require(library);
  sharp.cache(false);
  sharp.concurrency(1);
  steps
    .reduce((picture, [method, options]) => picture[method](options), sharp(from, reading))
    .toFile(to)
    .catch(({ message }) => ({ message }))
    .then((result) => console.log(JSON.stringify(result)));`;

/** The process failed, through no known fault of the picture. */
export class ConverterFailed extends Error {}

/**
 * For a large picture. The allocator keeps hundreds of megabytes that libvips has freed, more for
 * each thread, and only the end of a process gives them back. The file's format must be known good.
 */
export const convertInOwnProcess: Convert = async (from, steps, to) => {
  const library = createRequire(import.meta.url).resolve('sharp');
  const job = JSON.stringify([library, READING, from, steps, to]);
  // The first keeps glibc to one heap, and the second has it return each large block at once.
  const env = { ...process.env, MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '1048576' };
  // That process needs half of the allowance, beside all that this one holds.
  releaseMemory();
  const { stdout } = await promisify(execFile)(process.execPath, ['-e', PROGRAM, job], {
    env,
  }).catch((cause: unknown) => {
    throw new ConverterFailed('The process that converts a photo failed', { cause });
  });
  const result = JSON.parse(stdout) as OutputInfo | { message: string };
  if ('message' in result) throw new Error(result.message);
  return result;
};

import { open, rm, writeFile } from 'node:fs/promises';
import { compareText, type Day } from '@bonsai/domain';

const LONGEST_RUN_BYTES = 30_000;
const RUNS_AT_A_TIME = 64;

/** One or more whole lines of one day. */
export interface DatedLines {
  day: Day;
  text: string;
}

/** Neighbouring lines of one day, within the scratch file. */
interface Run {
  day: Day;
  start: number;
  bytes: number;
}

/**
 * Gives lines oldest first, and within a day as they came. No index orders records by day, since every
 * save would pay for it. So the lines wait in a file, and only the places of their runs are in memory.
 */
export async function* linesByDay(
  pages: AsyncIterable<DatedLines[]>,
  scratchPath: string,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  const runs: Run[] = [];
  async function* notingRuns(): AsyncGenerator<string> {
    for await (const page of pages) {
      for (const { day, text } of page) {
        const [last, bytes] = [runs.at(-1), Buffer.byteLength(text)];
        if (last?.day === day && last.bytes < LONGEST_RUN_BYTES) last.bytes += bytes;
        else runs.push({ day, start: last ? last.start + last.bytes : 0, bytes });
      }
      yield page.map(({ text }) => text).join('');
    }
  }
  await writeFile(scratchPath, notingRuns(), { signal });
  runs.sort((a, b) => compareText(a.day, b.day));

  const file = await open(scratchPath);
  const read = async ({ start, bytes }: Run): Promise<Buffer> =>
    (await file.read(Buffer.alloc(bytes), 0, bytes, start)).buffer;
  try {
    for (let at = 0; at < runs.length; at += RUNS_AT_A_TIME) {
      yield Buffer.concat(await Promise.all(runs.slice(at, at + RUNS_AT_A_TIME).map(read)));
    }
  } finally {
    await file.close();
    await rm(scratchPath);
  }
}

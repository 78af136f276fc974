import type { Database, Work } from './database';
import type { Queries } from './schema';

interface Job {
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Commits the work that arrives in one turn of the event loop together, so that it shares one flush.
 * If any of it fails, nothing is kept and each is run again alone.
 */
export function sharedCommit(queries: Queries): Database['write'] {
  const waiting: Job[] = [];

  async function commit(jobs: Job[]): Promise<void> {
    try {
      const results: unknown[] = [];
      await queries.transaction().execute(async (transaction) => {
        for (const job of jobs) results.push(await job.work(transaction));
      });
      jobs.forEach((job, index) => job.resolve(results[index]));
    } catch (error) {
      if (jobs.length === 1) jobs[0]?.reject(error);
      else for (const job of jobs) await commit([job]);
    }
  }

  return <Result>(work: Work<Result>) =>
    new Promise<Result>((resolve, reject) => {
      const count = waiting.push({ work, resolve, reject });
      if (count === 1) setImmediate(() => void commit(waiting.splice(0)));
    });
}

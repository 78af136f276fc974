import { expect } from 'vitest';
import type { Target } from '../client';

/** A heavy input and its outcome. Memory and the second account are judged after each. */
export interface Case {
  name: string;
  /** Too slow for every test run. `npm run allowance` has it. */
  onlyInFullRun?: boolean;
  run(server: Target): Promise<void>;
}

export const refusal = (status: number, limit: string) => ({
  status,
  json: { message: expect.stringContaining(limit) },
});

import { LIMITS } from '@bonsai/domain';
import { STORED_SIZES } from '@/services/storage/storage';

const REAL = { ...STORED_SIZES, pageRows: LIMITS.pageRows as number };

export type Sizes = Partial<typeof REAL>;

/** Lets a few rows reach what thousands do: chunk splits, values in pieces, syncs of several pages. */
export function useSizes(sizes: Sizes = {}) {
  const { pageRows, ...stored } = { ...REAL, ...sizes };
  Object.assign(LIMITS, { pageRows });
  Object.assign(STORED_SIZES, stored);
}

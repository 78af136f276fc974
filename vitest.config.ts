import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const alias = { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) };

function project(name: string, folder: string, options = {}) {
  return { resolve: { alias }, test: { name, include: [`${folder}/**/*.test.ts`], ...options } };
}

const slow = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // Vitest leaves a core free, which on two cores runs the files one at a time.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
      project('domain-east', 'packages/domain/test', { ...slow, env: { TZ: 'Asia/Tokyo' } }),
      project('domain-west', 'packages/domain/test', {
        ...slow,
        env: { TZ: 'America/Los_Angeles' },
      }),
      project('server', 'apps/server/test', slow),
      project('together', 'tests', slow),
    ],
  },
});

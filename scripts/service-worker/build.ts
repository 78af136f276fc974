import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { globSync } from 'tinyglobby';
import { ROOT } from '../run';

const WORKER = 'service-worker.js';
const NOT_THE_APP = [WORKER, 'metadata.json', 'sources.sha256'];

/** Writes, into a web build, the service worker that keeps that build's files for a start offline. */
export function addServiceWorker(folder: string): void {
  // Expo files the assets of packages under folders such as `.pnpm`.
  const paths = globSync('**', { cwd: folder, dot: true, ignore: NOT_THE_APP }).sort();
  const files = paths.map((path) => {
    const hash = createHash('sha256')
      .update(readFileSync(join(folder, path)))
      .digest('base64');
    // The browser refuses other bytes, so it never keeps a mixture of two releases or a proxy's page.
    return { url: `/${path}`, revision: hash, integrity: `sha256-${hash}` };
  });
  buildSync({
    entryPoints: [join(ROOT, 'scripts/service-worker/worker.ts')],
    outfile: join(folder, WORKER),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}

import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './run';

// The bundled CommonJS libraries load Node's own modules with `require`.
const BANNER = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** Writes the server as one file. */
export async function bundleServer(outfile: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/server/src/cli.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The package's own dependencies are the native modules, which npm installs for each machine.
    external: Object.keys(manifest.dependencies),
    banner: { js: BANNER },
  });
}

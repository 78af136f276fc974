// Builds what the npm package holds: the web build, and the server as one file.
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './run';
import { buildWeb } from './web-build';

// The bundled CommonJS libraries load Node's own modules with `require`.
const BANNER = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

buildWeb();
await build({
  absWorkingDir: ROOT,
  entryPoints: ['apps/server/src/cli.ts'],
  // As deep as its source, so that it finds the web build by the same relative path.
  outfile: manifest.bin['bonsai-records'],
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The package's own dependencies are the native modules, which npm installs for each machine.
  external: Object.keys(manifest.dependencies),
  banner: { js: BANNER },
});

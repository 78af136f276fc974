// Builds what the npm package holds: the web build, and the server as one file.
import manifest from '../package.json' with { type: 'json' };
import { bundleServer } from './server-bundle';
import { buildWeb } from './web-build';

buildWeb();
// As deep as its source, so that it finds the web build by the same relative path.
await bundleServer(manifest.bin['bonsai-records']);

import { join } from 'node:path';
import { ensureBrowser } from './browser';
import { ROOT, run } from './run';
import { APP, buildWeb } from './web-build';

ensureBrowser();
buildWeb();
run('npx vitest run');
run('npx jest', { cwd: APP });
run('npx playwright test', { cwd: join(ROOT, 'e2e') });

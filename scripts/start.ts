import { currentDay } from '../apps/mobile/src/core/clock';
import { buildWeb } from './web-build';

async function makeDemoAccount(): Promise<void> {
  console.log('Making a sample account.');
  const { makeSample } = await import('./demo/collection');
  const { addDemoAccount } = await import('./demo/account');
  // Painted before the server is loaded, which turns off SVG for the whole process.
  const sample = await makeSample(currentDay());
  const { readConfig } = await import('../apps/server/src/config');
  const { startServer } = await import('../apps/server/src/server');
  const server = await startServer(
    readConfig({ ...process.env, HOST: '127.0.0.1', PORT: '0', SIGNUP: 'open' }),
  );
  const { email, password } = await addDemoAccount(server.url, sample).finally(() =>
    server.close(),
  );
  console.log(`Sign in as ${email} with the password ${password}`);
}

buildWeb();
if (process.argv.includes('--demo')) await makeDemoAccount();
process.argv = process.argv.filter((argument) => argument !== '--demo');
await import('../apps/server/src/cli');

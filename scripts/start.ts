import { readConfig } from '../apps/server/src/config';
import { startServer } from '../apps/server/src/server';
import { buildWeb } from './web-build';

async function makeDemoAccount(): Promise<void> {
  console.log('Making a sample account.');
  const { addDemoAccount } = await import('./demo/account');
  const server = await startServer(
    readConfig({ ...process.env, HOST: '127.0.0.1', PORT: '0', SIGNUP: 'open' }),
  );
  const { email, password } = await addDemoAccount(server.url).finally(() => server.close());
  console.log(`Sign in as ${email} with the password ${password}`);
}

buildWeb();
if (process.argv.includes('--demo')) await makeDemoAccount();
process.argv = process.argv.filter((argument) => argument !== '--demo');
await import('../apps/server/src/cli');

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SyncPage } from '@bonsai/domain';
import { test as base, expect, type BrowserContext } from '@playwright/test';
import { startProcess, type ServerProcess } from '../../tests/support/command';
import { newAccount, type Account } from './account';
import { Phone } from './phone';

interface Fixtures {
  account: Account;
  phone: Phone;
  /** Another browser profile, signed in to the same account. */
  secondPhone: () => Promise<Phone>;
  /** Waits for something to hold of what the server stores. */
  stored: <Value>(read: (page: SyncPage) => Value) => ReturnType<typeof expect.poll<Value>>;
}

/** Gives the list of uncaught errors, policy violations and calls to any other host. */
function watch(context: BrowserContext, server: string): string[] {
  const faults: string[] = [];
  context.on('weberror', (error) => faults.push(error.error().message));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    if (/^http/.test(request.url()) && !request.url().startsWith(server))
      faults.push(request.url());
  });
  return faults;
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({ browserName }, use) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), `bonsai-${browserName}-`));
      const server = await startProcess({ DATA_DIR });
      await use(server);
      await server.stop();
      await rm(DATA_DIR, { recursive: true });
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  account: async ({ server }, use) => use(await newAccount(server.url)),
  phone: async ({ page, baseURL }, use) => {
    const faults = watch(page.context(), baseURL!);
    await use(new Phone(page));
    expect(faults).toEqual([]);
  },
  secondPhone: async ({ browser, account, baseURL }, use) => {
    const context = await browser.newContext();
    const faults = watch(context, baseURL!);
    await use(async () => {
      const phone = new Phone(await context.newPage());
      await phone.signIn(account);
      return phone;
    });
    await context.close();
    expect(faults).toEqual([]);
  },
  stored: ({ account }, use) =>
    use((read) => expect.poll(async () => read(await account.stored()))),
});

export { expect };

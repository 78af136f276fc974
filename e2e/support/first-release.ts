import { cp, readFile, rm } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import { readConfig } from '../../apps/server/src/config';
import { startServer } from '../../apps/server/src/server';
import { installedBrowser } from '../../scripts/browser';
import { tempFolder } from '../../tests/support/stacks';

const SERVER_FOLDER = new URL('../../apps/server/test/fixtures/first-release', import.meta.url);
const BROWSER_VALUES = new URL('../fixtures/first-release.json', import.meta.url);

export const API_CALLS = /\/(batch|sync|health|auth\/\w+|files\/.+|photos\/.+\/file)(\?|$)/;

/** What a browser stores is bound to the server's address, so the profile needs this one. */
const HOST = 'bonsai.localhost';
/** The server's clock starts just after the folder was stored, so its sign-in never expires. */
const SERVER_TIME = Date.UTC(2027, 0, 7);

async function fillIndexedDb(page: Page): Promise<void> {
  await page.goto('/health');
  await page.evaluate(`new Promise((resolve) => {
    const opening = indexedDB.open('bonsai-records');
    opening.onupgradeneeded = () => opening.result.createObjectStore('values');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('values', 'readwrite');
      const blobOf = ({ type, base64 }) =>
        new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], { type });
      for (const [key, value] of Object.entries(${await readFile(BROWSER_VALUES, 'utf8')})) {
        transaction.objectStore('values').put(value.base64 ? blobOf(value) : value, key);
      }
      transaction.oncomplete = () => resolve();
    };
  })`);
}

/** Today's server on the first release's folder, and a browser with the profile that it left. */
export async function openFirstRelease() {
  const DATA_DIR = await tempFolder();
  await cp(SERVER_FOLDER, DATA_DIR, { recursive: true });
  const started = Date.now();
  const server = await startServer(readConfig({ DATA_DIR, PORT: '0' }), {
    now: () => SERVER_TIME + Date.now() - started,
    log: () => undefined,
  });
  const browser = await chromium.launch({
    ...installedBrowser(),
    args: [`--host-resolver-rules=MAP ${HOST} ${new URL(server.url).host}`],
  });
  const newPage = () => browser.newPage({ baseURL: `http://${HOST}` });
  const page = await newPage();
  await fillIndexedDb(page);
  return {
    page,
    /** In another profile, which is empty. */
    newPage,
    async close() {
      await browser.close();
      await server.close();
      await rm(DATA_DIR, { recursive: true });
    },
  };
}

// Remakes the README's pictures from the sample account.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { installedBrowser } from '../scripts/browser';
import { ROOT } from '../scripts/run';
import { buildWeb } from '../scripts/web-build';
import { startProcess } from '../tests/support/command';
import { Phone } from './support/phone';
import { tour } from './support/tour';

const SHOWN: Record<string, 'light' | 'dark'> = {
  gardens: 'light',
  'record-sheet': 'light',
  history: 'light',
  growth: 'dark',
};

buildWeb();
const DATA_DIR = await mkdtemp(join(tmpdir(), 'bonsai-'));
const server = await startProcess({ DATA_DIR });
const browser = await chromium.launch(installedBrowser());
try {
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    hasTouch: true,
    locale: 'en-GB',
  });
  await tour(new Phone(page), server.url, async (name) => {
    if (!SHOWN[name]) return;
    await page.emulateMedia({ colorScheme: SHOWN[name] });
    await page.waitForTimeout(300);
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(join(ROOT, `docs/screenshots/${name}.png`));
    await page.emulateMedia({ colorScheme: 'light' });
  });
} finally {
  await browser.close();
  await server.stop();
  await rm(DATA_DIR, { recursive: true });
}

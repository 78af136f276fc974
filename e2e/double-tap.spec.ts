import type { Locator } from '@playwright/test';
import { utcToday } from './support/account';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { jpeg } from './support/pictures';

/**
 * Touches the right end of a control twice. The page's timers are held in between, so that a slow
 * machine cannot make two taps of it, and the second touch comes once `arrival` is there to be hit.
 */
async function doubleTap(phone: Phone, target: Locator, arrival: Locator, gapMs = 300, stepMs = 2) {
  const { page } = phone;
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const touch = () => page.touchscreen.tap(x + width - 24, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await touch();
  await expect(async () => {
    await page.clock.runFor(stepMs);
    await expect(arrival).toBeAttached({ timeout: 200 });
  }).toPass();
  await page.clock.runFor(gapMs - 40);
  await touch();
  await page.clock.resume();
}

test.beforeEach(async ({ phone, account }) => {
  await account.plant({ Bench: ['Ash', 'Beech'], A: ['a'], B: ['b'], C: ['c'], D: ['d'] });
  await phone.page.clock.install();
  await phone.signIn(account);
});

test('a garden’s Record, tapped twice, opens the sheet and records nothing', async ({
  phone,
  account,
}) => {
  // The sheet rises under the lower gardens, and its backdrop covers the upper ones.
  for (const garden of ['Bench', 'D']) {
    for (const gapMs of [100, 300]) {
      await doubleTap(phone, phone.button(`Record on ${garden}`), phone.button('Water'), gapMs);
      await phone.tap('Close');
      await expect(phone.page.getByRole('dialog')).toHaveCount(0);
    }
  }
  await phone.allSent();
  expect((await account.stored()).records).toEqual([]);
});

test('the second tap on a form’s button, or on a photo’s Delete, does not hit Undo', async ({
  phone,
  stored,
}) => {
  await phone.openTree('Ash', 'History');
  await phone.tap('Add record');
  await phone.pick('Prune');
  await phone.fill({ Notes: 'Took the apex down' });
  await doubleTap(phone, phone.button('Record on 1 tree'), phone.button('Undo'));
  await phone.tab('Photos');
  await expect(phone.button('Undo')).toBeVisible();
  await stored(({ records }) => records.map(({ notes }) => notes)).toEqual(['Took the apex down']);

  await phone.addFromGallery(await jpeg());
  await stored(({ photos }) => photos.length).toBe(1);
  await phone.tap(/^Photo of/);
  await phone.tap('Photo menu');
  await phone.menuAtRest();
  // A menu slides away before it acts, so the clock has further to go.
  await doubleTap(phone, phone.button('Delete'), phone.text('Photo deleted'), 200, 25);
  await phone.tab('History');
  await expect(phone.button('Undo')).toBeVisible();
  await stored(({ photos }) => photos.length).toBe(0);
});

test('the second tap on Save in "Add or drop trees" does not repeat the work', async ({
  phone,
  account,
  stored,
}) => {
  await account.record(['Ash', 'Beech'], { type: 'water', date: utcToday() });
  await phone.sync();
  await phone.open('Bench');
  await phone.tab('History');
  await phone.open('Watered · 2 trees');
  await phone.tap('Add or drop trees');
  await phone.tap(phone.control('checkbox', /^c/));
  await doubleTap(phone, phone.button('Save on 3 trees'), phone.button('Repeat today'));
  await expect(phone.row('c')).toBeVisible();
  await phone.allSent();
  await stored(({ records }) => records.length).toBe(3);
});

test('two taps on neighbouring controls both count, with no time between them', async ({
  phone,
}) => {
  await phone.open('Bench');
  await phone.page.clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 5000);
  await phone.tick('Ash');
  await phone.tick('Beech');
  await phone.see('2 trees selected');
});

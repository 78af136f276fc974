import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;
type Point = [x: number, y: number];
type Drawn = { innerText: string; getBoundingClientRect(): { top: number } };

/** A script that makes one request of the app's IndexedDB store, and boils down its result. */
const inStorage = (request: string, summary: string) => `new Promise((resolve) => {
  indexedDB.open('bonsai-records').onsuccess = ({ target: { result: database } }) => {
    database.transaction('values').objectStore('values').${request}.onsuccess = ({ target }) => resolve(target.result.${summary});
  };
})`;

/** The app as a keeper uses it: by what its controls are called. It counts the taps. */
export class Phone {
  taps = 0;

  constructor(readonly page: Page) {}

  control(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name): Locator {
    return this.control('button', name);
  }

  /** A row, by the words that it begins with. */
  row(start: string): Locator {
    return this.button(new RegExp(`^${start.replace(/[()+.]/g, '\\$&')}(?!\\w| \\(copy)`));
  }

  /** A garden's card on the home screen. */
  gardenCard(name: string): Locator {
    return this.row(name).locator('xpath=../..');
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  text(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(target: Name | Locator): Promise<void> {
    const isName = typeof target === 'string' || target instanceof RegExp;
    await (isName ? this.button(target) : target).tap();
    this.taps++;
  }

  open = (start: string) => this.tap(this.row(start));
  tab = (name: string) => this.tap(this.control('tab', name));
  pick = (name: Name) => this.tap(this.control('radio', name));
  tick = (tree: string) => this.tap(this.control('checkbox', `Select ${tree}`));
  toggle = (name: string) => this.tap(this.control('switch', name));
  back = () => this.tap('Back');

  /** Chooses from a menu, which takes no taps while it slides in. */
  async choose(item: Name): Promise<void> {
    const choice = this.button(item).last();
    await choice.waitFor();
    await this.menuAtRest();
    await this.tap(choice);
  }

  async menuAtRest(): Promise<void> {
    const isOpaque = `{
      let element = document.querySelector('button[aria-label="Cancel"]');
      while (element?.style && getComputedStyle(element).opacity === '1') element = element.parentNode;
      element === document;
    }`;
    await expect.poll(() => this.page.evaluate(isOpaque), { intervals: [50] }).toBe(true);
  }

  /** Scrolls down until a row is drawn, since a list draws only what is in view. */
  async scrollTo(row: Locator): Promise<Locator> {
    await this.page.mouse.move(195, 300);
    await expect(async () => {
      if ((await row.count()) === 0) await this.page.mouse.wheel(0, 300);
      expect(await row.count()).toBeGreaterThan(0);
    }).toPass({ intervals: [50], timeout: 20_000 });
    return row;
  }

  async longPress(target: Locator): Promise<void> {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    const touch = await this.page.context().newCDPSession(this.page);
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await this.menuAtRest();
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async swipe([fromX, fromY]: Point, [toX, toY]: Point): Promise<void> {
    const touch = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= 8; step++) {
      const [x, y] = [fromX + ((toX - fromX) * step) / 8, fromY + ((toY - fromY) * step) / 8];
      await touch.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y }],
      });
    }
    // The finger rests before it lifts, since Chromium spends the next tap on stopping a fling.
    await this.page.waitForTimeout(200);
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
  }

  async see(...texts: Name[]): Promise<void> {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async miss(...texts: Name[]): Promise<void> {
    for (const text of texts) await expect(this.text(text)).toHaveCount(0);
  }

  async home(): Promise<void> {
    await this.page.goto('/');
    await expect(this.control('heading', 'Gardens')).toBeVisible();
  }

  async openTree(name: string, tab?: string): Promise<void> {
    await this.home();
    await this.open('All My Bonsai');
    await this.open(name);
    if (tab) await this.tab(tab);
  }

  async signIn({ email, password }: { email: string; password: string }): Promise<void> {
    await this.page.goto('/');
    await this.fill({ 'E-mail': email, Password: password });
    await this.tap('Sign in');
    await expect(this.control('heading', 'Gardens')).toBeVisible();
    await this.miss('Fetching your');
    this.taps = 0;
  }

  async addFromGallery(
    ...files: { name: string; mimeType: string; buffer: Buffer }[] | string[]
  ): Promise<void> {
    await this.tap('Add photo');
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Choose from gallery');
    await (await chooser).setFiles(files);
  }

  async chooseSheet(name: string, content: string | Uint8Array): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Choose a file');
    await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
  }

  countUnsent(): Promise<number> {
    return this.page.evaluate<number>(
      inStorage(`getAllKeys()`, `filter((key) => key.includes('/outbox/')).length`),
    );
  }

  allSent = () => expect.poll(() => this.countUnsent()).toBe(0);

  storedText = () => this.page.evaluate<string>(inStorage('getAll()', 'join()'));

  setOffline = (offline: boolean) => this.page.context().setOffline(offline);

  /** Syncs as a change of network does, in place of waiting for the next interval. */
  sync = () => this.page.evaluate(`dispatchEvent(new Event('online'))`);

  /** The texts of the rows on show, from top to bottom. A list recycles its elements in any order. */
  async column(rows: Locator): Promise<string[]> {
    const placed = await rows.evaluateAll((elements: Drawn[]) =>
      elements.map((element) => ({
        top: element.getBoundingClientRect().top,
        text: element.innerText.replace(/\s+/g, ' '),
      })),
    );
    return placed.sort((a, b) => a.top - b.top).map(({ text }) => text);
  }
}

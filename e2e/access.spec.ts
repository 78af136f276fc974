import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

test.describe.configure({ timeout: 400_000 });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on any screen, in ${colorScheme}`, async ({ phone, server }) => {
    await phone.page.emulateMedia({ colorScheme });
    const findings: string[] = [];
    await tour(phone, server.url, async (screen) => {
      await phone.page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
      const { violations } = await new AxeBuilder({ page: phone.page }).setLegacyMode().analyze();
      for (const { id, nodes } of violations) findings.push(`${screen}: ${id}: ${nodes[0]?.html}`);
    });
    expect(findings).toEqual([]);
  });
}

/** A phone's text size setting scales every font and line height, and nothing else. */
function doubleText() {
  for (const sheet of document.styleSheets) {
    for (const { style } of sheet.cssRules as unknown as CSSStyleRule[]) {
      for (const property of ['font-size', 'line-height']) {
        const size = style?.getPropertyValue(property);
        if (/^[\d.]+px$/.test(size))
          style.setProperty(property, `calc(${size} * var(--text-scale, 2))`);
      }
    }
  }
}

/** Text that sticks out of the screen or of its own box. Rows of chips scroll sideways on purpose. */
function clippedTexts() {
  const scrollsSideways = (element: Element | null): boolean =>
    !!element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((text) => text.checkVisibility() && !text.closest('[inert], [aria-hidden="true"]'))
    .filter((text) => {
      if (scrollsSideways(text)) return false;
      const { left, right } = text.getBoundingClientRect();
      const cutOff =
        text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4;
      return left < -1 || right > innerWidth + 1 || cutOff;
    })
    .map((text) => text.textContent);
}

for (const { name, viewport, large } of [
  { name: 'a 320 px screen', viewport: { width: 320, height: 568 }, large: false },
  { name: 'text at 200%', viewport: { width: 390, height: 844 }, large: true },
]) {
  test(`${name} clips nothing`, async ({ phone, server }) => {
    const { page } = phone;
    const findings: string[] = [];
    await tour(phone, server.url, async (screen) => {
      await page.setViewportSize(viewport);
      await page.evaluate(
        (scale) => document.body.style.setProperty('--text-scale', scale),
        large ? '2' : '1',
      );
      await page.evaluate(doubleText);
      await page.waitForTimeout(400);
      await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
      for (const text of await page.evaluate(clippedTexts)) findings.push(`${screen}: ${text}`);
      await page.evaluate(() => document.body.style.setProperty('--text-scale', '1'));
      await page.setViewportSize({ width: 390, height: 844 });
    });
    expect(findings).toEqual([]);
  });
}

test('a wide browser gets a centred column', async ({ phone, account }) => {
  await phone.page.setViewportSize({ width: 1440, height: 900 });
  await phone.signIn(account);
  expect(await phone.page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 640 });
});

test('the longest names, without a space, push nothing off the screen', async ({
  phone,
  account,
}) => {
  const [garden, tree] = ['G'.repeat(60), 'W'.repeat(80)];
  await account.plant({ [garden]: [tree] });
  await phone.signIn(account);
  await phone.open(garden);
  await expect(phone.button('List menu')).toBeInViewport({ ratio: 1 });
  await phone.open(tree);
  await phone.tap('Edit');
  await phone.see(garden);
  expect(await phone.page.evaluate(clippedTexts)).toEqual([]);
});

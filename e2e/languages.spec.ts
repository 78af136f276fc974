import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** The given pieces of an element's text, in the order that they are drawn from left to right. */
function drawnOrder(element: Locator, ...pieces: string[]): Promise<string[]> {
  return element.evaluate((node, wanted) => {
    const texts = [...node.childNodes];
    const leftOf = (piece: string): number => {
      const text = texts.find(({ textContent }) => textContent.includes(piece));
      const range = node.ownerDocument.createRange();
      range.setStart(text, text.textContent.indexOf(piece));
      range.setEnd(text, text.textContent.indexOf(piece) + piece.length);
      return range.getBoundingClientRect().left;
    };
    return wanted.sort((a, b) => leftOf(a) - leftOf(b));
  }, pieces);
}

test.describe('in Thailand', () => {
  test.use({ locale: 'th-TH' });
  test('Other calendars: years are Gregorian, typed and shown', async ({ phone, account }) => {
    await account.plant({ Bench: ['Ash'] }, { acquiredOn: '2020-03-14' });
    await phone.signIn(account);
    await phone.openTree('Ash', 'Details');
    await phone.see(/14 มี\.ค\..* 2020/);
    await phone.miss('2563');
    await phone.tap('Edit');
    await phone.fill({ 'Germination year': '2560', 'Height (cm)': '1,200' });
    await phone.tap('Save');
    await phone.see('where 2560 is 2017', 'Height could be 1.2 or 1200');
  });
});

test.describe('in Egypt', () => {
  test.use({ locale: 'ar-EG' });
  test('Right-to-left text: the arrow runs from old to new', async ({ phone, account }) => {
    await account.plant({ Bench: ['زيتون'] }, { heightCm: 30 });
    await phone.signIn(account);
    await phone.openTree('زيتون');
    await phone.tap('Edit');
    await phone.fill({ 'Height (cm)': '٤٥٠ مم' });
    expect(await drawnOrder(phone.text(/→/), '٤٥', '→', '٣٠')).toEqual(['٣٠', '→', '٤٥']);
    await phone.fill({ 'Height (cm)': '30', Name: 'عرعر' });
    await phone.see('عرعر');
    expect(await drawnOrder(phone.text(/→/), 'عرعر', '→', 'زيتون')).toEqual(['زيتون', '→', 'عرعر']);
  });
});

test('Composing text: Escape ends only the composition', async ({ phone, account }) => {
  await phone.signIn(account);
  await phone.tap(phone.button('New garden').first());
  const name = phone.page.getByRole('textbox').filter({ visible: true }).last();
  await name.fill('庭');
  const input = await phone.page.context().newCDPSession(phone.page);
  await input.send('Input.imeSetComposition', { text: 'もみ', selectionStart: 2, selectionEnd: 2 });
  await phone.page.keyboard.press('Escape');
  await input.send('Input.imeSetComposition', { text: '', selectionStart: 0, selectionEnd: 0 });
  await name.press('Enter');
  await expect(phone.text('庭').first()).toBeVisible();
  await expect.poll(async () => (await account.stored()).gardens).toMatchObject([{ name: '庭' }]);
});

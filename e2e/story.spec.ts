import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, account }) => {
  await account.plant({ Bench: ['Ash'] });
  await phone.signIn(account);
  await phone.openTree('Ash');
  await phone.tap('Tree story');
});

test('the story saves itself after a pause, on leaving and on going to the background', async ({
  phone,
  stored,
}) => {
  const story = () => stored(({ bonsai }) => bonsai[0]?.story);
  await phone.fill({ Story: 'Dug from a hedge.' });
  await story().toBe('Dug from a hedge.');

  // With time standing still, no pause can be what saves it.
  await phone.page.clock.install();
  await phone.page.clock.pauseAt(Date.now() + 5000);
  await phone.fill({ Story: 'Dug from a hedge in 2009.' });
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await story().toBe('Dug from a hedge in 2009.');
  await phone.fill({ Story: '生垣から。' });
  await phone.back();
  await story().toBe('生垣から。');
});

test('two devices that write at once lose and repeat nothing', async ({
  phone,
  stored,
  secondPhone,
}) => {
  const other = await secondPhone();
  await other.openTree('Ash');
  await other.tap('Tree story');
  await other.setOffline(true);
  await phone.fill({ Story: 'From the first.' });
  await stored(({ bonsai }) => bonsai[0]?.story).toBe('From the first.');
  await other.fill({ Story: 'From the second' });
  await other.see('Ash · Saved');
  await other.fill({ Story: 'From the second, at length.' });
  await other.setOffline(false);
  const both = 'From the first.\nFrom the second, at length.';
  await stored(({ bonsai }) => bonsai[0]?.story).toBe(both);
  await expect(other.field('Story')).toHaveValue(both);
  await phone.sync();
  await expect(phone.field('Story')).toHaveValue(both);
});

test('a story past the limit is refused, and is not left behind without a question', async ({
  phone,
}) => {
  await phone.fill({ Story: 'a'.repeat(100_001) });
  await phone.see('Story can be at most 100,000 characters');
  await phone.back();
  await phone.tap('Keep editing');
  await expect(phone.field('Story')).toHaveValue(/^a{100001}$/);
});

test('the caret stays on its words when another device’s lines arrive', async ({
  phone,
  stored,
  secondPhone,
}) => {
  await phone.fill({ Story: 'One\nTwo\nThree' });
  await stored(({ bonsai }) => bonsai[0]?.story).toBe('One\nTwo\nThree');
  await phone.page.keyboard.press('ArrowUp');
  const other = await secondPhone();
  await other.openTree('Ash');
  await other.tap('Tree story');
  await other.fill({ Story: 'Zero\nOne\nTwo\nThree\nFour' });
  await stored(({ bonsai }) => bonsai[0]?.story).toContain('Four');
  await phone.sync();
  await expect(phone.field('Story')).toHaveValue(/Four/);
  await phone.page.keyboard.type(' and a half');
  await expect(phone.field('Story')).toHaveValue('Zero\nOne\nTwo and a half\nThree\nFour');
});

import { newAccount } from './support/account';
import { expect, test } from './support/fixtures';

test('errors show beside their fields, and the form keeps what was typed', async ({
  phone,
  account,
}) => {
  await phone.page.goto('/');
  await phone.fill({ 'E-mail': account.email, Password: 'not the one' });
  await phone.tap('Sign in');
  await expect(phone.field('Password')).toHaveAttribute('aria-invalid', 'true');
  await phone.tap('Sign up');
  await expect(phone.field('E-mail')).toHaveValue(account.email);
  await phone.fill({ Password: 'short' });
  await phone.tap('Create account');
  await phone.see('Password must have 8 to 200 characters');
  await phone.fill({ Password: 'long enough' });
  await phone.tap('Create account');
  await expect(phone.field('E-mail')).toHaveAttribute('aria-invalid', 'true');
  await phone.setOffline(true);
  await phone.tap('Create account');
  await phone.see('The server cannot be reached');
});

test('a reset signs other devices out, and their unsent edits wait for that account alone', async ({
  phone,
  account,
  server,
  secondPhone,
}) => {
  await account.plant({ Bench: ['Ash'] });
  const other = await secondPhone();
  await other.setOffline(true);
  await other.tap('Record on Bench');
  await other.tap('Water');
  await other.longPress(other.row('Bench'));

  await phone.page.goto('/');
  await phone.tap('Forgot your password?');
  await phone.fill({ 'E-mail': account.email });
  await phone.see('at most 5 codes in 24 hours');
  await phone.tap('Send a code');
  await phone.see('unless it has had its 5 codes');
  const logged = () =>
    server
      .output()
      .split('\n')
      .findLast((line) => line.includes(account.email))
      ?.split(' ')
      .pop();
  await expect.poll(logged).toBeTruthy();
  const password = 'a brand new one';
  await phone.fill({ Code: 'WRONG', 'New password': password });
  await phone.tap('Set password');
  await expect(phone.field('Code')).toHaveAttribute('aria-invalid', 'true');
  await phone.fill({ Code: ` ${logged()!.toLowerCase()} ` });
  await phone.tap('Set password');
  await expect(phone.row('Bench')).toHaveText(/1 tree$/);

  await other.setOffline(false);
  await other.see('Your sign-in has expired', 'Your unsent changes are kept');
  await other.miss('Bench');
  const stranger = await newAccount(server.url);
  await other.signIn(stranger);
  await expect(other.row('Bench')).toHaveCount(0);
  await other.tab('Settings');
  await other.open('Sign out');
  await other.tap('Sign out');
  await other.see('Forgot your password?');
  expect((await stranger.stored()).records).toEqual([]);
  await other.signIn({ email: account.email, password });
  await other.allSent();
  await phone.sync();
  await expect(phone.gardenCard('Bench')).toContainText('Watered today');
});

test('signing out warns of unsent changes, and clears the device', async ({ phone, account }) => {
  await account.plant({ 'Secret bench': ['Ash', 'Elm', 'Fir'] });
  await phone.signIn(account);
  await phone.setOffline(true);
  await phone.tap('Record on Secret bench');
  await phone.tap(phone.control('checkbox', 'Fir'));
  await phone.tap('Water');
  await phone.tab('Settings');
  expect(await phone.storedText()).toContain('Secret bench');
  await phone.open('Sign out');
  await phone.see('1 change did not reach the server');
  await phone.tap('Sign out and lose them');
  await phone.see('Forgot your password?');
  expect(await phone.storedText()).not.toMatch(/Secret bench|Token|water|@/);
  expect(await phone.storedText()).not.toContain(account.idOf('Ash'));
});

test('deleting the account is confirmed, and ends it', async ({ phone, account }) => {
  await account.plant({ 'Secret bench': ['Ash'] });
  await phone.signIn(account);
  await phone.tab('Settings');
  await phone.open('Delete account');
  await phone.tap('Delete everything');
  await phone.see('Forgot your password?');
  await expect(account.stored()).rejects.toThrow('401');
  expect(await phone.storedText()).not.toContain('Secret bench');
});

test('an account that was deleted elsewhere stays shut, until it is erased with a warning', async ({
  phone,
  account,
  secondPhone,
}) => {
  await account.plant({ 'Secret bench': ['Ash'] });
  const other = await secondPhone();
  await phone.signIn(account);
  await phone.tab('Settings');
  await phone.open('Delete account');
  await phone.tap('Delete everything');
  await phone.see('Forgot your password?');
  await other.sync();
  await other.see('is kept on this device');
  await other.page.route(/\/(sync|auth)\b/, (route) => route.abort());
  await other.page.reload();
  await other.see('Your sign-in has expired');
  await other.miss('Secret bench');
  expect(await other.storedText()).toContain('Secret bench');
  await other.tap(/^Erase it from this device/);
  await other.see('may be the last copy');
  await other.tap('Erase');
  await other.miss('is kept on this device');
  expect(await other.storedText()).not.toMatch(/Secret bench|@/);
});

import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  after,
  fill,
  launch,
  quit,
  setNetwork,
  shown,
  signIn,
  startWith,
  tap,
} from './support/app';
import { phone } from './support/phone';
import { ADDRESS, anAccount, newEmail, PASSWORD, server } from './support/server';

async function waterAll() {
  await tap('Record on All My Bonsai');
  await tap('Water');
}

test('the server field refuses what is no address, and tells when nothing answers there', async () => {
  const { email } = await anAccount();
  await launch();
  await fill({ Server: 'my server', 'E-mail': email, Password: PASSWORD });
  await tap('Sign in');
  expect(shown(/^Server must be an address/)).toHaveLength(1);

  await fill({ Server: '192.168.1.21:8080' });
  await tap('Sign in');
  expect(shown(/^The server cannot be reached/)).toHaveLength(1);

  await fill({ Server: ADDRESS });
  await tap('Sign in');
  expect(shown('Create your first garden')).toHaveLength(1);
});

test('the server that was typed goes on to Sign up, and outlasts a restart', async () => {
  await launch();
  await fill({ Server: ADDRESS });
  await tap('Sign up');
  expect(screen.getByLabelText('Server')).toHaveDisplayValue(ADDRESS);
  await fill({ 'E-mail': newEmail(), Password: PASSWORD });
  await tap('Create account');
  await quit();
  await launch();
  await tap('Settings', 'tab');
  expect(shown(`http://${ADDRESS}`)).toHaveLength(1);
});

test('an expired sign-in keeps unsent edits, which go out only for that same account', async () => {
  const keeper = await startWith({ name: 'Juniper 1' });
  const guest = await anAccount({ name: 'Maple' });
  await setNetwork(false);
  await waterAll();
  server.endSessions(keeper.email);
  await setNetwork(true);
  expect(shown(/^Your sign-in has expired.*unsent changes are kept/)).toHaveLength(1);

  await signIn(guest.email);
  expect(shown('All My Bonsai')).toHaveLength(1);
  expect(shown(/watered/)).toHaveLength(0);
  expect((await guest.onServer()).records).toEqual([]);
  expect((await keeper.onServer()).records).toEqual([]);

  server.endSessions(guest.email);
  await after(() => {}, 30_000);
  await signIn(keeper.email);
  expect((await keeper.onServer()).records).toMatchObject([{ type: 'water' }]);
});

test('a phone that is locked before it has signal again still sends its record', async () => {
  const account = await startWith({ name: 'Juniper 1' });
  await setNetwork(false);
  await waterAll();
  phone.locked = true;
  await setNetwork(true);
  expect((await account.onServer()).records).toHaveLength(1);
});

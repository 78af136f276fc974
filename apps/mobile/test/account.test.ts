import { randomUUID } from 'node:crypto';
import { afterEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Unreachable } from '@/services/api/api';
import { MemoryServer } from '@/services/api/memory-api';
import { NO_TOKENS } from '@/services/api/tokens';
import { currentAccount } from '@/stores/session';
import {
  after,
  control,
  fill,
  launch,
  openTree,
  quit,
  setNetwork,
  shown,
  signIn,
  startWith,
  tap,
  tapText,
} from './support/app';
import { secureStore } from './support/native-storage';
import { phone } from './support/phone';
import { ADDRESS, anAccount, network, newEmail, PASSWORD, server } from './support/server';

afterEach(() => {
  network.clear();
  network.set(ADDRESS, server);
});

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

test('an ended sign-in stays shut with no network, and its data is erased only when asked', async () => {
  const keeper = await startWith({ name: 'Juniper 1' });
  const holdsTree = () => [...phone.storage.values()].join().includes('Juniper 1');
  server.endSessions(keeper.email);
  await after(() => {}, 30_000);
  await quit();
  server.offline = true;
  await launch();
  expect(shown(/^Your sign-in has expired/)).toHaveLength(1);
  expect(shown('All My Bonsai')).toHaveLength(0);
  expect(holdsTree()).toBe(true);

  await tap(/^Erase it from this device/);
  expect(shown(/may be the last copy/)).toHaveLength(1);
  await tap('Erase');
  expect(holdsTree()).toBe(false);
  expect(shown(/is kept on this device/)).toHaveLength(0);
});

test('unsent work follows its server to a new address, and goes to no other server', async () => {
  const keeper = await startWith({ name: 'Juniper 1' });
  const stranger = new MemoryServer(randomUUID);
  await stranger.connect(NO_TOKENS).signUp({ email: keeper.email, password: PASSWORD });
  stranger.failing.set('signIn', new Error('It was given the password'));
  network.clear();
  network.set('192.168.1.30:8080', stranger).set('192.168.1.40:8080', server);
  await quit();
  await launch();
  await waterAll();
  await tap('Settings', 'tab');
  await tapText('Server');

  await fill({ Server: '192.168.1.30:8080', Password: PASSWORD });
  await tap('Use this address');
  expect(shown(/^This is another server/)).toHaveLength(1);
  await fill({ Server: '192.168.1.40:8080', Password: 'not the one' });
  await tap('Use this address');
  expect((await keeper.onServer()).records).toEqual([]);

  await fill({ Password: PASSWORD });
  await tap('Use this address');
  expect(shown('http://192.168.1.40:8080')).toHaveLength(1);
  expect((await keeper.onServer()).records).toMatchObject([{ type: 'water' }]);
  await quit();
  server.offline = true;
  await launch();
  await openTree('Juniper 1', 'History');
  expect(control('Watered')).toHaveTextContent(/Today/);
});

test('a sync that is still waiting for the old address does not end the new sign-in', async () => {
  const keeper = await startWith({ name: 'Juniper 1' });
  let giveUp = () => {};
  const unanswered = new Promise<void>((_, reject) => (giveUp = () => reject(new Unreachable())));
  jest.spyOn(currentAccount().api, 'sendBatch').mockReturnValueOnce(unanswered);
  await waterAll();
  const store = secureStore.setValueWithKeyAsync;
  jest.spyOn(secureStore, 'setValueWithKeyAsync').mockImplementationOnce(async (...entry) => {
    await store(...entry);
    giveUp();
    await new Promise((resolve) => setTimeout(resolve, 50));
  });
  network.set('shed.local', server);
  await tap('Settings', 'tab');
  await tapText('Server');
  await fill({ Server: 'shed.local', Password: PASSWORD });
  await tap('Use this address');
  expect(shown('Now syncing with http://shed.local')).toHaveLength(1);
  expect((await keeper.onServer()).records).toMatchObject([{ type: 'water' }]);
});

test('what the first release stored under an address is found from Sign in at another', async () => {
  const keeper = await startWith({ name: 'Juniper 1' });
  await setNetwork(false);
  await waterAll();
  await quit();
  for (const key of [...phone.storage.keys()]) {
    if (key.startsWith('accounts/')) phone.storage.delete(key);
  }
  server.endSessions(keeper.email);
  await launch();
  await setNetwork(true);
  network.clear();
  network.set('shed.local', server);
  await fill({ Server: 'shed.local', Password: PASSWORD });
  await tap('Sign in');
  expect((await keeper.onServer()).records).toMatchObject([{ type: 'water' }]);
});

// What a keeper can do to the app, by the names that a screen reader would speak.
import { afterEach, jest } from '@jest/globals';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useSession } from '@/stores/session';
import { phone } from './phone';
import { ADDRESS, anAccount, PASSWORD, server } from './server';

type Name = string | RegExp;
type Role = 'button' | 'tab' | 'radio' | 'checkbox';

/** Lets the stores, the sync and the animations that follow an action come to rest. */
export async function after(action: () => unknown, waitMs = 400): Promise<void> {
  await act(async () => void action());
  // What a render starts, such as a sheet's closing, only begins once its `act` has ended.
  for (const ms of [waitMs, 400, 50]) await act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function launch(): Promise<void> {
  renderRouter('app');
  await after(() => {});
}

/** Ends the app, so that only what it stored is left. */
export async function quit(): Promise<void> {
  await cleanupAsync();
  useSession.getState().account?.close();
  useSession.setState(useSession.getInitialState(), true);
}

afterEach(async () => {
  await quit();
  server.offline = false;
  server.failing.clear();
});

export const control = (name: Name, role: Role = 'button') => screen.getByRole(role, { name });
/** Everything that is on show and reads like this. */
export const shown = (text: Name) => screen.queryAllByText(text);

export function tap(name: Name, role?: Role): Promise<void> {
  const target = control(name, role);
  return after(() => fireEvent.press(target));
}

export const tapText = (text: Name) => after(() => fireEvent.press(screen.getByText(text)));
export const hold = (text: Name) => after(() => fireEvent(screen.getByText(text), 'longPress'));
export const flip = (label: string, on: boolean) =>
  after(() => fireEvent(screen.getByLabelText(label), 'valueChange', on));

export async function fill(fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

export function chooseFromMenu(label: string): Promise<void> {
  if (Platform.OS === 'android') return tapText(label);
  const { options, choose } = phone.actionSheet!;
  if (!options.options.includes(label)) throw new Error(`The menu has no "${label}"`);
  return after(() => choose(options.options.indexOf(label)));
}

export const pressBackKey = () => after(() => DeviceEventEmitter.emit('hardwareBackPress'));

export function setNetwork(connected: boolean): Promise<void> {
  server.offline = !connected;
  phone.connected = connected;
  const state = { type: connected ? 'wifi' : 'none', isConnected: connected };
  return after(() => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state));
}

export async function signIn(email: string): Promise<void> {
  await fill({ Server: ADDRESS, 'E-mail': email, Password: PASSWORD });
  await tap('Sign in');
}

/** Starts the app and signs in to a new account that has these trees. */
export async function startWith(...trees: Parameters<typeof anAccount>) {
  const account = await anAccount(...trees);
  await launch();
  await signIn(account.email);
  return account;
}

/** From Gardens. */
export async function openTree(name: string, tab?: string): Promise<void> {
  await tapText('All My Bonsai');
  await tapText(name);
  if (tab) await tap(tab, 'tab');
}

export async function backToGardens(): Promise<void> {
  await tap('Back');
  await tap('Back');
}

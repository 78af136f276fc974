import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl } from 'react-native';
import { after, launch, quit, setNetwork, shown, startWith, tap, tapText } from './support/app';

const OFFLINE = 'Offline – changes will sync';

test('it starts with no network, says so once, and sends its work on reconnecting', async () => {
  const account = await startWith({ name: 'Juniper 1' });
  await setNetwork(false);
  await quit();

  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  announce.mockClear();
  await launch();
  await tap('Record on All My Bonsai');
  await tap('Water');
  await tapText('All My Bonsai');
  expect(shown('Juniper 1')).toHaveLength(1);
  expect(shown(OFFLINE)).toHaveLength(1);
  const heard = announce.mock.calls.map(([text]) => text);
  expect(heard.filter((text) => text === OFFLINE)).toHaveLength(1);
  expect(heard.filter((text) => /^Watered.*Undo/.test(text))).toHaveLength(1);

  // By now the next timed try is further off than the wait that follows the network's return.
  await after(() => {}, 16_000);
  await setNetwork(true);
  expect(shown(OFFLINE)).toHaveLength(0);
  expect((await account.onServer()).records).toMatchObject([{ type: 'water' }]);
});

test('pulling a list down fetches what another device added, and ends with no network too', async () => {
  const account = await startWith({ name: 'Juniper 1' });
  await tapText('All My Bonsai');
  const spinner = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!;
  const pull = () => after(() => fireEvent(spinner(), 'refresh'));
  await account.plant({ name: 'Maple' });
  await after(() => {});
  expect(shown('Maple')).toHaveLength(0);
  await pull();
  expect(shown('Maple')).toHaveLength(1);
  expect(spinner().props.refreshing).toBe(false);

  await setNetwork(false);
  await pull();
  expect(spinner().props.refreshing).toBe(false);
  expect(shown('Maple')).toHaveLength(1);
});

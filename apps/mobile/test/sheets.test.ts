import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { useOverlays } from '@/components/overlay/overlays';
import {
  chooseFromMenu,
  control,
  openTree,
  pressBackKey,
  startWith,
  tap,
  tapText,
} from './support/app';

const JUNIPER = { name: 'Juniper 1' };

test('a sheet or a menu puts the keyboard away, and hides the screens in a view that stays', async () => {
  await startWith(JUNIPER);
  await tapText('All My Bonsai');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('List menu');
  expect(dismiss).toHaveBeenCalledTimes(1);
  await chooseFromMenu('Select trees');
  await tap('Select all');
  await tap('Record');
  expect(dismiss).toHaveBeenCalledTimes(2);
  const [cover] = screen.UNSAFE_getAllByProps({ 'aria-hidden': true });
  expect(cover!.findAll(({ type }) => `${type}` === 'RNSScreenStack')).not.toHaveLength(0);
  expect(cover!.props.collapsable).toBe(false);
});

test('a screen reader hears why a form was not saved', async () => {
  await startWith();
  await tap('New garden');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  announce.mockClear();
  await tap('Create garden');
  expect(announce.mock.calls).toEqual([[expect.stringMatching(/name/i), { queue: true }]]);
});

if (Platform.OS === 'android') {
  test('Back closes each sheet, and leaves the screen beneath it open', async () => {
    async function backOutOf(title: string | RegExp, open: () => Promise<void>, beneath: string) {
      await open();
      expect(useOverlays.getState().sheet?.title).toMatch(title);
      await pressBackKey();
      expect(useOverlays.getState().sheet).toBeNull();
      expect(control(beneath)).toBeOnTheScreen();
    }
    const fromMenu = (item: string) => () =>
      tap('Menu for Juniper 1').then(() => chooseFromMenu(item));

    await startWith(JUNIPER);
    await backOutOf('New garden', () => tap('New garden'), 'New garden');
    await backOutOf('All My Bonsai', () => tap('Record on All My Bonsai'), 'New garden');
    await openTree('Juniper 1', 'Photos');
    await backOutOf('Add photos', () => tap('Add photo'), 'Menu for Juniper 1');
    await backOutOf('Clone', fromMenu('Clone'), 'Menu for Juniper 1');
    await backOutOf('Move', fromMenu('Move to garden'), 'Menu for Juniper 1');
    await backOutOf('Tags', fromMenu('Tags'), 'Menu for Juniper 1');
    await backOutOf('No longer kept', fromMenu('No longer kept'), 'Menu for Juniper 1');
    await tap('Menu for Juniper 1');
    await chooseFromMenu('Edit');
    await backOutOf('Substrate', () => tap(/^Substrate/), 'Save');
  });
}

import { create, update } from '@bonsai/domain';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { useOverlays } from '@/components/overlay/overlays';
import { aGarden, aTag, aTodo, aTree, newId } from '../../../tests/support/rows';
import {
  chooseFromMenu,
  control,
  launch,
  openTree,
  pressBackKey,
  signIn,
  startWith,
  tap,
  tapText,
} from './support/app';
import { phone } from './support/phone';
import { anAccount } from './support/server';

const JUNIPER = { name: 'Juniper 1' };
const SHOT = { width: 4000, height: 3000 };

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

async function backOutOf(title: string | RegExp, open: () => Promise<void>, beneath: string) {
  await open();
  expect(useOverlays.getState().sheet?.title).toMatch(title);
  await pressBackKey();
  expect(useOverlays.getState().sheet).toBeNull();
  expect(control(beneath)).toBeOnTheScreen();
}

if (Platform.OS === 'android') {
  test('Back closes each sheet of home and of a tree, and leaves the screen beneath it open', async () => {
    const fromMenu = (item: string) => () =>
      tap('Menu for Juniper 1').then(() => chooseFromMenu(item));

    await startWith(JUNIPER);
    await backOutOf('New garden', () => tap('New garden'), 'New garden');
    await backOutOf('All My Bonsai', () => tap('Record on All My Bonsai'), 'New garden');
    await openTree('Juniper 1', 'Photos');
    await backOutOf('Add photos', () => tap('Add photo'), 'Menu for Juniper 1');
    phone.shots = [SHOT];
    await tap('Add photo');
    await tap('Take a photo');
    await tap(/^Photo of/);
    const changeDate = () => tap('Photo menu').then(() => chooseFromMenu('Change date'));
    await backOutOf('Photo date', changeDate, 'Photo menu');
    await tap('Back');
    await backOutOf('Clone', fromMenu('Clone'), 'Menu for Juniper 1');
    await backOutOf('Move', fromMenu('Move to garden'), 'Menu for Juniper 1');
    await backOutOf('Tags', fromMenu('Tags'), 'Menu for Juniper 1');
    await backOutOf('No longer kept', fromMenu('No longer kept'), 'Menu for Juniper 1');
    await tap('Menu for Juniper 1');
    await chooseFromMenu('Edit');
    await backOutOf('Substrate', () => tap(/^Substrate/), 'Save');
  });

  test('Back closes each sheet of a garden and of the Journal', async () => {
    const [bench, tag] = [aGarden(), aTag()];
    const trees = ['Ash', 'Elm'].map((name) => aTree({ name, tagIds: [tag.id] }));
    const batchId = newId();
    const account = await anAccount();
    await account.send([
      create('gardens', bench),
      create('tags', tag),
      ...trees.flatMap((tree) => [
        create('bonsai', tree),
        update('bonsai', tree, { gardenId: bench.id }),
        create('todos', aTodo({ bonsaiId: tree.id, title: 'Feed', batchId })),
      ]),
    ]);
    await launch();
    await signIn(account.email);
    const fromListMenu = (item: string) => tap('List menu').then(() => chooseFromMenu(item));

    await tapText(bench.name);
    await backOutOf('Sort and view', () => tap('Sort and view'), 'List menu');
    await backOutOf('Edit tags', () => fromListMenu('Edit tags'), 'List menu');
    await fromListMenu('Edit tags');
    await tap(/^Pines/);
    await backOutOf('Rename tag', () => chooseFromMenu('Rename'), 'List menu');
    await fromListMenu('Set my own order');
    await tap('Ash', 'checkbox');
    await backOutOf('Put Elm before', () => tap('Put Elm before another'), 'Save order');
    await tap('Save order');
    await tap('History', 'tab');
    await backOutOf('Arrived', () => tapText('Arrived · 2 trees'), 'List menu');
    await tap('To-dos', 'tab');
    await tapText('Feed · 2 trees');
    await backOutOf('Feed', () => chooseFromMenu('Done on some trees'), 'List menu');
    await tap('Back');
    await tap('Journal', 'tab');
    await backOutOf('Go to a month', () => tap(/choose a year and month$/), 'A year ago');
    await backOutOf('Plan', () => tap(/^Plan on /), 'A year ago');
  });
}

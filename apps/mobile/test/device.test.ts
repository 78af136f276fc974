import { create, TREE_ORDERS } from '@bonsai/domain';
import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';
import { currentDay, localDay, localNoon } from '@/core/clock';
import { formatDay } from '@/core/format';
import { usePreferences } from '@/stores/preferences';
import { currentAccount, signOut } from '@/stores/session';
import { aTag } from '../../../tests/support/rows';
import {
  after,
  chooseFromMenu,
  control,
  fill,
  launch,
  openTree,
  pressBackKey,
  quit,
  shown,
  startWith,
  tap,
  tapText,
} from './support/app';
import { phone } from './support/phone';

const JUNIPER = { name: 'Juniper 1' };
const DAY = '2024-04-07';

/** From Gardens. */
async function openRecordForm() {
  await tap('Record on All My Bonsai');
  await tap('Add details');
  await tap('Prune', 'radio');
}

test('a full device keeps the form’s input, and a second try saves it once', async () => {
  const account = await startWith(JUNIPER);
  await openRecordForm();
  await fill({ Notes: 'Thinned the apex' });
  phone.full = true;
  await tap('Record on 1 tree');
  expect(shown(/^This device could not store it/)).toHaveLength(1);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Thinned the apex');

  phone.full = false;
  await tap('Record on 1 tree');
  await quit();
  await launch();
  expect((await account.onServer()).records).toMatchObject([{ notes: 'Thinned the apex' }]);
});

test('a full device says so when a tag is renamed or joined, and still sorts a list', async () => {
  const tags = [aTag({ name: 'Pines' }), aTag({ name: 'Shohin' })];
  const account = await startWith(JUNIPER);
  await account.send(tags.map((tag) => create('tags', tag)));
  await after(() => currentAccount().syncNow());
  await tapText('All My Bonsai');
  await tap('List menu');
  await chooseFromMenu('Edit tags');
  await tap(/^Pines/);
  await chooseFromMenu('Rename');
  await fill({ Name: 'Conifers' });
  phone.full = true;
  await tap('Rename');
  expect(shown(/^This device could not store it/)).toHaveLength(1);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Conifers');

  await fill({ Name: 'Shohin' });
  await tap('Rename');
  await tap('Join the tags');
  expect(shown(/^This device could not store it/)).toHaveLength(1);

  // No caller waits for a preference to be stored, so a rejection would go unhandled.
  await act(async () => usePreferences.setState({ treeOrder: 'due' }));
  await tap('Sort and view');
  expect(control(TREE_ORDERS.due, 'radio')).toBeChecked();
});

test('a full device still signs out, and keeps nothing of the account', async () => {
  const { email } = await startWith(JUNIPER);
  phone.full = true;
  await after(signOut);
  expect(control('Sign in')).toBeOnTheScreen();
  expect([...phone.storage.values()].join()).not.toMatch(new RegExp(`Juniper|${email}`));
});

test('a form scrolls its focused field into the room that the keyboard leaves', async () => {
  await launch();
  const field = {
    measureLayout: (_: unknown, found: (...box: number[]) => void) => found(0, 600, 300, 48),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field as never);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 300 } } });
  const [{ y }] = scroller.instance.scrollTo.mock.lastCall;
  expect(y).toBeLessThanOrEqual(600);
  expect(y + 300).toBeGreaterThanOrEqual(648);
});

if (Platform.OS === 'android') {
  describe('the Back button', () => {
    test('closes a sheet, then ends a selection, and only then leaves the screen', async () => {
      await startWith(JUNIPER);
      await tapText('All My Bonsai');
      await tap('List menu');
      await chooseFromMenu('Select trees');
      await tap('Select all');
      await tap('Record');
      expect(shown('Add details')).toHaveLength(1);
      await pressBackKey();
      expect(shown('Add details')).toHaveLength(0);
      expect(shown('1 tree selected')).toHaveLength(1);
      await pressBackKey();
      expect(shown('1 tree selected')).toHaveLength(0);
      expect(shown('Juniper 1')).toHaveLength(1);
      await pressBackKey();
      expect(control('New garden')).toBeOnTheScreen();
    });

    test('asks before typed text is lost, and answers that question with no', async () => {
      await startWith(JUNIPER);
      await openRecordForm();
      await fill({ Notes: 'Thinned the apex' });
      await pressBackKey();
      expect(shown('Discard your changes?')).toHaveLength(1);
      await pressBackKey();
      expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Thinned the apex');
      await pressBackKey();
      await tap('Discard');
      expect(control('New garden')).toBeOnTheScreen();
    });
  });

  test('the date dialog stops at today, is left alone while open, and dates the record', async () => {
    const account = await startWith(JUNIPER);
    await openRecordForm();
    await tap(/^Date: /);
    await tap('Repot', 'radio');
    expect(phone.dateDialogs).toHaveLength(1);
    const { maximumDate, answer } = phone.dateDialogs[0]!;
    expect(localDay(new Date(maximumDate!))).toBe(currentDay());
    await after(() => answer({ action: 'dateSetAction', timestamp: +localNoon(DAY) }));
    await tap('Record on 1 tree');
    expect((await account.onServer()).records).toMatchObject([{ date: DAY }]);
  });
} else {
  describe('the calendar', () => {
    const calendars = () => screen.root.findAll(({ type }) => `${type}` === 'RNDateTimePicker');

    test('stops at today, and dates the record', async () => {
      const account = await startWith(JUNIPER);
      await openRecordForm();
      await tap(/^Date: /);
      const { maximumDate, onChange } = calendars()[0]!.props;
      expect(localDay(new Date(maximumDate))).toBe(currentDay());
      await after(() => onChange({ nativeEvent: { timestamp: +localNoon(DAY) } }));
      await tap(`Date: ${formatDay(DAY)}`);
      expect(calendars()).toHaveLength(0);
      await tap('Record on 1 tree');
      expect((await account.onServer()).records).toMatchObject([{ date: DAY }]);
    });

    test('gives an empty field the day that it opens on, until that is cleared', async () => {
      await startWith(JUNIPER);
      await openTree('Juniper 1');
      await tap('Edit');
      await tap(/^Acquired.*: Not set$/);
      expect(control(/^Acquired/)).toHaveTextContent(formatDay(currentDay()));
      await tap(/^Clear acquired/);
      expect(control(/^Acquired/)).toHaveTextContent('Not set');
      expect(calendars()).toHaveLength(0);
    });
  });
}

import { expect, jest, test } from '@jest/globals';
import { addDays } from '@bonsai/domain';
import { Linking } from 'react-native';
import { currentDay } from '@/core/clock';
import {
  backToGardens,
  chooseFromMenu,
  control,
  fill,
  flip,
  hold,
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
import { phone, takeNewPhone } from './support/phone';

const JUNIPER = { name: 'Juniper 1', heightCm: 30 };
const THREE_TREES = [JUNIPER, { name: 'Maple' }, { name: 'Pine' }];
const SHOT = { width: 4000, height: 3000 };

async function addGardenWithJuniper() {
  await tap('New garden');
  await fill({ Name: 'Bench A' });
  await tap('Create garden');
  await tapText('Bench A');
  await tap('Add bonsai');
  await fill({
    Name: 'Juniper 1',
    'Pot length (cm)': '20',
    'Pot width (cm)': '15',
    'Pot depth (cm)': '5',
  });
  await tap('Save');
}

async function changeHeight(logging: boolean) {
  const account = await startWith(JUNIPER);
  await tap('Settings', 'tab');
  await flip('Log property changes', logging);
  await tap('Gardens', 'tab');
  await openTree('Juniper 1');
  await tap('Edit');
  await fill({ 'Height (cm)': '32' });
  await tap('Save');
  await tap('History', 'tab');
  return account.onServer();
}

/** From the tree's To-dos tab. */
async function planWatering(repeatDays: string) {
  await tap('Add to-do');
  await tap('Water', 'radio');
  await tap('Today', 'radio');
  await fill({ 'Repeat every (days)': repeatDays });
  await tap('Plan for 1 tree');
}

/** From the tree's page. */
async function recordWithPhoto() {
  await tap('Record on Juniper 1');
  await tap('Add details');
  await tap('Prune', 'radio');
  phone.shots = [SHOT];
  await tap('Add photo');
  await tap('Take a photo');
  await tap('Record on 1 tree');
  await tap('History', 'tab');
}

test('1. a new account shows an empty state, and All My Bonsai only while its setting is on', async () => {
  await startWith();
  expect(shown('Create your first garden')).toHaveLength(1);
  expect(shown('All My Bonsai')).toHaveLength(1);
  await tap('Settings', 'tab');
  await flip('Show All My Bonsai', false);
  await tap('Gardens', 'tab');
  expect(shown('Create your first garden')).toHaveLength(1);
  expect(shown('All My Bonsai')).toHaveLength(0);
});

test('2. a bonsai added to Bench A is listed there with its pot size', async () => {
  await startWith();
  await addGardenWithJuniper();
  await tap('Back');
  expect(shown('Bench A')).toHaveLength(1);
  expect(shown('Juniper 1')).toHaveLength(1);
  expect(shown(/20\s?×\s?15\s?×\s?5\scm/)).toHaveLength(1);
});

test('3. with logging on, a change of height makes one history entry', async () => {
  const { records } = await changeHeight(true);
  expect(shown(/^height 30 → 32/)).toHaveLength(1);
  expect(records).toMatchObject([{ type: 'propertyChange' }]);
});

test('4. with logging off, the same edit makes none', async () => {
  const { bonsai, records } = await changeHeight(false);
  expect(shown(/30 → 32/)).toHaveLength(0);
  expect(bonsai).toMatchObject([{ heightCm: 32 }]);
  expect(records).toEqual([]);
});

test('5. a watering recorded in All My Bonsai is in the history of each tree', async () => {
  const account = await startWith(...THREE_TREES);
  await tap('Record on All My Bonsai');
  await tap('Water');
  for (const { name } of THREE_TREES) {
    await openTree(name, 'History');
    expect(control('Watered')).toHaveTextContent(/Today/);
    await backToGardens();
  }
  const { records } = await account.onServer();
  expect(records.map(({ date }) => date)).toEqual(Array(3).fill(currentDay()));
});

test('6. Add multiple to-dos plans work on the two chosen trees only', async () => {
  await startWith(...THREE_TREES);
  await tapText('All My Bonsai');
  await tap('List menu');
  await chooseFromMenu('Add multiple to-dos');
  await tap('Select Juniper 1', 'checkbox');
  await tap('Select Pine', 'checkbox');
  await tap('Continue with 2 trees');
  await tap('Wire', 'radio');
  await tap('Plan for 2 trees');
  for (const [name, todos] of Object.entries({ 'Juniper 1': 1, Maple: 0, Pine: 1 })) {
    await tapText(name);
    await tap('To-dos', 'tab');
    expect(shown('Wire')).toHaveLength(todos);
    await tap('Back');
  }
});

test('7. actioning a weekly to-do makes it done, a record, and the next to-do', async () => {
  const account = await startWith(JUNIPER);
  await openTree('Juniper 1', 'To-dos');
  await planWatering('7');
  await tap('Action: Water');
  expect(shown(/^Done · was due/)).toHaveLength(1);
  expect(shown(/^Due in 7 days/)).toHaveLength(1);
  await tap('History', 'tab');
  expect(control('Watered')).toHaveTextContent(/Today/);
  expect((await account.onServer()).todos).toContainEqual(
    expect.objectContaining({ status: 'open', dueOn: addDays(currentDay(), 7) }),
  );
});

test('8. a clone with records and without to-dos has as many records and no to-do', async () => {
  const account = await startWith(JUNIPER);
  await openTree('Juniper 1', 'To-dos');
  await planWatering('7');
  await tap('Action: Water');
  await tap('Back');
  await hold('Juniper 1');
  await chooseFromMenu('Clone');
  await flip('Include records', true);
  await tap('Clone');
  await tap('To-dos', 'tab');
  expect(shown('Juniper 1 (copy)')).not.toHaveLength(0);
  expect(shown('Nothing planned')).toHaveLength(1);
  const { bonsai, records, todos } = await account.onServer();
  const counts = bonsai.map(({ id, name }) => [
    name,
    [records, todos].map((rows) => rows.filter(({ bonsaiId }) => bonsaiId === id).length),
  ]);
  expect(Object.fromEntries(counts)).toEqual({ 'Juniper 1': [1, 2], 'Juniper 1 (copy)': [1, 0] });
});

test('9. a substrate of 2, 1 and 1 parts previews 50%, 25% and 25%, and can be cloned', async () => {
  await startWith();
  await tap('Substrates', 'tab');
  await tap('Add substrate');
  await tap('Add component');
  await tap('Add component');
  await fill({
    Name: 'Conifer mix',
    'Component 1': 'akadama',
    'Parts of component 1': '2',
    'Component 2': 'pumice',
    'Component 3': 'lava',
  });
  expect(shown(/^\d+%$/).map(({ children }) => children[0])).toEqual(['50%', '25%', '25%']);
  await tap('Save');
  await hold('Conifer mix');
  await chooseFromMenu('Clone');
  expect(shown('Conifer mix (copy)')).toHaveLength(1);
});

test('10. a record made offline shows with its photo pending, then uploaded', async () => {
  const account = await startWith(JUNIPER);
  await setNetwork(false);
  await openTree('Juniper 1');
  await recordWithPhoto();
  expect(shown('Offline – changes will sync')).toHaveLength(1);
  expect(control('Pruned')).toBeOnTheScreen();
  expect(control(/^Photo of .*, Pending$/)).toBeOnTheScreen();

  await quit();
  await launch();
  await openTree('Juniper 1', 'History');
  expect(control(/^Photo of .*, Pending$/)).toBeOnTheScreen();

  await setNetwork(true);
  expect(control(/^Photo of .*, Uploaded$/)).toBeOnTheScreen();
  expect(shown('Offline – changes will sync')).toHaveLength(0);
  expect((await account.onServer()).photos).toMatchObject([
    { uploadState: 'uploaded', width: 3000, height: 2250 },
  ]);
});

test('11. a second phone shows the same gardens, trees, records and photos', async () => {
  const { email } = await startWith();
  await addGardenWithJuniper();
  await recordWithPhoto();

  await quit();
  takeNewPhone();
  await launch();
  await signIn(email);
  await tapText('Bench A');
  await tapText('Juniper 1');
  await tap('History', 'tab');
  expect(control('Pruned')).toBeOnTheScreen();
  const [picture] = control(/^Photo of .*, Uploaded$/).findAll(({ props }) => !!props.source?.uri);
  expect([...phone.files.keys()]).toContain(picture?.props.source.uri);
});

test('12. with the camera denied there is an explanation, a settings button and the gallery', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const account = await startWith(JUNIPER);
  phone.cameraAllowed = false;
  phone.shots = [{ ...SHOT, exif: { DateTimeOriginal: '2019:04:07 23:30:00' } }];
  await openTree('Juniper 1', 'Photos');
  await tap('Add photo');
  await tap('Take a photo');
  expect(shown(/^Camera access is turned off/)).toHaveLength(1);
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await tap('Choose from gallery');
  expect(control(/^Photo of .*2019, Uploaded$/)).toBeOnTheScreen();
  expect((await account.onServer()).records).toMatchObject([{ type: 'photo', date: '2019-04-07' }]);
});

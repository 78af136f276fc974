import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { control, fill, launch, openTree, quit, shown, startWith, tap } from './support/app';
import { imagePicker } from './support/native-pickers';
import { phone } from './support/phone';

const JUNIPER = { name: 'Juniper 1' };

async function takePhoto() {
  await tap('Add photo');
  await tap('Take a photo');
}

/** The camera never answers this run of the app. The next run is given its result, once. */
async function endAppBehindCamera(...shots: typeof phone.shots) {
  jest.spyOn(imagePicker, 'launchCameraAsync').mockReturnValueOnce(new Promise(() => {}));
  await takePhoto();
  await quit();
  phone.shots = shots;
  await launch();
}

Object.assign(imagePicker, {
  getPendingResultAsync: async () =>
    phone.shots.length > 0 ? imagePicker.launchImageLibraryAsync({ exif: true }) : null,
});

test('a form that the system ended opens again as it was typed', async () => {
  await startWith(JUNIPER);
  await openTree('Juniper 1', 'History');
  await tap('Add record');
  await fill({ Notes: 'Thinned the apex' });
  await takePhoto();
  await quit();
  await launch();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Thinned the apex');
  await tap('Back');
  await tap('Discard');
  expect(control('New garden')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('when Android ends the app behind the camera', () => {
    test('the photo joins the form, its text and its earlier photo', async () => {
      const account = await startWith(JUNIPER);
      await openTree('Juniper 1', 'History');
      await tap('Add record');
      await tap('Prune', 'radio');
      await fill({ Notes: 'Thinned the apex' });
      phone.shots = [{ width: 400, height: 300 }];
      await takePhoto();
      await endAppBehindCamera({ width: 800, height: 600 });
      await tap('Record on 1 tree');
      expect(control('New garden')).toBeOnTheScreen();
      const { records, photos } = await account.onServer();
      expect(records).toMatchObject([{ type: 'prune', notes: 'Thinned the apex' }]);
      expect(photos.map(({ width }) => width).sort()).toEqual([400, 800]);
    });

    test('the photo joins the tree that it was for, and a later start opens as usual', async () => {
      const account = await startWith(JUNIPER);
      await openTree('Juniper 1', 'Photos');
      await endAppBehindCamera({ width: 800, height: 600 });
      expect(shown(/^Added 1 photo/)).toHaveLength(1);
      await quit();
      await launch();
      expect(control('New garden')).toBeOnTheScreen();
      expect((await account.onServer()).photos).toMatchObject([{ width: 800 }]);
    });
  });
}

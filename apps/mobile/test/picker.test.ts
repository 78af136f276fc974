import { expect, test } from '@jest/globals';
import { moment } from '@/services/device/moment';
import { photoFilesOf } from '@/services/device/photo-files';
import { pickPictures } from '@/services/photos/pick-pictures';
import { phone } from './support/phone';

test('picked pictures keep their day and transparency, and no original stays on the phone', async () => {
  phone.files.set('file:///cache/ImagePicker/left-by-a-crash.jpg', Buffer.from('original'));
  const size = { width: 400, height: 300 };
  phone.shots = [
    {
      width: 9000,
      height: 1,
      mimeType: 'image/heic',
      exif: { DateTimeDigitized: '2003:05:06 10:00:00' },
    },
    { ...size, mimeType: 'image/png' },
    { ...size, mimeType: 'image/gif' },
    { ...size, mimeType: 'image/jpeg' },
  ];
  const { pictures, problems } = await pickPictures('gallery', 3, photoFilesOf('scope'), moment());
  expect(pictures).toMatchObject([{ width: 3000, height: 1, takenOn: '2003-05-06' }, size, size]);
  expect(problems).toEqual(['There was room for 3 more photos, so the rest were left out.']);
  expect([...phone.files.values()].map(String)).toEqual(['jpeg', 'png', 'webp']);
});

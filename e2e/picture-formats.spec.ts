import sharp from 'sharp';
import { utcToday } from './support/account';
import { expect, test } from './support/fixtures';

/** The left half is red. The right half is clear, or green. */
async function picture(format: 'jpeg' | 'png' | 'webp' | 'gif', clear: boolean, tags = {}) {
  const buffer = await sharp({ create: { width: 20, height: 30, channels: 4, background: 'red' } })
    .extend({ right: 20, background: clear ? 'transparent' : 'green' })
    .withExif({ IFD2: tags })
    .toFormat(format)
    .toBuffer();
  return { name: `tree.${format}`, mimeType: `image/${format}`, buffer };
}

const takenIn = (year: number) => ({ DateTimeOriginal: `${year}:05:06 10:00:00` });

test('Photo date, Transparency and One bad file: each picture is kept as the server would keep it', async ({
  phone,
  account,
  stored,
}) => {
  await account.plant({ Bench: ['Ash'] });
  await phone.signIn(account);
  await phone.openTree('Ash', 'Photos');
  await phone.addFromGallery(
    await picture('jpeg', false, { DateTimeDigitized: '2003:05:06 10:00:00' }),
    { name: 'IMG_1.HEIC', mimeType: 'application/octet-stream', buffer: Buffer.from('ftypheic') },
    await picture('png', true, takenIn(2004)),
    await picture('webp', true, takenIn(2005)),
    await picture('webp', false, takenIn(2006)),
    await picture('gif', true),
  );
  await phone.see('IMG_1.HEIC: This is not an image that can be read here');
  await stored(
    ({ photos }) => photos.filter((each) => each.uploadState === 'uploaded').length,
  ).toBe(5);

  const kept = (await account.stored()).photos.map(async ({ takenOn, storagePath }) => {
    const file = sharp(Buffer.from(await (await account.call(storagePath)).arrayBuffer()));
    const [{ format }, { isOpaque }] = await Promise.all([file.metadata(), file.stats()]);
    return `${takenOn} ${format} ${isOpaque ? 'opaque' : 'clear'}`;
  });
  expect((await Promise.all(kept)).sort()).toEqual([
    '2003-05-06 jpeg opaque',
    '2004-05-06 png clear',
    '2005-05-06 png clear',
    '2006-05-06 jpeg opaque',
    `${utcToday()} png clear`,
  ]);
});

import {
  exifDay,
  LIMITS,
  NotPossible,
  storagePathOf,
  type Moment,
  type Picture,
} from '@bonsai/domain';
import { count, messageOf } from '@/core/format';
import type { PhotoFiles } from '../device/device';
import { StorageFailed } from '../storage/storage';
import type { ChosenFile, PictureSource } from './chosen-file';
import { chooseFiles, discardPickedCopies, interruptedFiles } from './picker';

export { AccessDenied, type PictureSource } from './chosen-file';

export interface Picked {
  pictures: Picture[];
  /** Why some of what was chosen was left out. */
  problems: string[];
}

async function keep(file: ChosenFile, files: PhotoFiles, moment: Moment): Promise<Picture> {
  const tags = await file.exifTags();
  const { uri, width, height } = await file.redraw().catch(async () => {
    throw new NotPossible(
      (await file.countPixels()) > LIMITS.photoPixels
        ? 'This image is too large for this device to open.'
        : 'This is not an image that can be read here. Try a JPEG, PNG or WebP.',
    );
  });
  const fileId = moment.newId();
  await files.keep(fileId, uri).catch((error: unknown) => {
    throw new StorageFailed(error);
  });
  return {
    storagePath: storagePathOf(fileId),
    width,
    height,
    takenOn: exifDay(tags, moment.today),
  };
}

async function keepAll(
  chosen: ChosenFile[],
  room: number,
  files: PhotoFiles,
  moment: Moment,
): Promise<Picked> {
  const picked: Picked = { pictures: [], problems: [] };
  for (const file of chosen) {
    if (picked.pictures.length === room) {
      picked.problems.push(
        `There was room for ${count(room, 'more photo')}, so the rest were left out.`,
      );
      break;
    }
    try {
      picked.pictures.push(await keep(file, files, moment));
    } catch (error) {
      picked.problems.push(`${file.name}: ${messageOf(error)}`);
    }
  }
  return picked;
}

let choicesUnderWay = 0;

/** Each picture is in the app's own storage by the time this resolves, and no other copy is left. */
export async function pickPictures(
  source: PictureSource | 'interrupted',
  room: number,
  files: PhotoFiles,
  moment: Moment,
): Promise<Picked> {
  choicesUnderWay++;
  try {
    const chosen = source === 'interrupted' ? interruptedFiles() : chooseFiles(source, room);
    return await keepAll(await chosen, room, files, moment);
  } finally {
    // A keeper can close the sheet and choose again while the first pictures are still being drawn.
    if (--choicesUnderWay === 0) discardPickedCopies();
  }
}

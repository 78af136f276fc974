import {
  exifDay,
  LIMITS,
  NotPossible,
  storagePathOf,
  type Moment,
  type Picture,
} from '@bonsai/domain';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { count, messageOf } from '@/core/format';
import type { PhotoFiles } from '../device/device';
import { StorageFailed } from '../storage/storage';
import { mayUseCamera } from './camera-access';
import { readExifDate } from './exif-date';

export type PictureSource = 'camera' | 'gallery';

export class AccessDenied extends Error {}

export interface Picked {
  pictures: Picture[];
  /** Why some of what was chosen was left out. */
  problems: string[];
}

const LONGEST_SIDE = 3000;

/** The system's gallery picker hands over only what the keeper chooses, and needs no permission. */
async function launch(source: PictureSource, room: number): Promise<ImagePickerAsset[]> {
  if (source === 'camera' && !(await mayUseCamera())) throw new AccessDenied();
  try {
    const { assets } = await (source === 'camera'
      ? launchCameraAsync({ exif: true })
      : launchImageLibraryAsync({
          exif: true,
          allowsMultipleSelection: true,
          selectionLimit: room,
        }));
    return assets ?? [];
  } catch (error) {
    if (/permission/i.test(messageOf(error))) throw new AccessDenied();
    throw error;
  }
}

/** Drawing it afresh turns it upright, and leaves HEIC and the location behind. */
async function toJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const size = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  } finally {
    image.release();
    context.release();
  }
}

async function keep(asset: ImagePickerAsset, files: PhotoFiles, moment: Moment): Promise<Picture> {
  const takenOn = exifDay(await readExifDate(asset), moment.today);
  const { uri, width, height } = await toJpeg(asset.uri).catch(() => {
    const tooLarge = asset.width * asset.height > LIMITS.photoPixels;
    throw new NotPossible(
      tooLarge
        ? 'This image is too large for this device to open.'
        : 'This is not an image that can be read.',
    );
  });
  const fileId = moment.newId();
  await files.keep(fileId, uri).catch((error: unknown) => {
    throw new StorageFailed(error);
  });
  return { storagePath: storagePathOf(fileId), width, height, takenOn };
}

/** Each picture is in the app's own storage by the time this resolves. */
export async function pickPictures(
  source: PictureSource,
  room: number,
  files: PhotoFiles,
  moment: Moment,
): Promise<Picked> {
  const assets = await launch(source, room);
  const picked: Picked = { pictures: [], problems: [] };
  for (const asset of assets.slice(0, room)) {
    try {
      picked.pictures.push(await keep(asset, files, moment));
    } catch (error) {
      picked.problems.push(`${asset.fileName ?? 'Photo'}: ${messageOf(error)}`);
    }
  }
  if (assets.length > room) {
    picked.problems.push(
      `There was room for ${count(room, 'more photo')}, so the rest were left out.`,
    );
  }
  return picked;
}

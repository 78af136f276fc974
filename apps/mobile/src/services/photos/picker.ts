import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { messageOf } from '@/core/format';
import {
  AccessDenied,
  keptSize,
  QUALITY,
  type ChosenFile,
  type PictureSource,
} from './chosen-file';

/**
 * A phone does not tell whether a picture has transparent parts. WebP keeps any that there are,
 * and the server then stores it as a PNG or a JPEG.
 */
function formatFor({ mimeType }: ImagePickerAsset): SaveFormat {
  if (mimeType === 'image/png') return SaveFormat.PNG;
  const isOpaque = !mimeType || /^image\/(jpe?g|hei[cf])$/.test(mimeType);
  return isOpaque ? SaveFormat.JPEG : SaveFormat.WEBP;
}

async function redraw(asset: ImagePickerAsset): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(asset.uri);
  let image = await context.renderAsync();
  const size = keptSize(image);
  if (size.width < image.width || size.height < image.height) {
    image.release();
    image = await context.resize(size).renderAsync();
  }
  try {
    return await image.saveAsync({ format: formatFor(asset), compress: QUALITY });
  } finally {
    image.release();
    context.release();
  }
}

const handedOver = new Set<string>();

function toChosenFile(asset: ImagePickerAsset): ChosenFile {
  handedOver.add(asset.uri);
  return {
    name: asset.fileName ?? 'Photo',
    exifTags: () => Promise.resolve(asset.exif ?? {}),
    countPixels: () => Promise.resolve(asset.width * asset.height),
    redraw: () => redraw(asset),
  };
}

/** The system's gallery picker hands over only what the keeper chooses, and needs no permission. */
export async function chooseFiles(source: PictureSource, room: number): Promise<ChosenFile[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new AccessDenied();
  }
  try {
    const { assets } = await (source === 'camera'
      ? launchCameraAsync({ exif: true })
      : launchImageLibraryAsync({
          exif: true,
          allowsMultipleSelection: true,
          selectionLimit: room,
        }));
    return (assets ?? []).map(toChosenFile);
  } catch (error) {
    if (/permission/i.test(messageOf(error))) throw new AccessDenied();
    throw error;
  }
}

/** What was chosen while Android had ended the app behind the camera or the gallery. It is given once. */
export async function interruptedFiles(): Promise<ChosenFile[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return (result?.assets ?? []).map(toChosenFile);
}

/**
 * The picker copies each original, with its location, into the cache, and never deletes it. The
 * folders also hold what a failed or interrupted choice left, and iOS can put a copy beside them.
 */
export function discardPickedCopies(): void {
  const folders = ['ImagePicker', 'ImageManipulator'].map(
    (name) => new Directory(Paths.cache, name),
  );
  // Android hands over what is no picture without copying it, and that is the keeper's own file.
  const copies = [...handedOver].filter((uri) => uri.startsWith(Paths.cache.uri));
  handedOver.clear();
  for (const entry of [...folders, ...copies.map((uri) => new File(uri))]) {
    try {
      if (entry.exists) entry.delete();
    } catch {
      // A copy that cannot be deleted now must not cost the keeper a photo or a sign-out.
    }
  }
}

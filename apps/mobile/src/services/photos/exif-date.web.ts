import { parse } from 'exifr/dist/lite.esm.mjs';
import type { ImagePickerAsset } from 'expo-image-picker';

/** The picker reads no EXIF in a browser. A file without any makes the parser reject. */
export async function readExifDate({ file }: ImagePickerAsset): Promise<unknown> {
  const tags = await parse(file, { reviveValues: false }).catch(() => undefined);
  return tags?.DateTimeOriginal;
}

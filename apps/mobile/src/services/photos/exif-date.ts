import type { ImagePickerAsset } from 'expo-image-picker';

export function readExifDate(asset: ImagePickerAsset): Promise<unknown> {
  return Promise.resolve(asset.exif?.DateTimeOriginal);
}

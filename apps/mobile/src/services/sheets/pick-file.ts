import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './picked-file';

/** Offers every file, since Android's providers give a CSV any of several types. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets?.[0]) return undefined;
  const copy = new File(assets[0].uri);
  return {
    name: assets[0].name,
    // A provider need not tell a size, but the copy has one.
    size: copy.size,
    bytes: () => copy.bytes(),
    discard: () => copy.delete(),
  };
}

import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file';

export async function pickFile(): Promise<PickedFile | undefined> {
  // Left to itself, the picker would read the whole file into a text first.
  const { assets } = await getDocumentAsync({ type: '.csv,.tsv,.txt,.xlsx', base64: false });
  const { file, uri = '' } = assets?.[0] ?? {};
  if (!file) return undefined;
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}

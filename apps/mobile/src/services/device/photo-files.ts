import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './device';

/** Paths are worked out at each start, because iOS moves the app's folder at an update. */
export function photoFilesOf(scope: string): PhotoFiles {
  const folder = new Directory(Paths.document, 'photos', scope);
  folder.create({ intermediates: true, idempotent: true });
  const EXTENSION = '.jpg';
  const fileOf = (name: string): File => new File(folder, name + EXTENSION);
  const existing = (name: string): File | undefined => [fileOf(name)].find((file) => file.exists);

  return {
    names: () => Promise.resolve(folder.list().map(({ name }) => name.slice(0, -EXTENSION.length))),
    // Listing a folder of thousands would freeze the app for a second.
    held: (names) => Promise.resolve(new Set(names.filter(existing))),
    async write(name, bytes) {
      // Written beside its place and then moved, so that no half of a file is ever shown.
      const partial = fileOf(`${name}.partial`);
      partial.write(bytes);
      await partial.move(fileOf(name), { overwrite: true });
    },
    keep: (name, pickedUri) => new File(pickedUri).move(fileOf(name)),
    uri: (name) => Promise.resolve(existing(name)?.uri),
    uploadPart(name) {
      const file = existing(name);
      return Promise.resolve(file && { uri: file.uri, name: file.name, type: 'image/jpeg' });
    },
    remove: (names) => Promise.resolve(names.forEach((name) => existing(name)?.delete())),
  };
}

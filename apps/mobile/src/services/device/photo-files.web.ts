import { delMany, get, set } from 'idb-keyval';
import { indexedDb, indexedKeys } from '../storage/indexed-db';
import type { PhotoFiles } from './device';

export function photoFilesOf(scope: string): PhotoFiles {
  const prefix = `photos/${scope}/`;
  const urls = new Map<string, string>();
  const read = (name: string): Promise<Blob | undefined> => get<Blob>(prefix + name, indexedDb);
  const names = async (): Promise<string[]> =>
    (await indexedKeys(prefix)).map((key) => key.slice(prefix.length));

  return {
    names,
    async held(wanted) {
      const here = new Set(await names());
      return new Set(wanted.filter((name) => here.has(name)));
    },
    write: (name, bytes) => set(prefix + name, new Blob([bytes as BlobPart]), indexedDb),
    async keep(name, pickedUri) {
      await set(prefix + name, await (await fetch(pickedUri)).blob(), indexedDb);
    },
    async uri(name) {
      const blob = urls.has(name) ? undefined : await read(name);
      if (blob && !urls.has(name)) urls.set(name, URL.createObjectURL(blob));
      return urls.get(name);
    },
    uploadPart: read,
    async remove(names) {
      await delMany(
        names.map((name) => prefix + name),
        indexedDb,
      );
      for (const name of names) {
        URL.revokeObjectURL(urls.get(name) ?? '');
        urls.delete(name);
      }
    },
  };
}

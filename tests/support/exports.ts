import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

export type SheetRow = Record<string, string>;

/** An export's files by their paths, read with other libraries than wrote them. */
export function openExport(zip: Uint8Array) {
  const files = unzipSync(zip);
  return {
    files,
    photoPaths: Object.keys(files).filter((path) => path.startsWith('photos/')),
    sheet: (name: string) =>
      parse<SheetRow>(Buffer.from(files[name]!), { bom: true, columns: true }),
  };
}

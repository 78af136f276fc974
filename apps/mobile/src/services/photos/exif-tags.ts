import { parse } from 'exifr';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

/** The parser knows JPEG, PNG, HEIC, AVIF and TIFF. A WebP file holds its EXIF as a chunk of TIFF. */
async function partWithExif(file: Blob): Promise<Blob> {
  const textAt = (at: number): Promise<string> => file.slice(at, at + 4).text();
  if ((await textAt(8)) !== 'WEBP') return file;
  for (let at = RIFF_HEADER_BYTES; at < file.size;) {
    const start = at + CHUNK_HEADER_BYTES;
    const size = new DataView(await file.slice(at, start).arrayBuffer()).getUint32(4, true);
    if ((await textAt(at)) === 'EXIF') {
      // Some writers keep the "Exif\0\0" that comes before it in a JPEG.
      return file.slice((await textAt(start)) === 'Exif' ? start + 6 : start, start + size);
    }
    at = start + size + (size % 2);
  }
  return file;
}

/** Gives the tags under their names in the standard, as a phone does. A file can have none. */
export async function readExifTags(file: Blob): Promise<Record<string, unknown>> {
  try {
    const bytes = await (await partWithExif(file)).arrayBuffer();
    const tags = (await parse(bytes, { reviveValues: false })) as Record<string, unknown>;
    return { ...tags, DateTimeDigitized: tags.CreateDate, DateTime: tags.ModifyDate };
  } catch {
    return {};
  }
}

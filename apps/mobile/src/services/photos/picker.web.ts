// Expo's picker is not used in a browser. It reads no EXIF there, and refuses a whole choice for one
// file of a type that the system does not know.
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { exif } from 'exifreader/groups';
import {
  AccessDenied,
  keptSize,
  QUALITY,
  type ChosenFile,
  type PictureSource,
} from './chosen-file';

/** Not every browser knows this permission by name. Its own camera dialog then asks. */
async function isCameraDenied(): Promise<boolean> {
  try {
    return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
  } catch {
    return false;
  }
}

async function describe(file: File): ReturnType<ChosenFile['describe']> {
  const reader = createReader({ formats: [jpeg, png, webp, heic, avif, tiff], groups: [exif] });
  const found = await reader.load(file, { expanded: false }).catch(() => ({}));
  const tags = Object.fromEntries(
    Object.entries<{ description?: string }>(found).map(([name, tag]) => [name, tag.description]),
  );
  const side = (name: string): number => parseInt(tags[name] ?? '0', 10);
  return { tags, pixels: side('Image Width') * side('Image Height') };
}

function hasTransparency(context: CanvasRenderingContext2D): boolean {
  const { data } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha] !== 255) return true;
  return false;
}

const copies = new Set<string>();

async function redraw(file: File): ReturnType<ChosenFile['redraw']> {
  const bitmap = await createImageBitmap(file);
  const size = keptSize(bitmap);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no room to draw');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  const type = file.type === 'image/png' || hasTransparency(context) ? 'image/png' : 'image/jpeg';
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, type, QUALITY));
  if (!blob) throw new Error('The browser could not encode the picture');
  const uri = URL.createObjectURL(blob);
  copies.add(uri);
  return { ...size, uri };
}

export async function chooseFiles(source: PictureSource): Promise<ChosenFile[]> {
  if (source === 'camera' && (await isCameraDenied())) throw new AccessDenied();
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: source === 'gallery',
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari reports no choice from an input that is outside the page.
  document.body.append(input);
  await new Promise((resolve) => {
    for (const event of ['change', 'cancel']) input.addEventListener(event, resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? [], (file) => ({
    name: file.name,
    describe: () => describe(file),
    redraw: () => redraw(file),
  }));
}

export function discardPickedCopies(): void {
  for (const uri of copies) URL.revokeObjectURL(uri);
  copies.clear();
}

// Expo's picker is not used in a browser. It reads no EXIF there, and refuses a whole choice for one
// file of a type that the system does not know.
import {
  AccessDenied,
  keptSize,
  QUALITY,
  type ChosenFile,
  type PictureSource,
} from './chosen-file';
import { readExifTags } from './exif-tags';

/** Not every browser knows this permission by name. Its own camera dialog then asks. */
async function isCameraDenied(): Promise<boolean> {
  try {
    return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
  } catch {
    return false;
  }
}

const copies = new Set<string>();

function addressOf(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  copies.add(uri);
  return uri;
}

/** An image element tells its size from the header, even where the pixels cannot be decoded. */
function countPixels(file: File): Promise<number> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = () => resolve(image.naturalWidth * image.naturalHeight);
    image.src = addressOf(file);
  });
}

function hasTransparency(context: CanvasRenderingContext2D): boolean {
  const { data } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha] !== 255) return true;
  return false;
}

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
  return { ...size, uri: addressOf(blob) };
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
    exifTags: () => readExifTags(file),
    countPixels: () => countPixels(file),
    redraw: () => redraw(file),
  }));
}

export function discardPickedCopies(): void {
  for (const uri of copies) URL.revokeObjectURL(uri);
  copies.clear();
}

/** A browser keeps no choice for a page that it has ended. */
export function interruptedFiles(): Promise<ChosenFile[]> {
  return Promise.resolve([]);
}

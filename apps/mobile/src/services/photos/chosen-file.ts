export type PictureSource = 'camera' | 'gallery';

export class AccessDenied extends Error {}

export interface Size {
  width: number;
  height: number;
}

/** A file that the camera or the gallery has handed over. It may turn out to be no picture. */
export interface ChosenFile {
  name: string;
  exifTags(): Promise<Record<string, unknown>>;
  /** Gives 0 for what is no picture. */
  countPixels(): Promise<number>;
  /**
   * Makes a copy of the size that `keptSize` gives. Drawing it afresh turns it upright, and leaves
   * HEIC and the location behind. What is transparent stays so, as it does on the server.
   */
  redraw(): Promise<Size & { uri: string }>;
}

const LONGEST_SIDE = 3000;
export const QUALITY = 0.85;

export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

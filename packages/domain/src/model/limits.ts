/** Text lengths count Unicode code points. */
export const LIMITS = {
  gardenName: 60,
  treeName: 80,
  tagName: 40,
  treeTags: 200,
  moves: 1000,
  treeWalks: 300,
  departureNote: 1000,
  shortText: 200,
  notes: 10_000,
  story: 100_000,
  /** Two stories of full length fit, so two devices can never pass it by themselves. */
  mergedStory: 250_000,
  /** Of a list or a map, however many devices have added to it. */
  mergedMembers: 1000,

  recordPhotos: 6,
  recordDetails: 12,
  pottingValues: 12,
  kindName: 40,
  ownKinds: 100,
  components: 12,
  ownProperties: 100,
  /** Above `ownProperties`, since two devices can each add the last one. */
  treeValues: 300,
  propertyName: 60,
  unit: 20,
  choices: 100,
  batchWrites: 50_000,
  batchBytes: 32 * 1024 * 1024,
  pageRows: 10_000,
  batchesAsked: 50,
  resetCodesADay: 5,
  resetCodeMinutes: 30,
  photoBytes: 30_000_000,
  photoPixels: 50_000_000,
} as const;

export interface Range {
  min: number;
  max: number;
  /** The minimum itself is outside the range. */
  aboveMin?: boolean;
  whole?: boolean;
}

export const RANGES = {
  size: { min: 0, max: 1000, aboveMin: true },
  ownNumber: { min: -1e12, max: 1e12 },
  pot: { min: 0.5, max: 300 },
  parts: { min: 0, max: 100, aboveMin: true },
  repeatDays: { min: 1, max: 3650, whole: true },
  month: { min: 1, max: 12, whole: true },
  year: { min: 1, max: 9999, whole: true },
  pixels: { min: 1, max: LIMITS.photoPixels, whole: true },
} as const satisfies Record<string, Range>;

export function inRange(value: number, { min, max, aboveMin, whole }: Range): boolean {
  if (whole && !Number.isInteger(value)) return false;
  return (aboveMin ? value > min : value >= min) && value <= max;
}

export function rangeMessage(label: string, range: Range, unit = ''): string {
  const span = range.aboveMin
    ? `above ${range.min} and at most ${range.max}`
    : `between ${range.min} and ${range.max}`;
  return `${label} must be ${range.whole ? 'a whole number ' : ''}${span}${unit && ` ${unit}`}`;
}

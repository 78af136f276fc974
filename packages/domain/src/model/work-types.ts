/** The kinds of work, as a button names each and as the history tells of it. */
const WORK = {
  water: { action: 'Water', done: 'Watered' },
  fertilise: { action: 'Fertilise', done: 'Fertilised' },
  prune: { action: 'Prune', done: 'Pruned' },
  pinch: { action: 'Pinch', done: 'Pinched' },
  wire: { action: 'Wire', done: 'Wired' },
  unwire: { action: 'Unwire', done: 'Unwired' },
  repot: { action: 'Repot', done: 'Repotted' },
  pest: { action: 'Pest', done: 'Treated for pests' },
  photo: { action: 'Photo', done: 'Photographed' },
  note: { action: 'Note', done: 'Noted' },
} as const;

export type WorkType = keyof typeof WORK;
export type RecordType = WorkType | 'propertyChange';

export const WORK_TYPES = Object.keys(WORK) as readonly WorkType[];
export const RECORD_TYPES: readonly RecordType[] = [...WORK_TYPES, 'propertyChange'];

const LABELS = new Map<string, { action: string; done: string }>(
  Object.entries({ ...WORK, propertyChange: { action: 'Changes', done: 'Changed' } }),
);

/** A type that only a newer server knows goes by its own name: `airLayer` is "Air layer". */
export function labelsOf(type: RecordType): { action: string; done: string } {
  const known = LABELS.get(type);
  if (known) return known;
  const name = type.charAt(0).toUpperCase() + type.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();
  return { action: name, done: name };
}

/** What a record may say besides its notes. Each is optional free text. */
export interface DetailField {
  key: string;
  label: string;
  example: string;
  /** Offered after what the keeper has used before. */
  suggestions?: readonly string[];
}

/** One of the spec's types, as a button names it and as the history tells of it. */
export interface TypeDescription {
  action: string;
  done: string;
  notesExample: string;
  details?: readonly DetailField[];
}

const PART: DetailField = {
  key: 'part',
  label: 'Part',
  example: 'First branch',
  suggestions: ['Apex', 'Branches', 'Trunk', 'Whole tree'],
};

const WORK = {
  water: { action: 'Water', done: 'Watered', notesExample: 'Dry again by noon' },
  fertilise: {
    action: 'Fertilise',
    done: 'Fertilised',
    notesExample: 'Last feed of the autumn',
    details: [
      { key: 'product', label: 'Product', example: 'Biogold' },
      { key: 'amount', label: 'Amount', example: '6 pellets' },
    ],
  },
  prune: {
    action: 'Prune',
    done: 'Pruned',
    notesExample: 'Thinned the apex',
    details: [
      {
        key: 'extent',
        label: 'Extent',
        example: 'Hard prune',
        suggestions: ['Light trim', 'Thinning', 'Hard prune'],
      },
      PART,
    ],
  },
  pinch: { action: 'Pinch', done: 'Pinched', notesExample: 'Only the strong shoots' },
  wire: {
    action: 'Wire',
    done: 'Wired',
    notesExample: 'Brought the first branch down',
    details: [
      {
        key: 'gauge',
        label: 'Gauge',
        example: '2 mm',
        suggestions: ['1 mm', '1.5 mm', '2 mm', '2.5 mm', '3 mm', '4 mm'],
      },
      PART,
    ],
  },
  unwire: { action: 'Unwire', done: 'Unwired', notesExample: 'The bends have set' },
  repot: {
    action: 'Repot',
    done: 'Repotted',
    notesExample: 'Turned the front a little',
    details: [
      {
        key: 'rootWork',
        label: 'Root work',
        example: 'A third cut back',
        suggestions: ['Slip-potted', 'Light trim', 'A third cut back', 'Bare-rooted'],
      },
    ],
  },
  pest: {
    action: 'Pest',
    done: 'Treated for pests',
    notesExample: 'Mostly under the leaves',
    details: [
      { key: 'pest', label: 'Pest or disease', example: 'Spider mites' },
      { key: 'product', label: 'Product', example: 'Neem oil' },
      { key: 'dilution', label: 'Dilution', example: '5 ml per litre' },
    ],
  },
  photo: { action: 'Photo', done: 'Photographed', notesExample: 'From the new front' },
  note: { action: 'Note', done: 'Noted', notesExample: 'The buds are swelling' },
} satisfies Record<string, TypeDescription>;

export type WorkType = keyof typeof WORK;
export type RecordType = WorkType | 'propertyChange';

export const WORK_TYPES = Object.keys(WORK) as readonly WorkType[];
export const RECORD_TYPES: readonly RecordType[] = [...WORK_TYPES, 'propertyChange'];

const LABELS = new Map<string, TypeDescription>(
  Object.entries({
    ...WORK,
    propertyChange: { action: 'Changes', done: 'Changed', notesExample: '' },
  }),
);

export const detailKeysOf = (type: RecordType): string[] =>
  labelsOf(type).details?.map(({ key }) => key) ?? [];

/** A to-do's title if it says more than its type does, and otherwise the empty text. */
export function ownTitleOf({ type, title }: { type: RecordType; title: string }): string {
  return title === labelsOf(type).action ? '' : title;
}

/**
 * A type that only a newer server knows goes by its own name: `airLayer` is "Air layer". Screens name
 * work through `kindOfWork`, which knows the keeper's own names.
 */
export function labelsOf(type: RecordType): TypeDescription {
  const known = LABELS.get(type);
  if (known) return known;
  const name = type.charAt(0).toUpperCase() + type.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();
  return { action: name, done: name, notesExample: '' };
}

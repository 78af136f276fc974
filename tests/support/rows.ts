import { randomBytes } from 'node:crypto';
import {
  freshId,
  storagePathOf,
  withDefaults,
  type WriteBatch,
  type Row,
  type Table,
  type Write,
} from '@bonsai/domain';
import sharp from 'sharp';

export const newId = (table?: Table): string => freshId(randomBytes(16), Date.now(), table);
const createdAt = '2026-05-01T08:00:00.000Z';

/** A maker of valid rows, in which every field that is not given has its default. */
function maker<T extends Table>(table: T, usual: () => { [Name in keyof Row<T>]?: unknown }) {
  return (values: Partial<Row<T>> = {}) =>
    withDefaults(table, { id: newId(), createdAt, ...usual(), ...values } as Partial<Row<T>>);
}

export const aGarden = maker('gardens', () => ({ name: 'Bench A', sortIndex: 0 }));
export const aMix = maker('substrates', () => ({
  name: 'Conifer mix',
  components: [{ type: 'akadama', parts: 2 }],
}));
export const aTag = maker('tags', () => ({ name: 'Pines' }));
export const anOwnProperty = maker('properties', () => ({
  name: 'Price',
  kind: 'number',
  sortIndex: 0,
}));
export const aKind = maker('kinds', () => ({ type: 'prune', name: 'Defoliate', sortIndex: 10 }));
export const aTree = maker('bonsai', () => ({
  name: 'Juniper 1',
  story: '',
  updatedAt: createdAt,
}));
export const aRecord = maker('records', () => ({
  type: 'water',
  date: '2026-05-01',
  notes: '',
  photoIds: [],
}));
export const aTodo = maker('todos', () => ({
  type: 'wire',
  title: '',
  dueOn: '2026-06-01',
  status: 'open',
}));
export const aPhoto = maker('photos', () => ({
  storagePath: storagePathOf(newId()),
  width: 900,
  height: 600,
  takenOn: '2026-04-07',
  uploadState: 'pending',
}));

export const batchOf = (...writes: Write[]): WriteBatch => ({ id: newId(), writes });

export const aPicture = (width = 900, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });

const PASSWORD = 'moss and stone';
export const newCredentials = () => ({ email: `${newId()}@example.com`, password: PASSWORD });

/** As a `since`, asks for every row and every deletion. */
export const EVER = '1970-01-01T00:00:00.000Z';

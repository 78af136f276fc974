import type { MigrationStep, StoredRow } from './step';

/** The fields of each property in format 1. */
const PROPERTIES = {
  name: ['name'],
  garden: ['gardenId'],
  species: ['species'],
  commonName: ['commonName'],
  style: ['style'],
  source: ['source'],
  acquiredOn: ['acquiredOn'],
  estGermYear: ['estGermYear'],
  heightCm: ['heightCm'],
  trunkWidthCm: ['trunkWidthCm'],
  potSize: ['potLengthCm', 'potWidthCm', 'potDepthCm'],
  potDescription: ['potDescription'],
  substrate: ['substrateId'],
};

function withDays(tree: StoredRow): StoredRow {
  const days = Object.entries(PROPERTIES)
    .filter(([, fields]) => fields.some((field) => (tree[field] ?? null) !== null))
    .map(([key]) => [key, String(tree.updatedAt).slice(0, 10)] as const);
  return { propertyDays: Object.fromEntries(days), ...tree };
}

/**
 * Dates a cached tree's values by its last change, so that an old value entered offline leaves them
 * alone. The next sync brings the days that the server has worked out from the log.
 */
export const propertyDays: MigrationStep = { cachedRows: { bonsai: withDays } };

// An entry point of its own, so that the app loads none of this until a sheet is imported.
export * from './choices';
export * from './find-table';
export * from './guess-columns';
export * from './plan-import';
export * from './roles';
export type { Cell, Sheet, SheetRow } from './sheet';
export * from './undo-import';

export const IMPORT_LIMITS = { bytes: 100_000_000, rows: 500_000, columns: 500 } as const;

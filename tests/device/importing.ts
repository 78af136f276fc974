import { addDays } from '@bonsai/domain';
import { findTable, guessChoices } from '@bonsai/domain/importing';
import { expect } from 'vitest';
import { Importer } from '@/services/sheets/importer';
import { readSheets } from '@/services/sheets/read-sheets';
import type { App } from './app';

let ticks = 0;
export const ticking = { now: () => new Date(Date.UTC(2026, 5, 20, 8) + ticks++).toISOString() };

export function read(content: string | Uint8Array, name = 'log.csv') {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return readSheets({ name, size: bytes.length, bytes: async () => bytes });
}

export const importerOf = (app: App) =>
  new Importer({ replica: app.replica, syncer: app.syncer, syncNow: () => app.sync() });

export async function planOf(app: App, content: string | Uint8Array) {
  const table = findTable((await read(content))[0]!);
  const choices = guessChoices(table, app.view, app.moment().today);
  return { reading: { table, choices }, plan: await importerOf(app).plan(table, choices) };
}

export async function importInto(app: App, content: string | Uint8Array, source = 'log.csv') {
  const { reading, plan } = await planOf(app, content);
  expect(plan.problems[0]).toBeUndefined();
  return importerOf(app).save(source, reading, plan, () => undefined);
}

export function logOf(rows: number) {
  const line = (n: number) => `${addDays('2000-01-01', n >> 2)},Tree ${n % 4},Watered`;
  return ['Date,Tree,Work', ...Array.from({ length: rows }, (_, n) => line(n))].join('\n');
}

import { OWNED_TABLES } from '@bonsai/domain';
import { expect } from 'vitest';
import { revisionOf } from '@/services/sync/revisions';
import type { App } from '../device/app';
import type { Snapshot } from '../device/snapshot';

const lastRead = new WeakMap<App, Map<string, { revision: number; rows: object[] }>>();

/** A screen reads a tree's history again only when its revision rises, so no change may come without. */
export function expectHistoriesAnnounced(app: App, shown: Snapshot) {
  const histories = shown.bonsai.map(({ id }) => {
    const revision = revisionOf(app.view.revisions, [id]);
    const rows = OWNED_TABLES.map((table) => shown[table].filter((row) => row.bonsaiId === id));
    const before = lastRead.get(app)?.get(id);
    if (before?.revision === revision)
      expect(rows, 'A screen never hears of a change').toEqual(before.rows);
    return [id, { revision, rows }] as const;
  });
  lastRead.set(app, new Map(histories));
}

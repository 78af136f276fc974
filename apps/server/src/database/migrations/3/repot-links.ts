import { sql } from 'kysely';
import type { Scope } from '../../database';
import { accountIds, changeRows } from '../change-tables';

const POTTING_FIELDS = ['potSize', 'potDescription', 'substrate'];

interface Saved {
  id: string;
  type: string;
  /** The tree, the day and the time of saving. */
  save: string;
  change: string | null;
}

/** The first release tied a repot to its change entries only by equal times. This stores the link. */
export async function repotLinks(scope: Scope): Promise<void> {
  const { queries } = scope;
  for (const account of await accountIds(scope)) {
    const { rows } = await sql<Saved>`
      select id, type, change, "bonsaiId" || date || "createdAt" as save from records
      where account = ${account} and type in ('repot', 'propertyChange')
      order by stamp`.execute(queries);
    const pottingOf = new Map<string, { field: string; entryId: string }[]>();
    for (const { id: entryId, save, change } of rows) {
      const entry = { ...(JSON.parse(change ?? '{}') as { field: string }), entryId };
      if (!POTTING_FIELDS.includes(entry.field)) continue;
      pottingOf.set(save, [...(pottingOf.get(save) ?? []), entry]);
    }
    const changes = rows.flatMap(({ id, type, save }) => {
      const entries = type === 'repot' ? (pottingOf.get(save) ?? []) : [];
      const potting = POTTING_FIELDS.flatMap(
        (key) => entries.find(({ field }) => field === key) ?? [],
      );
      if (potting.length === 0) return [];
      pottingOf.delete(save);
      return [{ account, id, set: { potting: JSON.stringify(potting) } }];
    });
    await changeRows(scope, 'records', changes);
  }
}

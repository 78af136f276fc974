import { sql } from 'kysely';
import type { Scope } from '../../database';

/** Finds a tree's change entries without reading its work. Other records do not pay for it. */
export async function entryIndex({ queries }: Scope): Promise<void> {
  await sql`create index entries_by_tree on records (account, "bonsaiId")
    where change is not null`.execute(queries);
}

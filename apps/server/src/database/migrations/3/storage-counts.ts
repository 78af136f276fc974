import { sql } from 'kysely';
import type { Scope } from '../../database';
import { addColumns } from '../change-tables';

/** Adds what the quotas count. A file whose size the database never knew counts as 1 MB. */
export async function storageCounts(scope: Scope): Promise<void> {
  await addColumns(scope, 'files', ['bytes integer not null default 1000000']);
  await addColumns(scope, 'accounts', ['"rowBytes" bigint not null default 0']);
  // A count above any quota has the account measured at its next write.
  await sql`update accounts set "rowBytes" = 4000000000000000`.execute(scope.queries);
}

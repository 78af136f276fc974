import type { Scope } from '../database';

export function trunkWidth({ queries }: Scope): Promise<void> {
  return queries.schema
    .alterTable('bonsai')
    .addColumn('trunkWidthCm', 'double precision')
    .execute();
}

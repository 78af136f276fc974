import type { Scope } from '../../database';
import { addColumns, addRowTable } from '../change-tables';

/** Adds the keeper's kinds of work, and what a record says about its work. */
export async function workKinds(scope: Scope): Promise<void> {
  await addRowTable(
    scope,
    'kinds',
    `type text not null, name text not null, icon text not null,
      "sortIndex" double precision not null, "hiddenAt" text, "createdAt" text not null`,
  );
  await addColumns(scope, 'todos', ['"kindId" text']);
  await addColumns(scope, 'records', [
    '"kindId" text',
    `details text not null default '{}'`,
    `potting text not null default '[]'`,
  ]);
}

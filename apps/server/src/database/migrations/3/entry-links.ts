import { sql } from 'kysely';
import type { Scope } from '../../database';
import { accountIds, changeRows, type RowChange } from '../change-tables';

interface Named {
  id: string;
  name: string;
}

type Change = Record<'field' | 'from' | 'to', string>;

/** An entry holds a garden as its name, and a mix as its name with the recipe in brackets. */
function onlyIdFor(field: string, text: string, rows: Named[]): string | undefined {
  const isMix = (name: string): boolean =>
    text.startsWith(`${name} (`) && !text.slice(name.length).includes(') (');
  const [only, another] = rows.filter(({ name }) =>
    field === 'garden' ? name === text : isMix(name),
  );
  return another ? undefined : only?.id;
}

/** Gives entries the id of the garden or mix that they name, where only one has that name. */
export async function entryLinks(scope: Scope): Promise<void> {
  const { queries } = scope;
  for (const account of await accountIds(scope)) {
    const namesIn = async (table: string): Promise<Named[]> =>
      (
        await sql<Named>`select id, name from ${sql.table(table)} where account = ${account}`.execute(
          queries,
        )
      ).rows;
    const named = new Map([
      ['garden', await namesIn('gardens')],
      ['substrate', await namesIn('substrates')],
    ]);
    const entries = await sql<{ id: string; change: string }>`select id, change from records
      where account = ${account} and change is not null order by stamp`.execute(queries);
    const changes = entries.rows.flatMap(({ id, change: json }): RowChange[] => {
      const change = JSON.parse(json) as Change;
      const [fromId, toId] = [change.from, change.to].map((text) =>
        onlyIdFor(change.field, text, named.get(change.field) ?? []),
      );
      if (!fromId && !toId) return [];
      return [{ account, id, set: { change: JSON.stringify({ ...change, fromId, toId }) } }];
    });
    await changeRows(scope, 'records', changes);
  }
}

import { create, isOwned, TABLES } from '@bonsai/domain';
import { expect, test } from 'vitest';
import * as rows from '../../../tests/support/rows';
import { STACKS } from '../../../tests/support/stacks';
import { forThisTest, signUp } from './client';

const TO_ESCAPE = ['"x', '\\x', '\nx'];

const MAKERS = {
  gardens: rows.aGarden,
  substrates: rows.aMix,
  tags: rows.aTag,
  properties: rows.anOwnProperty,
  kinds: rows.aKind,
  bonsai: rows.aTree,
  photos: rows.aPhoto,
  todos: rows.aTodo,
  records: rows.aRecord,
};

test.each(STACKS)(
  '$name: a character that JSON escapes is refused or comes back, in every field',
  async ({ start }) => {
    const keeper = await signUp(await forThisTest(start()));
    const { cursor } = await keeper.sync();
    const accepted = Object.fromEntries(TABLES.map((table) => [table, []]));
    for (const table of TABLES) {
      const aRow = () => MAKERS[table](isOwned(table) ? { bonsaiId: keeper.bonsaiId } : {});
      for (const [field, value] of Object.entries(aRow())) {
        // The server works this one out, whatever is sent.
        if (field === 'uploadState') continue;
        for (const ending of TO_ESCAPE) {
          const row = { ...aRow(), [field]: value + ending };
          const { status } = await keeper.post([create(table, row)]);
          if (status === 200) accepted[table].push({ id: row.id, [field]: row[field] });
          else expect(status).toBe(400);
        }
      }
    }
    expect(accepted.records).toHaveLength(TO_ESCAPE.length);
    for (const short of ['true', 'false']) {
      expect(await keeper.sync({ since: cursor, short })).toMatchObject(accepted);
    }
  },
);

import { describe, expect, test } from 'vitest';
import { STACKS } from '../../../tests/support/stacks';
import { readConfig } from '../src/config';
import { changeRows, showProperty } from '../src/database/migrations/change-tables';
import { closeServices, openServices } from '../src/services';
import { forThisTest, signUp } from './client';

describe.each(STACKS)('$name', ({ start }) => {
  test('what a migration changes reaches a device that was in sync, and looks like no restore', async () => {
    const stack = await forThisTest(start());
    const { sync, bonsaiId } = await signUp(stack);
    const { cursor, settings } = await sync();
    await stack.restart(async () => {
      const services = await openServices(readConfig(stack.env), { now: Date.now, log() {} });
      const { dialect } = services.database;
      await services.database.write(async (queries) => {
        const { id } = await queries.selectFrom('accounts').select('id').executeTakeFirstOrThrow();
        const change = { account: id, id: bonsaiId, set: { heightCm: 40 } };
        await changeRows({ queries, dialect }, 'bonsai', [change]);
        await showProperty({ queries, dialect }, 'spreadCm');
      });
      await closeServices(services);
    });
    expect(await sync({ since: cursor, seen: cursor })).toMatchObject({
      lost: false,
      bonsai: [{ heightCm: 40 }],
      settings: { visibleProperties: [...settings!.visibleProperties, 'spreadCm'] },
    });
  });
});

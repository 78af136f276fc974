import { describe, expect, test } from 'vitest';
import { STACKS, type Stack } from '../../../tests/support/stacks';
import { DAY, MINUTE } from '../src/time';
import { call, forThisTest, signUp } from './client';

const refresh = (stack: Stack, refreshToken: string) =>
  call(stack, 'POST /auth/refresh', { body: { refreshToken } });
const statusWith = async (stack: Stack, token: string) =>
  (await call(stack, 'GET /sync', { token })).status;

describe.each(STACKS)('$name', ({ start }) => {
  test('an access token outlives a restart, and lasts an hour', async () => {
    const stack = await forThisTest(start());
    const { accessToken, refreshToken } = await signUp(stack);
    stack.passTime(58 * MINUTE);
    await stack.restart();
    expect(await statusWith(stack, accessToken)).toBe(200);
    expect(await statusWith(stack, refreshToken)).toBe(401);
    stack.passTime(2 * MINUTE);
    expect(await statusWith(stack, accessToken)).toBe(401);
    expect(await statusWith(stack, (await refresh(stack, refreshToken)).json.accessToken)).toBe(
      200,
    );
  });

  test('a refresh token lasts a year from its last use', async () => {
    const stack = await forThisTest(start());
    const { refreshToken } = await signUp(stack);
    for (const [days, status] of [
      [364, 200],
      [364, 200],
      [366, 401],
    ] as const) {
      stack.passTime(days * DAY);
      await stack.restart();
      expect((await refresh(stack, refreshToken)).status).toBe(status);
    }
  });

  test('a refresh token works until its successor is used, and sign-out ends them all', async () => {
    const stack = await forThisTest(start());
    const first = await signUp(stack);
    const lost = (await refresh(stack, first.refreshToken)).json;
    const second = (await refresh(stack, first.refreshToken)).json;
    const third = (await refresh(stack, second.refreshToken)).json;
    expect((await refresh(stack, first.refreshToken)).status).toBe(401);
    expect((await call(stack, 'POST /auth/logout', { body: third })).status).toBe(204);
    for (const { accessToken, refreshToken } of [lost, second, third]) {
      expect([
        await statusWith(stack, accessToken),
        (await refresh(stack, refreshToken)).status,
      ]).toEqual([401, 401]);
    }
  });

  test('cursors keep rising when the clock goes back', async () => {
    const stack = await forThisTest(start());
    const keeper = await signUp(stack);
    const { cursor: since } = await keeper.sync();
    stack.passTime(-1000 * DAY);
    await keeper.send([{ op: 'update', table: 'settings', set: { units: 'in' } }]);
    expect((await keeper.sync({ since })).settings?.units).toBe('in');
  });
});

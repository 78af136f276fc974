import { describe, expect, test } from 'vitest';
import { newCredentials } from '../../../tests/support/rows';
import { STACKS, startEmbedded, type Stack } from '../../../tests/support/stacks';
import { DAY, HOUR, MINUTE } from '../src/time';
import { call, forThisTest, signUp, times } from './client';

const from = (address: string) => ({ 'X-Forwarded-For': address });

async function tally(answers: Promise<{ status: number }>[]) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(answers)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

async function askForCode(stack: Stack, email: string) {
  expect(await call(stack, 'POST /auth/reset', { body: { email } })).toMatchObject({
    status: 204,
    bytes: Buffer.alloc(0),
  });
  return stack.resetCodeOf(email);
}

const confirm = (stack: Stack, email: string, code?: string) =>
  call(stack, 'POST /auth/reset/confirm', { body: { email, code, password: 'a new password' } });

describe.each(STACKS)('$name', ({ start }) => {
  test('ten wrong passwords shut one account to one address for a quarter of an hour', async () => {
    const stack = await forThisTest(start({ TRUST_PROXY: '127.0.0.1' }));
    const [{ credentials }, other] = [await signUp(stack), await signUp(stack)];
    const login = (body: object, headers = {}) =>
      call(stack, 'POST /auth/login', { body, headers });
    expect(await tally(times(15, () => login(credentials)))).toEqual({ 200: 15 });
    expect(await tally(times(15, () => login({ ...credentials, password: 'wrong' })))).toEqual({
      400: 10,
      429: 5,
    });
    const refused = await login(credentials);
    expect(refused.status).toBe(429);
    expect(Math.ceil(Number(refused.headers.get('Retry-After')) / 300)).toBe(3);
    expect(await tally([login(other.credentials), login(credentials, from('192.0.2.1'))])).toEqual({
      200: 2,
    });
    stack.passTime(15 * MINUTE);
    expect((await login(credentials)).status).toBe(200);
  });

  test('one address signs up 100 accounts an hour, whatever it claims to be', async () => {
    const stack = await forThisTest(start());
    const join = (n: number) =>
      call(stack, 'POST /auth/signup', { body: newCredentials(), headers: from(`192.0.2.${n}`) });
    expect(await tally(times(103, join))).toEqual({ 201: 100, 429: 3 });
    stack.passTime(HOUR);
    expect((await join(0)).status).toBe(201);
  });

  test('a reset code lasts five tries or thirty minutes', async () => {
    const stack = await forThisTest(start());
    const { email } = (await signUp(stack)).credentials;
    for (const [wrongTries, minutes, status] of [
      [5, 0, 400],
      [0, 30, 400],
      [4, 29, 204],
    ] as const) {
      const code = await askForCode(stack, email);
      await Promise.all(times(wrongTries, () => confirm(stack, email, 'WRONG')));
      stack.passTime(minutes * MINUTE);
      expect((await confirm(stack, email, code)).status).toBe(status);
    }
  });

  test('an account is sent five codes a day, and the last stays good', async () => {
    const stack = await forThisTest(start());
    const { email } = (await signUp(stack)).credentials;
    for (let count = 0; count < 7; count++) await askForCode(stack, email);
    expect(stack.log).toHaveLength(5);
    expect((await confirm(stack, email, stack.resetCodeOf(email))).status).toBe(204);
    stack.passTime(DAY);
    await askForCode(stack, email);
    expect(stack.log).toHaveLength(6);
  });
});

test('SIGNUP=closed refuses new accounts', async () => {
  const stack = await forThisTest(startEmbedded({ SIGNUP: 'closed' }));
  expect((await call(stack, 'POST /auth/signup', { body: newCredentials() })).status).toBe(403);
});

import { expect, onTestFinished, test, vi } from 'vitest';
import { Unreachable } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { resetPassword } from '@/services/api/reset-password';
import { tokenKeeper } from '../support/backends';
import { newCredentials } from '../support/rows';
import { startEmbedded } from '../support/stacks';

async function withForgottenPassword() {
  const stack = await startEmbedded();
  onTestFinished(() => stack.close());
  const api = createHttpApi(stack.url(), tokenKeeper());
  const { user } = await api.signUp(newCredentials());
  const { email } = user;
  await api.requestReset(email);
  return { api, user, email, code: stack.resetCodeOf(email)!, password: 'a brand new one' };
}

test('a reset signs in at once, after ten wrong passwords too', async () => {
  const { api, user, ...confirmation } = await withForgottenPassword();
  const guess = () => api.signIn({ email: user.email, password: 'not the one' });
  for (let tries = 0; tries < 10; tries++) await expect(guess()).rejects.toThrow('Wrong');
  await expect(guess()).rejects.toMatchObject({ status: 429 });
  expect(await resetPassword(api, confirmation)).toMatchObject({ user });
});

test('a reset whose answer was lost succeeds at the next try, and a wrong code never does', async () => {
  const { api, user, ...confirmation } = await withForgottenPassword();
  await expect(resetPassword(api, { ...confirmation, code: 'WRONG' })).rejects.toMatchObject({
    field: 'code',
  });
  const { confirmReset } = api;
  vi.spyOn(api, 'confirmReset').mockImplementationOnce(async (body) => {
    await confirmReset(body);
    throw new Unreachable();
  });
  await expect(resetPassword(api, confirmation)).rejects.toBeInstanceOf(Unreachable);
  expect(await resetPassword(api, confirmation)).toMatchObject({ user });
});

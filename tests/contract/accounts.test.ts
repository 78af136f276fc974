import { create, remove, update } from '@bonsai/domain';
import { expect, test } from 'vitest';
import { SessionExpired } from '../../apps/mobile/src/services/api/api';
import { tokenKeeper } from '../support/backends';
import { aRecord, batchOf, newCredentials } from '../support/rows';
import { HAS_SERVICES } from '../support/stacks';
import { onEveryBackend, refusal } from './keeper';

if (!HAS_SERVICES) {
  process.stderr.write(
    'The tests on PostgreSQL and S3 did not run. To run them: tests/support/with-services.sh npm test\n',
  );
}

onEveryBackend((newKeeper) => {
  test('a second device signs in, whatever the case of the e-mail, and finds the same trees', async () => {
    const { api, backend, credentials, signedIn, tree } = await newKeeper();
    expect(await api.isHealthy()).toBe(true);
    const second = await api.signIn({
      ...credentials,
      email: ` ${credentials.email.toUpperCase()} `,
    });
    expect(second.user).toEqual({ ...signedIn.user, email: credentials.email });
    expect((await backend.connect(tokenKeeper(second)).sync({})).bonsai).toEqual([tree]);
  });

  test('sign-up names the field that is wrong', async () => {
    const { api, credentials } = await newKeeper();
    await expect(
      api.signUp({ ...credentials, email: credentials.email.toUpperCase() }),
    ).rejects.toMatchObject(refusal(409, 'email'));
    await expect(api.signUp({ ...credentials, email: 'pine' })).rejects.toMatchObject(
      refusal(400, 'email'),
    );
    for (const password of ['1234567', 'x'.repeat(201)]) {
      await expect(api.signUp({ ...newCredentials(), password })).rejects.toMatchObject(
        refusal(400, 'password'),
      );
    }
    await api.signUp({ ...newCredentials(), password: '🌲'.repeat(200) });
  });

  test('a wrong password and an unknown e-mail get the same answer', async () => {
    const { api, credentials } = await newKeeper();
    const wrong = await api
      .signIn({ ...credentials, password: 'not the one' })
      .catch((error) => error);
    expect(wrong).toMatchObject(refusal(400, 'password'));
    await expect(api.signIn(newCredentials())).rejects.toEqual(wrong);
  });

  test('signing out ends this session and no other', async () => {
    const { api, backend, credentials, signedIn } = await newKeeper();
    const other = backend.connect(tokenKeeper(await api.signIn(credentials)));
    await api.signOut(signedIn.refreshToken);
    await api.signOut(signedIn.refreshToken);
    await expect(api.sync({})).rejects.toBeInstanceOf(SessionExpired);
    expect((await other.sync({})).bonsai).toHaveLength(1);
  });

  test('a reset code works once, and signs every device out', async () => {
    const { api, backend, credentials } = await newKeeper();
    const { email } = credentials;
    await api.requestReset(newCredentials().email);
    await api.requestReset(email);
    const reset = {
      email,
      code: backend.resetCodeOf(email)!.toLowerCase(),
      password: 'a new password',
    };
    await expect(api.confirmReset({ ...reset, code: 'WRONG' })).rejects.toMatchObject(
      refusal(400, 'code'),
    );
    await api.confirmReset(reset);
    await expect(api.confirmReset(reset)).rejects.toMatchObject(refusal(400, 'code'));
    await expect(api.sync({})).rejects.toBeInstanceOf(SessionExpired);
    await expect(api.signIn(credentials)).rejects.toMatchObject(refusal(400, 'password'));
    expect((await api.signIn(reset)).user.email).toBe(email);
  });

  test('a deleted account is shut at once, and its e-mail starts afresh', async () => {
    const { api, backend, credentials } = await newKeeper();
    await api.deleteAccount();
    await expect(api.sync({})).rejects.toBeInstanceOf(SessionExpired);
    const again = backend.connect(tokenKeeper(await api.signUp(credentials)));
    expect((await again.sync({})).bonsai).toEqual([]);
  });

  test("another account's ids are unknown, and can be used without meeting", async () => {
    const [mine, theirs] = [await newKeeper(), await newKeeper()];
    const record = aRecord({ bonsaiId: mine.bonsaiId });
    await expect(
      theirs.send(update('bonsai', mine.tree, { name: 'Theirs' })),
    ).rejects.toMatchObject(refusal(400, 'writes.0.id'));
    await expect(theirs.send(create('records', record))).rejects.toMatchObject(
      refusal(400, 'writes.0.row.bonsaiId'),
    );
    const batch = batchOf(
      create('bonsai', { ...mine.tree, name: 'Theirs' }),
      create('records', record),
    );
    await mine.api.sendBatch(batch);
    await theirs.api.sendBatch(batch);
    expect((await theirs.all()).records).toEqual([record]);
    await theirs.send(remove('bonsai', mine.tree));
    await theirs.api.deleteAccount();
    expect(await mine.all()).toMatchObject({ bonsai: [mine.tree], records: [record] });
  });
});

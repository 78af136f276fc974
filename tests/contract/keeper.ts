import { create, type Write } from '@bonsai/domain';
import { afterAll, beforeAll, describe, expect } from 'vitest';
import { BACKENDS, tokenKeeper, type Backend } from '../support/backends';
import { aTree, batchOf, newCredentials } from '../support/rows';

async function signUp(backend: Backend) {
  const tokens = tokenKeeper();
  const api = backend.connect(tokens);
  const credentials = newCredentials();
  const signedIn = await api.signUp(credentials);
  await tokens.write(signedIn);
  const send = (...writes: Write[]) => api.sendBatch(batchOf(...writes));
  const tree = aTree();
  await send(create('bonsai', tree));
  return {
    api,
    backend,
    credentials,
    signedIn,
    send,
    tree,
    bonsaiId: tree.id,
    all: () => api.sync({}),
    /** What a device that was up to date learns of these writes. */
    async changesOf(...writes: Write[]) {
      const { cursor } = await api.sync({});
      await send(...writes);
      return api.sync({ since: cursor });
    },
  };
}

/** Declares tests once for each backend. `newKeeper` gives a signed-in account with one tree. */
export function onEveryBackend(tests: (newKeeper: () => ReturnType<typeof signUp>) => void) {
  describe.each(BACKENDS)('$name', ({ start }) => {
    let backend: Backend;
    beforeAll(async () => void (backend = await start()));
    afterAll(() => backend.close());
    tests(() => signUp(backend));
  });
}

export const refusal = (status: number, field: string | null) => ({
  status,
  field,
  message: expect.stringMatching(/\w/),
});

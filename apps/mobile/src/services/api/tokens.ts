import type { Tokens } from '@bonsai/domain';
import { deleteSecret, readSecret, writeSecret } from '../device/secrets';
import type { TokenKeeper } from './api';

export const NO_TOKENS: TokenKeeper = {
  read: () => Promise.resolve(null),
  write: () => Promise.resolve(),
};

/** Read at each call, since another browser tab may have renewed them. */
export function storedTokens(scope: string): TokenKeeper & { erase(): Promise<void> } {
  const key = `tokens.${scope}`;
  return {
    read: async () => JSON.parse((await readSecret(key)) ?? 'null') as Tokens | null,
    write: ({ accessToken, refreshToken }) =>
      writeSecret(key, JSON.stringify({ accessToken, refreshToken })),
    erase: () => deleteSecret(key),
  };
}

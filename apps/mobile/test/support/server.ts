import { randomUUID } from 'node:crypto';
import { addTree, type PropertyValues, type Tokens, type Write } from '@bonsai/domain';
import type { Api, TokenKeeper } from '@/services/api/api';
import { MemoryServer } from '@/services/api/memory-api';
import { moment } from '@/services/device/moment';

export const ADDRESS = '192.168.1.20:8080';
export const PASSWORD = 'moss and stone';

export const server = new MemoryServer(randomUUID);
const nobody = Object.assign(new MemoryServer(randomUUID), { offline: true });

/** Who answers where. A test that moves the server puts it back. */
export const network = new Map([[ADDRESS, server]]);

export function connect(address: string, tokens: TokenKeeper): Api {
  return (network.get(address.replace('http://', '')) ?? nobody).connect(tokens);
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** Another device of the account, which fills it beforehand and tells what reached the server. */
export async function anAccount(...trees: Partial<PropertyValues>[]) {
  const credentials = { email: newEmail(), password: PASSWORD };
  let tokens: Tokens | null = null;
  const api = server.connect({ read: async () => tokens, write: async () => {} });
  tokens = await api.signUp(credentials);
  const send = (writes: Write[]) => api.sendBatch({ id: randomUUID(), writes });
  const plant = (tree: Partial<PropertyValues>) => send(addTree(tree, moment()));
  for (const tree of trees) await plant(tree);
  return {
    email: credentials.email,
    plant,
    send,
    async onServer() {
      tokens = await api.signIn(credentials);
      return api.sync({});
    },
  };
}

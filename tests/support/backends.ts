import type { Tokens } from '@bonsai/domain';
import type { Api, TokenKeeper } from '../../apps/mobile/src/services/api/api';
import { createHttpApi } from '../../apps/mobile/src/services/api/http-api';
import { MemoryServer } from '../../apps/mobile/src/services/api/memory-api';
import { newId } from './rows';
import { STACKS, type Stack } from './stacks';

/** Something that the app's `Api` can be connected to. */
export interface Backend {
  connect(tokens: TokenKeeper): Api;
  resetCodeOf(email: string): string | undefined;
  close(): Promise<void>;
}

export function tokenKeeper(tokens: Tokens | null = null): TokenKeeper {
  return {
    read: async () => tokens,
    write: async (next) => void (tokens = next),
  };
}

/** Each call goes to the stack's next server, as behind a load balancer. */
export function connectTo(stack: Stack, tokens: TokenKeeper): Api {
  const apis = new Map(stack.urls.map((url) => [url, createHttpApi(url, tokens)]));
  return new Proxy(createHttpApi(stack.url(), tokens), {
    get: (_, name: keyof Api) => apis.get(stack.url())?.[name],
  });
}

async function startInMemory(): Promise<Backend> {
  const server = new MemoryServer(newId);
  return {
    connect: (tokens) => server.connect(tokens),
    resetCodeOf: (email) => server.resetCodeOf(email),
    close: async () => undefined,
  };
}

export const BACKENDS = [
  { name: 'the in-memory stand-in', start: startInMemory },
  ...STACKS.map(({ name, start }) => ({
    name,
    async start(): Promise<Backend> {
      const stack = await start();
      return { ...stack, connect: (tokens) => connectTo(stack, tokens) };
    },
  })),
];

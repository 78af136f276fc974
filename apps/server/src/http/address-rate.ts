import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { TooManyRequests } from '../accounts/quotas';
import { MINUTE } from '../time';
import { turnsByKey, waitForTurn } from './turns';

const MAX_A_MINUTE = 300;

/** These hash no password, and every device of a club calls them. */
const CHEAP_ROUTES = ['/auth/refresh', '/auth/logout'];
const isCheap = ({ routeOptions }: FastifyRequest): boolean =>
  CHEAP_ROUTES.includes(routeOptions.url ?? '');

/** Keeps one address from taking the processor with slow hashes. Each server counts for itself. */
export async function limitEachAddress(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    max: MAX_A_MINUTE,
    timeWindow: MINUTE,
    allowList: isCheap,
    errorResponseBuilder: (_request, { ttl }) =>
      new TooManyRequests(
        Math.max(1, Math.ceil(ttl / 1000)),
        `One address can sign up, sign in or reset a password ${MAX_A_MINUTE} times a minute`,
      ),
  });
  const turns = turnsByKey(1);
  app.addHook('preHandler', async (request, reply) => {
    if (!isCheap(request)) await waitForTurn(turns, normalizeIP(request.ip), reply);
  });
}

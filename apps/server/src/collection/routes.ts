import { parseOrRefuse } from '@bonsai/domain';
import type { FastifyInstance } from 'fastify';
import { compressReplies } from '../http/compression';
import { turnsByKey, waitForTurn } from '../http/turns';
import type { Services } from '../services';
import { withBatch } from './batch-body';
import { commitBatch } from './commit-batch';
import { syncPage } from './sync-page';
import { syncQuery } from './sync-query';

const PAGES_AT_ONCE = 4;

export function batchRoute(app: FastifyInstance, services: Services): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', (_request, _body, done) => done(null));
  app.post('/batch', async (request) => {
    await withBatch(request, (batch) => commitBatch(services, request.uid, batch));
    return {};
  });
}

export async function syncRoute(app: FastifyInstance, { database }: Services): Promise<void> {
  await compressReplies(app);
  // A page stays in memory until its client has read it, however slowly.
  const turns = turnsByKey(PAGES_AT_ONCE);
  app.addHook('preHandler', ({ uid }, reply) => waitForTurn(turns, uid, reply));
  app.get('/sync', async ({ uid, query }, reply) => {
    const page = await syncPage(database, uid, parseOrRefuse(syncQuery, query));
    return reply.type('application/json; charset=utf-8').send(page);
  });
}

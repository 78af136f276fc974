import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { accountRoute, authRoutes } from '../accounts/routes';
import { uidOfToken } from '../accounts/tokens';
import { batchRoute, syncRoute } from '../collection/routes';
import { exportRoute } from '../export/routes';
import { photoRoutes } from '../photos/routes';
import type { Services } from '../services';
import { hasRoomFor, giveUpSpareRoomIfFull } from '../storage/disk-reserve';
import { MINUTE } from '../time';
import { limitEachAddress } from './address-rate';
import { answerErrors, BODY_BYTES } from './errors';
import { limitOrigins } from './origins';
import { webBuild } from './web-build';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in account. */
    uid: string;
  }
}

type Routes = (app: FastifyInstance, services: Services) => void | Promise<void>;

/** Each group gets its own scope, so that its parsers and hooks stay with it. */
function mount(app: FastifyInstance, services: Services, groups: Routes[]): void {
  for (const routes of groups) app.register(async (scope) => routes(scope, services));
}

async function signedOut(app: FastifyInstance, services: Services): Promise<void> {
  await limitEachAddress(app);
  mount(app, services, [authRoutes]);
}

function signedIn(app: FastifyInstance, services: Services): void {
  app.decorateRequest('uid', '');
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.uid = await uidOfToken(services, token ?? '');
  });
  mount(app, services, [accountRoute, batchRoute, syncRoute, photoRoutes, exportRoute]);
}

function healthRoute(app: FastifyInstance, services: Services): void {
  app.get('/health', async () => {
    await services.database.queries.selectFrom('server').select('format').execute();
    // A full server still serves, so a load balancer must not drop it.
    const hasRoom = (await hasRoomFor(services, 'rows')) && (await hasRoomFor(services, 'photos'));
    return { status: hasRoom ? 'ok' : 'full' };
  });
}

export function buildApp(services: Services): FastifyInstance {
  const app = Fastify({
    trustProxy: services.config.trustedProxies.length > 0 && services.config.trustedProxies,
    bodyLimit: BODY_BYTES,
    connectionTimeout: 2 * MINUTE,
    requestTimeout: 30 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: (_error, _request, reply: FastifyReply) =>
      void reply.status(400).send({ field: null, message: 'The address is malformed' }),
  });
  answerErrors(app, services.log);
  app.addHook('onRequest', ({ method }, reply, done) => {
    if (method !== 'GET') giveUpSpareRoomIfFull(services);
    reply.header('Cache-Control', 'no-store').header('X-Content-Type-Options', 'nosniff');
    done();
  });
  limitOrigins(app, services.config);
  mount(app, services, [healthRoute, signedOut, signedIn, webBuild]);
  return app;
}

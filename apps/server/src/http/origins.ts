import { Refusal } from '@bonsai/domain';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

const THIS_MACHINE = /^(localhost|.+\.localhost|127(\.\d+){3}|\[?::1\]?)$/;

const isOnThisMachine = (origin: string): boolean =>
  URL.canParse(origin) && THIS_MACHINE.test(new URL(origin).hostname);

/** A browser may call from the server's own pages, and from the origins that the operator names. */
export function limitOrigins(app: FastifyInstance, config: Config): void {
  const { allowedOrigins, host, trustedProxies } = config;
  app.register(cors, {
    origin: allowedOrigins,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: 7200,
  });
  if (!THIS_MACHINE.test(host) || trustedProxies.length > 0) return;
  // A page whose owner points its name at 127.0.0.1 is, to the browser, this server's own.
  app.addHook('onRequest', ({ headers: { origin } }, _reply, done) => {
    if (!origin || isOnThisMachine(origin) || allowedOrigins.includes(origin)) return done();
    const message =
      'This server takes no calls from this page. Set TRUST_PROXY or ALLOWED_ORIGINS.';
    done(new Refusal(403, null, message));
  });
}

import {
  parseOrRefuse,
  refreshSchema,
  resetConfirmSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@bonsai/domain';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { deleteAccount } from './delete-account';
import { confirmReset, requestReset } from './reset';
import { signIn, signUp } from './sign-in';
import { endSession, refresh } from './tokens';

export function authRoutes(app: FastifyInstance, services: Services): void {
  app.get('/auth/server', () =>
    services.database.queries.selectFrom('server').select('id').executeTakeFirstOrThrow(),
  );
  app.post('/auth/signup', async ({ body, ip }, reply) =>
    reply.status(201).send(await signUp(services, parseOrRefuse(signUpSchema, body), ip)),
  );
  app.post('/auth/login', ({ body, ip }) =>
    signIn(services, parseOrRefuse(signInSchema, body), ip),
  );
  app.post('/auth/refresh', ({ body }) =>
    refresh(services, parseOrRefuse(refreshSchema, body).refreshToken),
  );
  app.post('/auth/logout', async ({ body }, reply) => {
    await endSession(services, parseOrRefuse(refreshSchema, body).refreshToken);
    return reply.status(204).send();
  });
  app.post('/auth/reset', async ({ body }, reply) => {
    await requestReset(services, parseOrRefuse(resetRequestSchema, body).email);
    return reply.status(204).send();
  });
  app.post('/auth/reset/confirm', async ({ body }, reply) => {
    await confirmReset(services, parseOrRefuse(resetConfirmSchema, body));
    return reply.status(204).send();
  });
}

export function accountRoute(app: FastifyInstance, services: Services): void {
  // Some clients name a content type on every call, with or without a body.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  app.delete('/account', async ({ uid }, reply) => {
    await deleteAccount(services, uid);
    return reply.status(204).send();
  });
}

import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { compressReplies } from './compression';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'"],
  manifestSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Serves the app's single-page export. Any address that a browser opens gets its one page. */
export async function webBuild(app: FastifyInstance, { config }: Services): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    // These need TLS, which a server on a home network does not have.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await compressReplies(app);
  app.addHook('onSend', (request, reply, payload, done) => {
    const isPage = String(reply.getHeader('Content-Type')).startsWith('text/html');
    if (reply.statusCode < 400 && !isPage && HASHED_NAME.test(request.url)) {
      reply.header('Cache-Control', 'public, max-age=31536000, immutable');
    }
    done(null, payload);
  });
  // Expo files the assets of packages under folders such as `.pnpm`.
  await app.register(fastifyStatic, {
    root: config.webDir,
    dotfiles: 'allow',
    cacheControl: false,
  });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (wantsPage && existsSync(join(config.webDir, 'index.html')))
      return reply.sendFile('index.html');
    return reply.status(404).send({ field: null, message: 'There is nothing at this address' });
  });
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface ProxyRules {
  /** Answers 413 with a page of its own above this. */
  maxBytes?: number;
  /** Holds a request back before it goes on, as a slow link does with what the system has buffered. */
  delay?: (bytes: number) => Promise<unknown>;
  /** Holds the answer back. */
  delayAnswer?: (bytes: number) => Promise<unknown>;
}

/** A reverse proxy on loopback, for the length of a test. Its rules can be changed meanwhile. */
export async function startProxy(target: string, rules: ProxyRules) {
  const batchSizes: number[] = [];
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    if (request.url === '/batch') batchSizes.push(body.length);
    if (body.length > (rules.maxBytes ?? Infinity)) {
      return response.writeHead(413).end('<h1>413 Request Entity Too Large</h1>');
    }
    await rules.delay?.(body.length);
    if (request.socket.destroyed) return;
    const { authorization = '', 'content-type': type = '' } = request.headers;
    const reply = await fetch(target + request.url, {
      method: request.method!,
      headers: { authorization, 'content-type': type },
      ...(body.length > 0 && { body }),
    });
    const answer = Buffer.from(await reply.arrayBuffer());
    await rules.delayAnswer?.(body.length);
    response.writeHead(reply.status, { 'content-type': 'application/json' }).end(answer);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, batchSizes };
}

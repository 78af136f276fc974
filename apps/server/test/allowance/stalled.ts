import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import type { Target } from '../client';

/** Sends the head of a request and these bytes of its body, then neither sends nor reads more. */
export async function stalledRequest(
  target: Target,
  route: string,
  headers: Record<string, string | number>,
  bytes = Buffer.alloc(0),
): Promise<Socket> {
  const { hostname, port, host } = new URL(target.url());
  const socket = connect(Number(port), hostname).on('error', () => undefined);
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  const lines = Object.entries({ Host: host, ...headers }).map((pair) => pair.join(': '));
  socket.write([`${route} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
  await new Promise((resolve) => socket.write(bytes, resolve));
  return socket;
}

export const batchHeaders = (token: string, length: number) => ({
  Authorization: `Bearer ${token}`,
  'Content-Type': 'application/json',
  'Content-Length': length,
});

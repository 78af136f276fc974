import { isIPv6, type AddressInfo } from 'node:net';
import { cleanUp } from './clean-up';
import { usingSetting, type Config } from './config';
import { buildApp } from './http/app';
import { withoutMessage } from './log';
import { closeServices, openServices, type Surroundings } from './services';
import { HOUR } from './time';

const FINISH_WITHIN_MS = 8000;

export interface RunningServer {
  url: string;
  /** Gives the requests in hand a while to finish, then lets go of the port and the database. */
  close(): Promise<void>;
}

export async function startServer(
  config: Config,
  { now = Date.now, log = console.log }: Partial<Surroundings> = {},
): Promise<RunningServer> {
  const services = await openServices(config, { now, log });
  // A server that was killed may have left a deleted account in the journal.
  await services.database.scrub?.();
  const app = buildApp(services);

  const tidy = (): Promise<void> =>
    cleanUp(services).catch((error) => log(`The clean-up failed: ${withoutMessage(error)}`));
  let tidying = tidy();
  const hourly = setInterval(() => void (tidying = tidying.then(tidy)), HOUR);

  async function close(): Promise<void> {
    clearInterval(hourly);
    // A connection that is busy now would otherwise be kept alive after its answer.
    const hangUp = setInterval(() => app.server.closeIdleConnections(), 50);
    const cutOff = setTimeout(() => app.server.closeAllConnections(), FINISH_WITHIN_MS);
    await app.close().finally(() => {
      clearInterval(hangUp);
      clearTimeout(cutOff);
    });
    await tidying;
    await closeServices(services);
  }

  try {
    await usingSetting('HOST or PORT', () => app.listen({ host: config.host, port: config.port }));
  } catch (error) {
    await close();
    throw error;
  }
  const { port } = app.server.address() as AddressInfo;
  return { url: `http://${isIPv6(config.host) ? `[${config.host}]` : config.host}:${port}`, close };
}

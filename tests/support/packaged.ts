import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from '../../scripts/run';
import { bundleServer } from '../../scripts/server-bundle';
import { startProcess, type ServerProcess } from './command';

/** Starts the server as the package holds it, without the time and memory of a TypeScript loader. */
export async function startPackaged(
  env: Record<string, string>,
  node = [process.execPath],
): Promise<ServerProcess> {
  // Here it finds the native modules.
  const program = join(ROOT, 'apps/server/node_modules/.cache', `${randomUUID()}.mjs`);
  await bundleServer(program);
  return startProcess(env, [...node, program]).finally(() => rm(program));
}

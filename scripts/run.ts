import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

interface Options {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs a command with its output on show, and ends this process if it fails. */
export function run(command: string, { cwd = ROOT, env }: Options = {}): void {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    cwd,
    env: { ...process.env, ...env },
  });
  if (status === 0) return;
  console.error(`\nFailed: ${command}`);
  process.exit(status ?? 1);
}

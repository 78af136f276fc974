import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../apps/server/src/cli.ts', import.meta.url));
const ROOT = fileURLToPath(new URL('../..', import.meta.url));

interface Command {
  child: ChildProcess;
  /** All that it has printed so far. */
  output(): string;
  /** The exit code, or null after a signal. */
  exited: Promise<number | null>;
}

const FROM_SOURCE = [process.execPath, '--import', 'tsx', CLI];

/** Runs `bonsai-records` with no settings but these. */
function launch([program = '', ...args]: string[], env: Record<string, string>): Command {
  const child = spawn(program, args, {
    cwd: ROOT,
    env: { PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return { child, output: () => output, exited: once(child, 'close').then(([code]) => code) };
}

export async function runCommand(
  args: string[],
  env: Record<string, string> = {},
): Promise<{ code: number | null; output: string }> {
  const command = launch([...FROM_SOURCE, ...args], env);
  return { code: await command.exited, output: command.output() };
}

export interface ServerProcess extends Command {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function startProcess(
  env: Record<string, string>,
  commandLine = FROM_SOURCE,
): Promise<ServerProcess> {
  const command = launch(commandLine, env);
  const stop = (signal?: NodeJS.Signals) => (command.child.kill(signal), command.exited);
  return new Promise((resolve, reject) => {
    command.child.stdout?.on('data', () => {
      const url = /http:\/\/\S+/.exec(command.output())?.[0];
      if (url) resolve({ ...command, url, stop });
    });
    void command.exited.then(() => reject(new Error(command.output())));
  });
}

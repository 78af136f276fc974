import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import sqlite from 'better-sqlite3/package.json' with { type: 'json' };

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

// A user's shell has nothing of the checkout on its path, and no npm script around it.
const SHELL = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(NODE_(ENV|PATH)|npm_(config_local_prefix|package_.*|lifecycle_.*))$/.test(name),
    ),
  ),
  PATH: process.env.PATH?.split(':')
    .filter((folder) => !folder.startsWith(ROOT))
    .join(':'),
};

export async function run(cwd: string, [file, ...args]: [string, ...string[]], env = {}) {
  const options = { cwd, env: { ...SHELL, ...env }, maxBuffer: 1e8 };
  return (await promisify(execFile)(file, args, options)).stdout.trim();
}

/** A repository of the working tree's files, so that what is not yet committed is tested too. */
export async function makeRepository(scratch: string): Promise<void> {
  const repository = join(scratch, 'repository');
  const listed = await run(ROOT, ['git', 'ls-files', '-z', '-co', '--exclude-standard']);
  for (const file of listed.split('\0')) {
    if (file && existsSync(join(ROOT, file))) await cp(join(ROOT, file), join(repository, file));
  }
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  await run(repository, ['git', 'init']);
  await run(repository, ['git', 'add', '--all']);
  await run(repository, ['git', ...author, 'commit', '--no-gpg-sign', '--no-verify', '-m', 'All']);
}

/**
 * better-sqlite3 downloads its binary, or spends a minute compiling it. Its installer also takes one
 * from a folder, so each install here is offered the workspace's.
 */
export async function offerSqliteBinary(scratch: string): Promise<void> {
  const { versions, platform, arch } = process;
  const name = `better-sqlite3-v${sqlite.version}-node-v${versions.modules}-${platform}-${arch}`;
  const binary = 'build/Release/better_sqlite3.node';
  const from = join(ROOT, 'node_modules/better-sqlite3');
  await run(from, ['tar', '-czf', join(scratch, `${name}.tar.gz`), binary]);
}

const npm = (scratch: string, cwd: string, ...args: string[]) =>
  run(cwd, ['npm', ...args], { npm_config_better_sqlite3_local_prebuilds: scratch });

export interface Install {
  command: string;
  /** The installed package. */
  folder: string;
}

export async function installFromPack(scratch: string): Promise<Install> {
  await run(scratch, ['git', 'clone', 'repository', 'clone']);
  const tarball = await npm(scratch, join(scratch, 'clone'), 'pack', '--silent');
  const prefix = join(scratch, 'global');
  await npm(scratch, scratch, 'install', '--global', '--prefix', prefix, `./clone/${tarball}`);
  return {
    command: join(prefix, 'bin/bonsai-records'),
    folder: join(prefix, 'lib/node_modules/bonsai-records'),
  };
}

export async function installFromGit(scratch: string): Promise<Install> {
  const project = join(scratch, 'project');
  await mkdir(project);
  await npm(scratch, project, 'init', '--yes');
  await npm(scratch, project, 'install', `git+${pathToFileURL(join(scratch, 'repository'))}`);
  return {
    command: join(project, 'node_modules/.bin/bonsai-records'),
    folder: join(project, 'node_modules/bonsai-records'),
  };
}

import { cp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { changeTrees, writeStory, type PropertyValues } from '@bonsai/domain';
import { onTestFinished } from 'vitest';
import { backup } from '../../apps/server/src/backup/backup';
import { restore } from '../../apps/server/src/backup/restore';
import { readConfig } from '../../apps/server/src/config';
import { photosIn } from '../../apps/server/src/services';
import { tempFolder, type Stack } from '../support/stacks';
import type { App } from './app';

/** Gives the function that loses all that is newer, photo files included. */
export async function backUp({ env }: Stack) {
  const folder = await tempFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  await backup(readConfig(env), folder);
  return async () => {
    const photos = photosIn(env.DATA_DIR);
    for (const name of await readdir(photos)) await rm(join(photos, name), { recursive: true });
    await restore(readConfig(env), folder);
  };
}

/** Copies the data folder. Gives the function that puts it back, which the server is not told of. */
export async function takeSnapshot(stack: Stack) {
  const folder = await tempFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  await stack.restart(() => cp(stack.env.DATA_DIR, folder, { recursive: true }));
  return () =>
    stack.restart(async () => {
      await rm(stack.env.DATA_DIR, { recursive: true });
      await cp(folder, stack.env.DATA_DIR, { recursive: true });
    });
}

export const edit = (app: App, treeId: string, values: Partial<PropertyValues>) =>
  app.save((view, moment) => changeTrees([{ treeId, values }], view, moment));

export const write = (app: App, treeId: string, words: string) =>
  app.save(({ trees }, moment) => {
    const tree = trees.get(treeId)!;
    return writeStory(tree, tree.story + words, tree.story, moment);
  });

import { randomBytes } from 'node:crypto';
import { fileIdOf, storagePathOf } from '@bonsai/domain';

/**
 * A key names its owner and path, so that a restore can tell whose a file is. Its random part keeps
 * two uploads of one path, or an upload and an erasure, from meeting.
 */
export function newKey(uid: string, storagePath: string, format: string): string {
  return `${uid}_${fileIdOf(storagePath)}_${randomBytes(6).toString('hex')}.${format}`;
}

/** Gives nothing for a thumbnail, or a file that is not ours. */
export function readKey(key: string): { uid: string; storagePath: string } | undefined {
  const [, uid, fileId] = /^([\da-f-]{36})_([\da-f-]{36})_\w+\.\w+$/i.exec(key) ?? [];
  return uid && fileId ? { uid, storagePath: storagePathOf(fileId) } : undefined;
}

export const thumbKey = (key: string): string => `${key}.thumb.jpeg`;

export const mediaTypeOf = (key: string): string => `image/${key.split('.').pop()}`;

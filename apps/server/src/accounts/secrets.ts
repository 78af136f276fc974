import { hash as quickHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** For secrets that are too long to guess, and for keys that should not be readable. */
export const digest = (text: string): string => quickHash('sha256', text, 'base64url');

/** For secrets that a person types. The library's default is argon2id, with 19 MiB and two passes. */
export const slowHash = (secret: string): Promise<string> => hash(secret);

/** Takes as long without a hash as with one, so that the time does not tell which it was. */
export async function matches(secret: string, stored: string | undefined): Promise<boolean> {
  if (stored) return verify(stored, secret);
  await slowHash(secret);
  return false;
}

import {
  Refusal,
  type Credentials,
  type ResetConfirmation,
  type SignedIn,
  type SyncPage,
  type SyncQuery,
  type Tokens,
  type WriteBatch,
} from '@bonsai/domain';
import { wordsForStatus } from './refusal-words';

/** An error that came without the server's own words, from something in front of it. */
export class ProxyRefusal extends Refusal {
  constructor(status: number) {
    super(status, null, wordsForStatus(status));
  }
}

export type RefusalBody = { field?: string | null; message?: string } | null;

export function refusalOf(status: number, body: RefusalBody): Refusal {
  // Only the server's own refusals have a `field`. A proxy's message is seldom meant for a keeper.
  if (body?.field === undefined || !body.message) return new ProxyRefusal(status);
  return new Refusal(status, body.field, body.message);
}

/** No answer came. The server may still have done what was asked. */
export class Unreachable extends Error {
  constructor() {
    super('The server cannot be reached. Check the connection and try again.');
  }
}

export class DownloadCutOff extends Error {
  constructor() {
    super('The download was cut off. Check the connection and the free space here, and try again.');
  }
}

export class SessionExpired extends Error {
  constructor() {
    super('Your sign-in has expired. Sign in again.');
  }
}

export interface TokenKeeper {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
}

/** A photo as `FormData` takes it. React Native streams the second shape from disk. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export type PhotoSize = 'thumb' | 'full';

/** Fetches a file that is too large for memory. It rejects as the calls of `Api` do. */
type Download<Result> = (url: string, headers: Record<string, string>) => Promise<Result>;

/** Every call rejects with a `Refusal`, `Unreachable` or `SessionExpired`. */
export interface Api {
  isHealthy(): Promise<boolean>;
  /** The same at whatever address the server is reached. */
  serverId(): Promise<string>;
  signUp(credentials: Credentials): Promise<SignedIn>;
  signIn(credentials: Credentials): Promise<SignedIn>;
  signOut(refreshToken: string): Promise<void>;
  requestReset(email: string): Promise<void>;
  confirmReset(confirmation: ResetConfirmation): Promise<void>;
  deleteAccount(): Promise<void>;
  sendBatch(batch: WriteBatch): Promise<void>;
  sync(query: SyncQuery): Promise<SyncPage>;
  uploadPhoto(photoId: string, file: UploadPart): Promise<void>;
  fetchPhoto(storagePath: string, size: PhotoSize): Promise<Uint8Array>;
  /** Runs `download` again if the token had to be renewed. */
  fetchExport<Result>(download: Download<Result>): Promise<Result>;
}

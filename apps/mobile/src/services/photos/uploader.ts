import { fileIdOf, groupBy, Refusal, type Photo } from '@bonsai/domain';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api/api';
import type { Replica } from '../sync/replica';

const FAILURES = 'failed-uploads';

/** Why each refused file was refused, by storage path. */
export type UploadFailures = Readonly<Record<string, string>>;

/**
 * Sends the files that the server awaits and this device holds. The cache's pending Photo rows are
 * the queue, so it outlives a restart, and no other write waits for it.
 */
export class Uploader {
  readonly failures = createStore<UploadFailures>(() => ({}));
  private readonly sent = new WeakSet<Photo>();
  /** How often each file was tried, so that one which never gets through goes last. */
  private readonly tries = new Map<string, number>();
  private busy = false;

  constructor(
    private readonly replica: Replica,
    private readonly api: Api,
    private readonly onUploaded: () => void,
  ) {}

  async open(): Promise<void> {
    const [stored] = await this.replica.store.get([FAILURES]);
    if (stored && typeof stored === 'object')
      this.failures.setState(stored as UploadFailures, true);
  }

  /** How many files exist on this device alone. */
  async countWaiting(): Promise<number> {
    const held = await this.heldHere(this.replica.pendingPhotos());
    return new Set(held.map((photo) => photo.storagePath)).size;
  }

  /** Rejects when the server cannot be reached. The files then stay pending. */
  async uploadAll(): Promise<void> {
    if (this.busy) return;
    this.busy = true;
    try {
      const tried = new Set<string>();
      for (let next; (next = await this.nextAwaited(tried));) {
        tried.add(next[0]);
        this.tries.set(next[0], this.triesOf(next[0]) + 1);
        await this.upload(...next);
      }
    } finally {
      this.busy = false;
    }
  }

  forgetFailure(storagePath: string): Promise<void> {
    const { [storagePath]: _, ...others } = this.failures.getState();
    return this.keepFailures(others);
  }

  private async nextAwaited(tried: Set<string>): Promise<[string, Photo[]] | undefined> {
    const pending = [...this.replica.cache.current.rows.of('photos').values()];
    const held = await this.heldHere(pending);
    const failures = this.failures.getState();
    return [...groupBy(held, (photo) => photo.storagePath)]
      .filter(([path, [photo]]) => !tried.has(path) && !(path in failures) && !this.sent.has(photo))
      .sort(([a], [b]) => this.triesOf(a) - this.triesOf(b))[0];
  }

  /** Other pending photos wait for the device that took them. */
  private async heldHere(photos: Photo[]): Promise<Photo[]> {
    const names = new Set(photos.length > 0 ? await this.replica.device.files.names() : []);
    return names.size > 0 ? photos.filter((photo) => names.has(fileIdOf(photo.storagePath))) : [];
  }

  private triesOf(storagePath: string): number {
    return this.tries.get(storagePath) ?? 0;
  }

  private async upload(storagePath: string, photos: Photo[]): Promise<void> {
    const file = await this.replica.device.files.uploadPart(fileIdOf(storagePath));
    const [photo] = photos;
    if (!file || !photo) return;
    try {
      await this.api.uploadPhoto(photo.id, file);
      this.sent.add(photo);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // That row was just deleted. The next sync tells whether another still needs the file.
      if (error.status === 404) return;
      return this.keepFailures({ ...this.failures.getState(), [storagePath]: error.message });
    }
    this.onUploaded();
  }

  private async keepFailures(failures: UploadFailures): Promise<void> {
    this.failures.setState(failures, true);
    await this.replica.store.set([[FAILURES, failures]]);
  }
}

import { fileIdOf, groupBy, instantOf, Refusal, type Photo } from '@bonsai/domain';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api/api';
import { isPassing } from '../api/passing';
import type { Replica } from '../sync/replica';

const FAILURES = 'failed-uploads';
const FINAL_FAILURES = 'refused-uploads';

const FIRST_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 15 * 60_000;

/** Why each file's last upload failed, by storage path. */
export type UploadFailures = Readonly<Record<string, string>>;

const pathOf = (photo: Photo): string => photo.storagePath;

interface Tries {
  count: number;
  /** When the server last turned it away for the moment. */
  putOffAt?: number;
}

/**
 * Sends the files that the server awaits and this device holds. The cache's pending Photo rows are
 * the queue, so it outlives a restart, and no other write waits for it.
 */
export class Uploader {
  readonly failures = createStore<UploadFailures>(() => ({}));
  /** The files that sending again would not help. Only these wait for the keeper's Retry. */
  private final = new Set<string>();
  private readonly sent = new WeakSet<Photo>();
  private readonly elsewhere = new WeakSet<Photo>();
  private readonly tries = new Map<string, Tries>();
  private busy = false;

  constructor(
    private readonly replica: Replica,
    private readonly api: Api,
    private readonly onUploaded: () => void,
  ) {}

  async open(): Promise<void> {
    const [failures, final] = await this.replica.store.get([FAILURES, FINAL_FAILURES]);
    if (failures && typeof failures === 'object')
      this.failures.setState(failures as UploadFailures, true);
    if (Array.isArray(final)) this.final = new Set(final as string[]);
  }

  /** One photo for each file that exists on this device alone. Others wait for their own device. */
  waitingPhotos(): Promise<Photo[]> {
    return this.heldHere(this.replica.pendingPhotos());
  }

  /** Rejects when the server cannot be reached. The files then stay pending. */
  async uploadAll(): Promise<void> {
    if (this.busy) return;
    this.busy = true;
    try {
      const tried = new Set<string>();
      for (let due; (due = await this.duePhotos(tried)).length > 0;) {
        for (const photo of due) {
          tried.add(photo.storagePath);
          if (!(await this.upload(photo))) return;
        }
      }
    } finally {
      this.busy = false;
    }
  }

  /** Makes these files due at the next sync, whatever stopped them. */
  forgetFailure(...storagePaths: string[]): Promise<void> {
    for (const path of storagePaths) {
      this.final.delete(path);
      this.tries.delete(path);
    }
    const kept = Object.entries(this.failures.getState()).filter(
      ([path]) => !storagePaths.includes(path),
    );
    return this.keepFailures(Object.fromEntries(kept));
  }

  /** A file is kept before its row is saved, so one that is missing need not be looked for again. */
  private async heldHere(photos: Iterable<Photo>): Promise<Photo[]> {
    const asked = [...photos].filter((photo) => !this.elsewhere.has(photo));
    if (asked.length === 0) return [];
    const fileOf = (photo: Photo): string => fileIdOf(photo.storagePath);
    const held = await this.replica.device.files.held(asked.map(fileOf));
    for (const photo of asked) if (!held.has(fileOf(photo))) this.elsewhere.add(photo);
    const here = asked.filter((photo) => held.has(fileOf(photo)));
    return [...groupBy(here, pathOf).values()].map(([photo]) => photo);
  }

  /** A file that never gets through goes last, so that it holds up no other. */
  private async duePhotos(tried: Set<string>): Promise<Photo[]> {
    const triesOf = (photo: Photo): number => this.tries.get(photo.storagePath)?.count ?? 0;
    return (await this.heldHere(this.replica.cache.current.rows.of('photos').values()))
      .filter(
        (photo) => !tried.has(pathOf(photo)) && !this.sent.has(photo) && this.isDue(pathOf(photo)),
      )
      .sort((a, b) => triesOf(a) - triesOf(b));
  }

  private isDue(storagePath: string): boolean {
    if (this.final.has(storagePath)) return false;
    const { count = 0, putOffAt } = this.tries.get(storagePath) ?? {};
    const pause = Math.min(FIRST_PAUSE_MS * 2 ** (count - 1), LONGEST_PAUSE_MS);
    // The clock may have been set back meanwhile.
    return putOffAt === undefined || Math.abs(this.now() - putOffAt) >= pause;
  }

  private now(): number {
    return instantOf(this.replica.device.moment().now);
  }

  /** Tells whether the server is in a state to take the next file. */
  private async upload(photo: Photo): Promise<boolean> {
    const { id, storagePath } = photo;
    const file = await this.replica.device.files.uploadPart(fileIdOf(storagePath));
    if (!file) return true;
    const count = (this.tries.get(storagePath)?.count ?? 0) + 1;
    this.tries.set(storagePath, { count });
    try {
      await this.api.uploadPhoto(id, file);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // That row was just deleted. The next sync tells whether another still needs the file.
      if (error.status === 404) return true;
      // While the server is away, a proxy or a Wi-Fi login page may answer in its place.
      const isFinal = !isPassing(error) && (await this.api.isHealthy());
      if (isFinal) this.final.add(storagePath);
      else this.tries.set(storagePath, { count, putOffAt: this.now() });
      await this.keepFailures({ ...this.failures.getState(), [storagePath]: error.message });
      return isFinal;
    }
    this.sent.add(photo);
    if (storagePath in this.failures.getState()) await this.forgetFailure(storagePath);
    this.onUploaded();
    return true;
  }

  private async keepFailures(failures: UploadFailures): Promise<void> {
    this.failures.setState(failures, true);
    await this.replica.store.set([
      [FAILURES, failures],
      [FINAL_FAILURES, [...this.final]],
    ]);
  }
}

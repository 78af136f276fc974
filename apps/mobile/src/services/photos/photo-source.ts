import { fileIdOf, type Photo } from '@bonsai/domain';
import { Semaphore } from 'async-mutex';
import type { Api, PhotoSize } from '../api/api';
import type { PhotoFiles } from '../device/device';

const THUMB = '.thumb';

/**
 * Android queues the requests to one host past five, and a queued request would run into the stall
 * timer. This leaves room for a sync and an upload.
 */
const DOWNLOADS_AT_ONCE = 3;

export const fileIdOfName = (name: string): string => name.replace(THUMB, '');

/** Finds the picture to show for a photo. What is fetched is kept, so that it shows offline. */
export class PhotoSource {
  private readonly fetching = new Map<string, Promise<void>>();
  private readonly downloads = new Semaphore(DOWNLOADS_AT_ONCE);
  private asked = 0;

  constructor(
    private readonly files: PhotoFiles,
    private readonly api: Api,
  ) {}

  async uri(
    { storagePath, uploadState }: Pick<Photo, 'storagePath' | 'uploadState'>,
    size: PhotoSize,
  ): Promise<string | undefined> {
    const full = fileIdOf(storagePath);
    const [wanted, other] = size === 'full' ? [full, full + THUMB] : [full + THUMB, full];
    const kept = await this.files.uri(wanted);
    if (kept) return kept;
    // Offline, or with no room to keep it, the other size is better than nothing.
    if (uploadState === 'uploaded')
      await this.fetch(wanted, storagePath, size).catch(() => undefined);
    return (await this.files.uri(wanted)) ?? this.files.uri(other);
  }

  private fetch(name: string, storagePath: string, size: PhotoSize): Promise<void> {
    const fetching =
      this.fetching.get(name) ??
      // The picture that was asked for last is the one most likely to be still on the screen.
      this.downloads
        .runExclusive(() => this.api.fetchPhoto(storagePath, size), 1, ++this.asked)
        .then((bytes) => this.files.write(name, bytes))
        .finally(() => this.fetching.delete(name));
    this.fetching.set(name, fetching);
    return fetching;
  }
}

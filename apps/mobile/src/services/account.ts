import type { Api } from './api/api';
import { createHttpApi } from './api/http-api';
import { NO_TOKENS, storedTokens } from './api/tokens';
import type { OnProgress } from './cache/update-index';
import type { PhotoFiles } from './device/device';
import { moment } from './device/moment';
import { photoFilesOf } from './device/photo-files';
import { tabsOf } from './device/tabs';
import { freeSpaceWeekly } from './free-space';
import { scopeOf, type Identity } from './kept-accounts';
import { PhotoSource } from './photos/photo-source';
import { Uploader } from './photos/uploader';
import { deviceStorage } from './storage/device-storage';
import { keepInSync, type SyncLoop } from './sync/keep-in-sync';
import { Replica } from './sync/replica';
import { isAnswering, Syncer, type SyncState } from './sync/syncer';

/** Everything that runs while one account is signed in. */
export class Account {
  readonly api: Api;
  readonly tokens;
  readonly replica: Replica;
  readonly syncer: Syncer;
  readonly uploader: Uploader;
  readonly photos: PhotoSource;
  readonly photoFiles: PhotoFiles;
  private closed = false;
  private loop: SyncLoop | undefined;
  private stopListening: (() => void) | undefined;

  constructor(readonly identity: Identity) {
    const scope = scopeOf(identity);
    const device = {
      storage: deviceStorage,
      files: photoFilesOf(scope),
      tabs: tabsOf(scope),
      moment,
    };
    this.tokens = storedTokens(scope);
    // Once closed, it must neither use nor replace the tokens of a later sign-in at another address.
    this.api = createHttpApi(identity.server, {
      read: () => (this.closed ? NO_TOKENS : this.tokens).read(),
      write: (tokens) => (this.closed ? NO_TOKENS : this.tokens).write(tokens),
    });
    this.replica = new Replica(scope, device);
    this.syncer = new Syncer(this.replica, this.api);
    this.uploader = new Uploader(this.replica, this.api, () => void this.syncNow());
    this.photoFiles = device.files;
    this.photos = new PhotoSource(device.files, this.api);
  }

  async open(onIndexing: OnProgress): Promise<void> {
    await Promise.all([this.replica.open(onIndexing), this.uploader.open()]);
    this.stopListening = this.replica.device.tabs.listen(() => void this.replica.reload());
    this.loop = keepInSync(() => this.syncWithPhotos());
  }

  async syncNow(): Promise<void> {
    await this.loop?.syncNow();
  }

  /** A sync that was under way may still end afterwards, and then says nothing of the sign-in. */
  get isClosed(): boolean {
    return this.closed;
  }

  close(): void {
    this.closed = true;
    this.loop?.stop();
    this.syncer.stop();
    this.stopListening?.();
  }

  private async syncWithPhotos(): Promise<SyncState> {
    const state = await this.syncer.sync();
    // Not awaited, so that a slow upload holds up nothing. What fails is tried at the next sync.
    if (isAnswering(state)) this.seeToPhotos().catch(() => undefined);
    return state;
  }

  private async seeToPhotos(): Promise<void> {
    await this.uploader.uploadAll();
    const { unsent, synced, progress } = this.replica.view.getState();
    if (synced && progress === null && unsent.length === 0) await freeSpaceWeekly(this.replica);
  }
}

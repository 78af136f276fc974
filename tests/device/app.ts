import { fileIdOf, storagePathOf, type Moment, type Picture, type Write } from '@bonsai/domain';
import type { Api } from '@/services/api/api';
import type { Device, PhotoFiles } from '@/services/device/device';
import { Uploader } from '@/services/photos/uploader';
import type { KeyValueStore } from '@/services/storage/storage';
import { Replica, type CollectionState } from '@/services/sync/replica';
import { isAnswering, Syncer } from '@/services/sync/syncer';
import { aPicture, newId } from '../support/rows';

export const JPEG = new Uint8Array(await aPicture(8, 6).jpeg().toBuffer());

/** What outlives the app on one device. Several apps on one disk are browser tabs. */
export class Disk {
  readonly files = new Map<string, Uint8Array>();
  readonly apps = new Set<App>();
  /** In characters. */
  room = Infinity;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(readonly values = new Map<string, string>()) {}

  get used() {
    return [...this.values.values()].reduce((sum, value) => sum + value.length, 0);
  }

  keys(part = '') {
    return [...this.values.keys()].filter((key) => key.includes(part));
  }

  exclusively<Result>(work: () => Promise<Result>) {
    const done = this.turn.then(work);
    this.turn = done.catch(() => undefined);
    return done;
  }
}

export interface Setting {
  scope?: string;
  now?: () => string;
  newId?: () => string;
}

/** One run of the app: its real engine, on a disk in memory. */
export class App {
  readonly replica: Replica;
  readonly syncer: Syncer;
  readonly uploader: Uploader;
  readonly moment: () => Moment;
  /** How many more keys it writes or removes before it is killed. */
  writesLeft = Infinity;
  killed = false;
  /** Whether another tab has announced something since it last listened. */
  private called = false;
  readonly traffic = { read: [] as string[], characters: 0, largestBytes: 0 };

  constructor(
    readonly disk: Disk,
    readonly api: Api,
    private readonly setting: Setting = {},
  ) {
    const { scope = 'account', now = () => '2026-06-20T08:00:00.000Z' } = setting;
    this.moment = () => ({ today: now().slice(0, 10), now: now(), newId: setting.newId ?? newId });
    const tabs: Device['tabs'] = {
      exclusively: (work) => disk.exclusively(work),
      announce: () => disk.apps.forEach((app) => (app.called ||= app !== this && !this.killed)),
      listen: () => () => undefined,
    };
    const device = { storage: this.storage(), files: this.files(scope), tabs, moment: this.moment };
    this.replica = new Replica(scope, device);
    this.syncer = new Syncer(this.replica, api);
    this.uploader = new Uploader(this.replica, api, () => undefined);
    disk.apps.add(this);
  }

  get view() {
    return this.replica.view.getState();
  }

  async open() {
    await Promise.all([this.replica.open(), this.uploader.open()]);
    return this;
  }

  restart() {
    this.killed = true;
    this.disk.apps.delete(this);
    return new App(this.disk, this.api, this.setting).open();
  }

  async hearOtherTabs() {
    if (!this.called) return;
    this.called = false;
    await this.replica.reload();
  }

  /** Gives the writes that take it back. */
  async save(
    change: Write[] | ((view: CollectionState, moment: Moment) => Write[]),
    label = 'A change',
  ) {
    const writes = Array.isArray(change) ? change : change(this.view, this.moment());
    return (await this.replica.save(label, writes)).undo;
  }

  /** Syncs, uploads, and takes in the result of the uploads. */
  async sync() {
    const state = await this.syncer.sync();
    if (!isAnswering(state) || this.replica.pendingPhotos().length === 0) return state;
    await this.uploader.uploadAll().catch(() => undefined);
    return this.syncer.sync();
  }

  async takePicture(bytes: Uint8Array = JPEG): Promise<Picture> {
    const storagePath = storagePathOf(this.moment().newId());
    await this.replica.device.files.write(fileIdOf(storagePath), bytes);
    return { storagePath, width: 8, height: 6, takenOn: null };
  }

  private alive() {
    if (this.killed) throw new Error('The app was killed');
  }

  private spendWrite() {
    this.killed ||= this.writesLeft-- <= 0;
    this.alive();
  }

  /** Keys are written one by one, and in no promised order. */
  private storage(): KeyValueStore {
    const { disk, traffic } = this;
    const shuffled = <Item>(items: Item[]) => (this.writesLeft % 2 ? items.toReversed() : items);
    return {
      get: async (keys) => {
        this.alive();
        for (const key of keys) traffic.read.push(key);
        return keys.map((key) => disk.values.get(key));
      },
      keys: async (prefix) => (this.alive(), disk.keys().filter((key) => key.startsWith(prefix))),
      set: async (entries) => {
        for (const [key, value] of shuffled(entries)) {
          this.spendWrite();
          const growth = value.length - (disk.values.get(key)?.length ?? 0);
          if (disk.room < Infinity && disk.used + growth > disk.room) throw new Error('ENOSPC');
          // Through UTF-8, as on a phone.
          const bytes = Buffer.from(value);
          disk.values.set(key, bytes.toString());
          traffic.characters += value.length;
          traffic.largestBytes = Math.max(traffic.largestBytes, bytes.length);
        }
      },
      remove: async (keys) => {
        for (const key of shuffled(keys)) {
          this.spendWrite();
          disk.values.delete(key);
        }
      },
    };
  }

  private files(scope: string): PhotoFiles {
    const { files } = this.disk;
    const prefix = `${scope}/`;
    return {
      names: async () =>
        [...files.keys()].flatMap((key) =>
          key.startsWith(prefix) ? key.slice(prefix.length) : [],
        ),
      held: async (names) => new Set(names.filter((name) => files.has(prefix + name))),
      write: async (name, bytes) => void files.set(prefix + name, bytes),
      keep: () => Promise.reject(new Error('There is no picker here')),
      uri: async (name) => (files.has(prefix + name) ? `file:${name}` : undefined),
      async uploadPart(name) {
        const bytes = files.get(prefix + name);
        return bytes && new Blob([Buffer.from(bytes)]);
      },
      remove: async (names) => names.forEach((name) => files.delete(prefix + name)),
    };
  }
}

// Stand-ins for what stores things, written from the libraries' native source.
import { Platform } from 'react-native';
import { phone } from './phone';

type Callback = (errors?: unknown, result?: unknown) => void;

export const asyncStorage = {
  getAllKeys: (done: Callback) => done(null, [...phone.storage.keys()]),
  multiGet: (keys: string[], done: Callback) =>
    done(
      null,
      keys.map((key) => [key, phone.storage.get(key) ?? null]),
    ),
  multiSet(entries: [string, string][], done: Callback) {
    // Android rolls a failed write back. iOS keeps it in memory, and stores it with the next one.
    if (!phone.full || Platform.OS === 'ios') {
      for (const [key, value] of entries) phone.storage.set(key, value);
    }
    done(phone.full ? [{ message: 'The disk is full' }] : undefined);
  },
  multiRemove(keys: string[], done: Callback) {
    for (const key of keys) phone.storage.delete(key);
    done();
  },
};

type Access = { keychainAccessible?: string };

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  async getValueWithKeyAsync(key: string) {
    const item = phone.keychain.get(key);
    if (phone.locked && !item?.readableWhenLocked) throw new Error('The keychain is locked');
    return item?.value ?? null;
  },
  async setValueWithKeyAsync(value: string, key: string, { keychainAccessible }: Access) {
    phone.keychain.set(key, { value, readableWhenLocked: keychainAccessible !== undefined });
  },
  deleteValueWithKeyAsync: async (key: string) => void phone.keychain.delete(key),
};

class Entry {
  readonly uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

class File extends Entry {
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return phone.files.get(this.uri);
  }
  write(bytes: Uint8Array) {
    if (phone.full) throw new Error('The disk is full');
    phone.files.set(this.uri, bytes);
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
  async move(to: File, { overwrite = false } = {}) {
    const bytes = phone.files.get(this.uri);
    if (!bytes || (to.exists && !overwrite)) throw new Error(`${this.uri} cannot be moved`);
    phone.files.set(to.uri, bytes);
    this.delete();
  }
}

class Directory extends Entry {
  create() {}
  get exists() {
    return this.list().length > 0;
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
  list() {
    const inside = [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return inside.map((uri) => new File(uri));
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: { document: new Directory('file:///app'), cache: new Directory('file:///cache') },
};

// The library's own DownloadTask runs here, on a stand-in that was written from its Kotlin and Swift.
import { beforeEach, expect, jest, test } from '@jest/globals';
import { shareAsync } from 'expo-sharing';
import type * as FileSystem from 'expo-file-system';
import { Platform } from 'react-native';
import { Unreachable } from '@/services/api/api';
import type * as HttpApi from '@/services/api/http-api';
import { exportFile } from '@/services/device/export-file';
import { signOut } from '@/stores/session';
import { after, setNetwork, shown, startWith, tap } from './support/app';
import { fileSystem } from './support/native-storage';
import { phone } from './support/phone';

const IS_ANDROID = Platform.OS === 'android';
const downloads: MockNativeTask[] = [];

class MockNativeTask {
  request = { url: '', headers: {} };
  isCancelled = false;
  private uri = '';
  private onProgress = (_progress: object) => {};
  private resolve = (_uri: string) => {};
  private reject = (_error: Error) => {};

  addListener(_name: string, listener: (progress: object) => void) {
    this.onProgress = listener;
    return { remove: () => void (this.onProgress = () => {}) };
  }
  start(url: string, { uri }: { uri: string }, { headers }: { headers: object }) {
    Object.assign(this, { uri, request: { url, headers } });
    downloads.push(this);
    return new Promise((resolve, reject) => Object.assign(this, { resolve, reject }));
  }
  cancel() {
    this.isCancelled = true;
    if (!IS_ANDROID) this.reject(new Error('Download was cancelled'));
  }
  /** Android writes into the file as it goes. iOS moves a whole one there. */
  receive(bytesWritten: number, totalBytes: number) {
    if (IS_ANDROID || bytesWritten === totalBytes)
      phone.files.set(this.uri, new Uint8Array(bytesWritten));
    this.onProgress({ bytesWritten, totalBytes });
    if (bytesWritten === totalBytes) this.resolve(this.uri);
  }
  fail(reason: string) {
    this.reject(new Error(`Unable to download a file: ${reason}`));
  }
  refuse(status: number) {
    this.fail(`${IS_ANDROID ? '' : 'server returned '}HTTP ${status}`);
  }
}

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: { FileSystemDownloadTask: MockNativeTask },
}));
jest.mock('../node_modules/expo-file-system/src/File', () => jest.requireMock('expo-file-system'));
jest.mock('../node_modules/expo-file-system/src/Directory', () =>
  jest.requireMock('expo-file-system'),
);

const { DownloadTask } = jest.requireActual<typeof FileSystem>(
  '../node_modules/expo-file-system/src/NetworkTasks',
);
Object.assign(fileSystem.File, {
  createDownloadTask: (...args: ConstructorParameters<typeof DownloadTask>) =>
    new DownloadTask(...args),
});

beforeEach(() => {
  downloads.length = 0;
  jest.mocked(shareAsync).mockClear();
});

const exportsOnPhone = () => [...phone.files.keys()].filter((uri) => uri.endsWith('.zip'));

async function openExport() {
  await startWith({ name: 'Ash' });
  await tap('Settings', 'tab');
  await tap('Export everything');
}

test('an export shows its progress, goes to the share sheet, and leaves with the account', async () => {
  await openExport();
  await tap('Export');
  expect(shown('Gathering your records…')).toHaveLength(1);
  await after(() => downloads[0]!.receive(300, -1));
  expect(shown('Downloading… 1 MB')).toHaveLength(1);
  await after(() => downloads[0]!.receive(400, 1000));
  expect(shown('Downloading… 40%')).toHaveLength(1);
  await after(() => downloads[0]!.receive(1000, 1000));

  expect(exportsOnPhone()).toEqual([
    expect.stringMatching(/\/bonsai-records-\d{4}-\d\d-\d\d\.zip$/),
  ]);
  expect(jest.mocked(shareAsync).mock.calls).toEqual([
    [exportsOnPhone()[0], { mimeType: 'application/zip' }],
  ]);
  await tap('Share the file');
  expect(shareAsync).toHaveBeenCalledTimes(2);
  await after(signOut);
  expect(exportsOnPhone()).toEqual([]);
});

test('one that is stopped, cut off, refused or offline shares nothing and leaves no part behind', async () => {
  await openExport();
  await tap('Export');
  await after(() => downloads[0]!.receive(400, 1000));
  await tap('Stop');
  expect([downloads[0]!.isCancelled, exportsOnPhone()]).toEqual([true, []]);

  await tap('Export');
  await after(() => downloads[1]!.receive(400, 1000));
  await after(() => downloads[1]!.fail('unexpected end of stream'));
  expect([shown(/^The download was cut off/).length, exportsOnPhone()]).toEqual([1, []]);

  await tap('Export');
  await after(() => downloads[2]!.refuse(404));
  expect(shown(/^This server is too old to export/)).toHaveLength(1);

  await setNetwork(false);
  await tap('Export');
  expect(shown(new Unreachable().message)).toHaveLength(1);
  expect(downloads).toHaveLength(3);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('the token goes in a header, and a download that is refused for it is made again with the new one', async () => {
  const { createHttpApi } = jest.requireActual<typeof HttpApi>('@/services/api/http-api');
  let accessToken = 'old';
  const api = createHttpApi('http://bonsai.lan/trees/', {
    read: async () => ({ accessToken, refreshToken: 'refresh' }),
    write: async () => {},
  });
  jest.useFakeTimers();
  const how = { fileName: 'a.zip', signal: new AbortController().signal, onProgress() {} };
  const done = api.fetchExport((url, headers) => exportFile.download(url, headers, how));
  await jest.advanceTimersByTimeAsync(0);
  accessToken = 'new';
  downloads[0]!.refuse(401);
  await jest.advanceTimersByTimeAsync(0);
  downloads[1]!.receive(10, 10);
  await done;
  const url = 'http://bonsai.lan/trees/export';
  expect(downloads.map(({ request }) => request)).toEqual([
    { url, headers: { Authorization: 'Bearer old' } },
    { url, headers: { Authorization: 'Bearer new' } },
  ]);
});

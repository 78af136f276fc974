// The HTTP client on React Native's own XMLHttpRequest and FormData, down to the native module.
import { beforeEach, expect, jest, test } from '@jest/globals';
import type * as ExpoFormData from 'expo/src/winter/FormData';
import { DeviceEventEmitter } from 'react-native';
import { Unreachable } from '@/services/api/api';
import type * as HttpApi from '@/services/api/http-api';

const { installFormDataPatch } = jest.requireActual<typeof ExpoFormData>(
  'expo/src/winter/FormData',
);
const own = <Export = never>(name: string) =>
  jest.requireActual<{ default: Export }>(`react-native/Libraries/Network/${name}`).default;
Object.assign(globalThis, {
  XMLHttpRequest: own('XMLHttpRequest'),
  FormData: installFormDataPatch(own('FormData')),
});

const REQUEST = 1;
const FILE = { uri: 'file:///app/photos/a.jpg', name: 'a.jpg', type: 'image/jpeg' };

const sendRequest = jest
  .spyOn(own<{ sendRequest(...args: unknown[]): void }>('RCTNetworking'), 'sendRequest')
  .mockImplementation((...args) => (args[8] as (id: number) => void)(REQUEST));
const emit = (event: string, ...values: unknown[]) =>
  DeviceEventEmitter.emit(event, [REQUEST, ...values]);

const { createHttpApi } = jest.requireActual<typeof HttpApi>('@/services/api/http-api');
const api = createHttpApi('http://bonsai.lan', {
  read: async () => ({ accessToken: 'access', refreshToken: 'refresh' }),
  write: async () => {},
});

beforeEach(() => void jest.useFakeTimers());

test('a photo goes from its file as multipart, for as long as it makes progress', async () => {
  const upload = api.uploadPhoto('a', FILE);
  for (const sent of [1, 2, 3, 4]) {
    await jest.advanceTimersByTimeAsync(10_000);
    emit('didSendNetworkData', sent, 4);
  }
  emit('didReceiveNetworkResponse', 200, {});
  emit('didReceiveNetworkIncrementalData', '{}', 2, 2);
  emit('didCompleteNetworkResponse', null);
  await upload;

  const [, , url, headers, body] = sendRequest.mock.lastCall!;
  expect(url).toBe('http://bonsai.lan/photos/a/file');
  // The native side names the type, along with its boundary.
  expect(headers).toEqual({ accept: expect.any(String), authorization: 'Bearer access' });
  expect((body as { getParts(): unknown }).getParts()).toMatchObject([
    { fieldName: 'file', ...FILE },
  ]);
});

test('an upload that stalls is given up', async () => {
  const outcome = api.uploadPhoto('a', FILE).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBeInstanceOf(Unreachable);
});

test('a photo arrives as its bytes', async () => {
  const bytes = api.fetchPhoto('/files/a', 'full');
  await jest.advanceTimersByTimeAsync(0);
  emit('didReceiveNetworkResponse', 200, {});
  emit('didReceiveNetworkData', '/9j/');
  emit('didCompleteNetworkResponse', null);
  expect([...(await bytes)]).toEqual([0xff, 0xd8, 0xff]);
});

// Only what is native is replaced here, apart from the server, which is the in-memory one.
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { NativeModules, Platform } from 'react-native';
import type { TokenKeeper } from '@/services/api/api';
import * as mockPickers from './native-pickers';
import * as mockStorage from './native-storage';
import { phone, takeNewPhone } from './phone';
import type * as Server from './server';

// Babel would write this into expo-router.
process.env.EXPO_OS = Platform.OS;

const NATIVE_MODULES = {
  RNCAsyncStorage: mockStorage.asyncStorage,
  RNCDatePicker: mockPickers.androidDatePicker,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNCNetInfo: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: phone.connected }),
  },
  ActionSheetManager: mockPickers.iosActionSheet,
};
for (const [name, value] of Object.entries(NATIVE_MODULES)) {
  Object.defineProperty(NativeModules, name, { value });
}

jest.mock('@/services/api/http-api', () => ({
  createHttpApi: (address: string, tokens: TokenKeeper) =>
    jest.requireActual<typeof Server>('./server').connect(address, tokens),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual<{ randomFillSync: unknown }>('node:crypto').randomFillSync,
}));
jest.mock('expo-file-system', () => mockStorage.fileSystem);
jest.mock('expo-secure-store/build/ExpoSecureStore', () => mockStorage.secureStore);
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => mockPickers.documentPicker);
jest.mock('expo-image-picker', () => mockPickers.imagePicker);
jest.mock('expo-image-manipulator', () => mockPickers.imageManipulator);

// Reanimated is native, and only the sheet uses it. The sheet's own stand-in shows its content.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-worklets', () => ({}));
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({}));

// Nothing is laid out here, and a list that has no size shows no row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(80),
  };
});

const unwanted = [
  jest.spyOn(console, 'error'),
  jest.spyOn(console, 'warn'),
  // The app's server is in memory, so any request would be to another host.
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('There is no network here')),
];

beforeEach(() => {
  takeNewPhone();
  for (const spy of unwanted) spy.mockClear();
});

afterEach(() => {
  for (const spy of unwanted) expect(spy).not.toHaveBeenCalled();
});

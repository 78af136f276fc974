import { createRequire } from 'node:module';
import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const SOURCE = '\\.[jt]sx?$';
const BABEL = createRequire(import.meta.url).resolve('expo/internal/babel-preset');

// Babel takes most of a first run, so it is given only the packages that need it.
const SHIPPED_AS_SOURCE = [
  '@expo(/ui|-google-fonts)/',
  '@react-native/',
  '@react-native-community/datetimepicker/',
  'expo(?!-router/build/)',
  'hucre/',
  'jest-expo/src/preset/setup',
  'react-native(-gesture-handler)?/',
  'standard-navigation/',
  'uuid/',
];

function project({ watchPlugins: _, ...preset }) {
  const [transformer, options] = preset.transform[SOURCE];
  const caller = { ...options.caller, supportsReactCompiler: true };
  const babel = [transformer, { ...options, caller, presets: [BABEL] }];
  return {
    ...preset,
    // Metro takes Expo's Babel preset without being told. Jest does not.
    transform: {
      ...preset.transform,
      [SOURCE]: babel,
      '\\.mjs$': babel,
    },
    transformIgnorePatterns: [
      `/node_modules/(?![.]pnpm/|${SHIPPED_AS_SOURCE.join('|')})`,
      '/Renderer/implementations/',
    ],
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

// The first test of a run also waits for Babel.
export default { projects: [android, ios].map(project), testTimeout: 120_000, maxWorkers: 2 };

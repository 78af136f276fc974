import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import plist from '@expo/plist';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PALETTES } from '@/core/theme/palette';
import manifest from '../../package.json' with { type: 'json' };

const APP = fileURLToPath(new URL('../../apps/mobile', import.meta.url));
const ANDROID = 'android/app/src/main';
const IOS = 'ios/BonsaiRecords';

let scratch: string;
const read = (path: string) => readFile(join(scratch, path), 'utf8');

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'bonsai-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets/icons', 'plugins']) {
    await cp(join(APP, name), join(scratch, name), { recursive: true });
  }
  await symlink(join(APP, 'node_modules'), join(scratch, 'node_modules'));
  await promisify(execFile)(join(APP, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: scratch,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

afterAll(() => rm(scratch, { recursive: true, force: true }));

// React Native would swap left and right, and so misplace the photo viewer's pages and the tap shield.
test('neither project mirrors its English screens on a right-to-left phone', async () => {
  expect(await read(`${ANDROID}/res/values/strings.xml`)).toMatch(
    /"ExpoLocalization_supportsRTL"[^>]*>false</,
  );
  expect(plist.parse(await read(`${IOS}/Info.plist`)).ExpoLocalization_supportsRTL).toBe(false);
});

describe('the Android project', () => {
  test('has our name, identifier, version and scheme', async () => {
    expect(await read(`${ANDROID}/res/values/strings.xml`)).toContain('>Bonsai Records<');
    const gradle = await read('android/app/build.gradle');
    expect(gradle).toContain("applicationId 'app.bonsairecords'");
    expect(gradle).toContain(`versionName "${manifest.version}"`);
    expect(await read(`${ANDROID}/AndroidManifest.xml`)).toContain('scheme="bonsairecords"');
  });

  test('is left with only the permissions in use, once its libraries have added theirs', async () => {
    const tagsIn = (xml: string) =>
      [...xml.matchAll(/<uses-permission[^>]*permission\.(\w+)[^>]*>/g)].map(([tag, name]) => ({
        name,
        removed: tag.includes('tools:node="remove"'),
      }));
    const libraries = Object.keys(JSON.parse(await read('package.json')).dependencies);
    const manifests = await Promise.all([
      read(`${ANDROID}/AndroidManifest.xml`),
      ...libraries.map((name) =>
        read(`node_modules/${name}/android/src/main/AndroidManifest.xml`).catch(() => ''),
      ),
    ]);
    const tags = manifests.flatMap(tagsIn);
    const kept = new Set(tags.map(({ name }) => name));
    for (const { name, removed } of tags) if (removed) kept.delete(name);
    expect([...kept].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      // The picker opens no camera without it on Android 9 and older.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each([
    ['reaches a server over plain HTTP', 'usesCleartextTraffic="true"'],
    ['leaves predictive back off', 'enableOnBackInvokedCallback="false"'],
    ['reports the room that the keyboard takes', 'windowSoftInputMode="adjustResize"'],
    ['gives no records to the system’s cloud backup', 'allowBackup="false"'],
  ])('%s', async (_, attribute) => {
    expect(await read(`${ANDROID}/AndroidManifest.xml`)).toContain(`android:${attribute}`);
  });

  test('has room for a collection of 75 MB twenty times over', async () => {
    const properties = await read('android/gradle.properties');
    const cap = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)?.[1];
    expect(Number(cap)).toBeGreaterThanOrEqual(20 * 75);
  });

  test('has its icon and splash in the theme’s colours', async () => {
    const colours = await read(`${ANDROID}/res/values/colors.xml`);
    expect(colours).toContain(`"iconBackground">${PALETTES.light.green}<`);
    expect(colours).toContain(`"splashscreen_background">${PALETTES.light.page}<`);
    expect(await read(`${ANDROID}/res/values-night/colors.xml`)).toContain(
      `"splashscreen_background">${PALETTES.dark.page}<`,
    );
    expect(await read(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
  });
});

describe('the iOS project', () => {
  const info = async () => plist.parse(await read(`${IOS}/Info.plist`));

  test('has our name, identifier, version and scheme', async () => {
    expect(await info()).toMatchObject({
      CFBundleDisplayName: 'Bonsai Records',
      CFBundleShortVersionString: manifest.version,
      UIUserInterfaceStyle: 'Automatic',
    });
    expect((await info()).CFBundleURLTypes[0].CFBundleURLSchemes).toContain('bonsairecords');
    expect(await read(`${IOS}.xcodeproj/project.pbxproj`)).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.bonsairecords"?;/,
    );
  });

  test('has the scene life cycle, without which the iOS 27 SDK ends it at launch', async () => {
    const { UISceneConfigurations } = (await info()).UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    const delegate = await read(`${IOS}/AppDelegate.swift`);
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
  });

  test('asks only for the camera, photos and the home network, in our own words', async () => {
    const asked = Object.entries(await info()).filter(([key]) => key.endsWith('UsageDescription'));
    const ours = expect.stringMatching(/^Bonsai Records /);
    expect(Object.fromEntries(asked)).toEqual({
      NSCameraUsageDescription: ours,
      NSLocalNetworkUsageDescription: ours,
      NSPhotoLibraryUsageDescription: ours,
    });
  });

  test('allows plain HTTP on the home network, and not to any host', async () => {
    expect((await info()).NSAppTransportSecurity).toEqual({
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        lan: { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true },
      },
    });
  });

  test('has an opaque icon on the theme’s green, and a dark splash', async () => {
    const images = `${IOS}/Images.xcassets`;
    const [{ filename }] = JSON.parse(
      await read(`${images}/AppIcon.appiconset/Contents.json`),
    ).images;
    const icon = sharp(join(scratch, images, 'AppIcon.appiconset', filename));
    expect((await icon.stats()).isOpaque).toBe(true);
    const corner = (await icon.raw().toBuffer()).toString('hex', 0, 3);
    expect(`#${corner.toUpperCase()}`).toBe(PALETTES.light.green);
    expect(await read(`${images}/SplashScreenLogo.imageset/Contents.json`)).toContain('"dark"');
  });
});

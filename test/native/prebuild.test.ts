import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import easConfig from '../../apps/mobile/eas.json';
import { REPOSITORY_ROOT } from '../support/server-process';

const PREBUILD_TIMEOUT_MS = 180_000;
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/VisaTimeline/Info.plist';
const ENTITLEMENTS_PATH = 'ios/VisaTimeline/VisaTimeline.entitlements';

// Prebuild writes beside the app's config, so it runs on a copy.
const directory = mkdtempSync(join(tmpdir(), 'visa-timeline-prebuild-'));

function runExpo(args, environment) {
  const offlineEnvironment = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return promisify(execFile)(process.execPath, ['node_modules/.bin/expo', ...args], {
    cwd: directory,
    env: {
      ...process.env,
      ...offlineEnvironment,
      ...easConfig.build.production.env,
      ...environment,
    },
  });
}

function readXml(path) {
  return readFileSync(join(directory, path), 'utf8').replaceAll(/>\s+</g, '><');
}

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    const source = new URL(`apps/mobile/${name}`, REPOSITORY_ROOT);
    cpSync(source, join(directory, name), { recursive: true });
  }
  symlinkSync(new URL('node_modules', REPOSITORY_ROOT), join(directory, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], {
    EXPO_PUBLIC_API_URL: 'https://tracker.example',
    GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(directory, { recursive: true }));

test.for(['', 'http://tracker.example', 'https://tracker.example:8443'])(
  'a store build stops at once if EXPO_PUBLIC_API_URL is "%s"',
  async (EXPO_PUBLIC_API_URL) => {
    await expect(runExpo(['config'], { EXPO_PUBLIC_API_URL })).rejects.toThrow(
      'A store build needs EXPO_PUBLIC_API_URL',
    );
  },
);

test("Android's manifest requests only internet access", () => {
  const permissions = readXml(MANIFEST_PATH).match(/<uses-permission .+?>/g);
  expect(permissions.filter((element) => !element.includes('tools:node="remove"'))).toEqual([
    '<uses-permission android:name="android.permission.INTERNET"/>',
  ]);
});

test('Android keeps the token out of backups and device transfers', () => {
  expect(readXml(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  expect(readXml(MANIFEST_PATH)).toContain('"@xml/secure_store_data_extraction_rules"');
});

test("Android opens the server's sign-in and timeline links", () => {
  const [filter] = readXml(MANIFEST_PATH).match(/android:autoVerify="true".+?<\/intent-filter>/);
  const origin = 'android:scheme="https" android:host="tracker.example"';
  expect(filter.match(/<data .+?>/g)).toEqual([
    `<data ${origin} android:path="/verify"/>`,
    `<data ${origin} android:pathPrefix="/timeline/"/>`,
    `<data ${origin} android:path="/timelines"/>`,
  ]);
});

test("both platforms register the app's URL scheme", () => {
  expect(readXml(MANIFEST_PATH)).toContain('<data android:scheme="visatimeline"/>');
  expect(readXml(INFO_PLIST_PATH)).toContain('<string>visatimeline</string>');
});

test('iOS asks for no permission', () => {
  expect(readXml(INFO_PLIST_PATH)).not.toContain('UsageDescription');
});

test("iOS is associated with the server's host", () => {
  expect(readXml(ENTITLEMENTS_PATH)).toContain('<string>applinks:tracker.example</string>');
});

test('iOS is set up for Apple and Google sign-in', () => {
  expect(readXml(ENTITLEMENTS_PATH)).toContain('com.apple.developer.applesignin');
  expect(readXml(INFO_PLIST_PATH)).toContain('<string>com.googleusercontent.apps.123-abc</string>');
});

test('the iOS icon has no alpha channel', () => {
  const path = 'ios/VisaTimeline/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';
  const colorTypeOffset = 25;
  const rgbColorType = 2;
  expect(readFileSync(join(directory, path))[colorTypeOffset]).toBe(rgbColorType);
});

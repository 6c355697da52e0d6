import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const scratch = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const read = (file) => readFileSync(path.join(scratch, file), 'utf8');
const keysOf = (file) =>
  [...read(`ios/BabyGrowthLog/${file}`).matchAll(/<key>(.*?)</g)].map(([, key]) => key);

/** Writes the Xcode and Gradle projects from Expo's own template. It compiles nothing, so it needs no SDK. */
function prebuild(platform, env = {}) {
  const template = path.resolve('node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--platform', platform, '--template', template], {
    cwd: scratch,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'pipe',
  });
}

beforeAll(() => {
  for (const file of ['package.json', 'app.json', 'app.config.ts', 'assets'])
    cpSync(file, path.join(scratch, file), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'), 'junction');
  prebuild('all');
}, 300_000);
afterAll(() => rmSync(scratch, { recursive: true }));

test('the iOS app starts in a scene, and gives a purpose for all that its libraries link', () => {
  expect(read('ios/BabyGrowthLog/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  const keys = keysOf('Info.plist');
  expect(keys).toEqual(
    expect.arrayContaining(['UIApplicationSceneManifest', 'ITSAppUsesNonExemptEncryption']),
  );
  expect(keys.flatMap((key) => key.match(/^NS(.*)UsageDescription$/)?.[1] ?? []).sort()).toEqual([
    'Camera',
    'LocalNetwork',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ]);
});

test('the iOS app claims no entitlement but the one that the build asks for', () => {
  expect(keysOf('BabyGrowthLog.entitlements')).toEqual([]);
  prebuild('ios', { TIME_SENSITIVE_REMINDERS: '1' });
  expect(keysOf('BabyGrowthLog.entitlements')).toEqual([
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
}, 300_000);

test('the Android app asks for little, and stays out of the cloud backup', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission android:name="[\w.]*\.(\w+)"(?![^>]*"remove")/g)];
  expect(asked.map(([, name]) => name).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
});

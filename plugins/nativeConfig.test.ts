import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Generates the native projects in a scratch copy, and reads what a build would use.

const folder = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const read = (file) => readFileSync(path.join(folder, file), 'utf8');
const readIos = (file) =>
  read(
    `ios/${readdirSync(path.join(folder, 'ios'))
      .find((name) => name.endsWith('.xcodeproj'))
      .replace('.xcodeproj', '')}/${file}`,
  );

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets'])
    cpSync(name, path.join(folder, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'), 'junction');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    env,
    stdio: 'pipe',
  });
}, 180_000);
afterAll(() => rmSync(folder, { recursive: true, force: true }));

test('iOS explains the local network and Face ID, asks for nothing else, and allows http', () => {
  const plist = readIos('Info.plist');
  expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  expect(plist).toContain('Lets the app reach a Headscale server on your local network.');
  expect(plist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>/);
  // With this key present, iOS ignores the one above.
  expect(plist).not.toContain('NSAllowsLocalNetworking');
});

test('iOS starts through a scene, without which a build by Xcode 27 crashes at launch', () => {
  expect(readIos('Info.plist')).toMatch(
    /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  expect(readIos('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(readIos('AppDelegate.swift')).not.toContain('UIWindow(frame:');
});

test('iOS declares that it uses only the system’s encryption', () => {
  expect(readIos('Info.plist')).toMatch(/<key>ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
});

test('Reanimated is 4.5.3 or later, as earlier ones can reset a settled sheet', () => {
  const { version } = require('react-native-reanimated/package.json');
  expect(version.localeCompare('4.5.3', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});

test('iOS keeps no HTTP cache, which would hold the key', () => {
  expect(readIos('AppDelegate.swift')).toMatch(
    /-> Bool \{\s*URLCache.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0\)/,
  );
});

test('Android allows http and trusts user-installed CAs', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:networkSecurityConfig="@xml/network_security_config"',
  );
  const config = read('android/app/src/main/res/xml/network_security_config.xml');
  expect(config).toMatch(/cleartextTrafficPermitted="true"[^]*src="system"[^]*src="user"/);
});

test('Android asks for no needless permission, makes no backup, and has room for caches', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = manifest
    .match(/<uses-permission [^>]*>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
  expect(asked.sort()).toEqual(['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
});

test('the monospaced font has no ligatures, which a phone would draw in keys and policies', () => {
  const files = readdirSync('assets/fonts').filter((name) => /Mono.*\.ttf$/.test(name));
  expect(files).toHaveLength(1);
  // A font's tables are listed at its start, and ligatures live in the one named GSUB.
  const tables = read(`assets/fonts/${files[0]}`).slice(0, 400);
  expect(tables).toContain('glyf');
  expect(tables).not.toContain('GSUB');
});

import assert from 'node:assert/strict';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { z } from 'zod';

import { runExpoCommand } from '../expo-cli';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../project-paths';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION maxSdkVersion=30',
  'ACCESS_FINE_LOCATION maxSdkVersion=30',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN usesPermissionFlags=neverForLocation targetApi=31',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
  // Gradle merges the libraries' manifests later. These entries remove what the app does not need.
  'ACCESS_WIFI_STATE node=remove',
  'READ_EXTERNAL_STORAGE node=remove',
  'SYSTEM_ALERT_WINDOW node=remove',
  'USE_BIOMETRIC node=remove',
  'USE_FINGERPRINT node=remove',
  'WRITE_EXTERNAL_STORAGE node=remove',
];

const IOS_PERMISSION_KEY_PATTERN = /UsageDescription$|^UIBackgroundModes$/;
const EXPECTED_IOS_PERMISSIONS = [
  'NSBluetoothAlwaysUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

function formatAndroidPermission(attributes: Record<string, string>): string {
  const { 'android:name': name = '', ...otherAttributes } = attributes;
  return [
    name.replace('android.permission.', ''),
    ...Object.entries(otherAttributes).map(
      ([key, value]) => `${key.replace(/^\w+:/, '')}=${value}`,
    ),
  ].join(' ');
}

function listAndroidPermissions({ manifest }: AndroidConfig.Manifest.AndroidManifest): string[] {
  return [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []]
    .flat()
    .map((element) => formatAndroidPermission(element.$));
}

async function readIosPermissions(projectDirectory: string): Promise<string[]> {
  const xml = await readFile(path.join(projectDirectory, 'ios/ClassGlance/Info.plist'), 'utf8');
  const infoPlist = z.record(z.string(), z.unknown()).parse(parsePlist(xml));
  return Object.keys(infoPlist).filter((key) => IOS_PERMISSION_KEY_PATTERN.test(key));
}

function checkPermissions(platform: string, actual: string[], expected: string[]): void {
  const differences = [
    ...actual.filter((entry) => !expected.includes(entry)).map((entry) => `unexpected ${entry}`),
    ...expected.filter((entry) => !actual.includes(entry)).map((entry) => `missing ${entry}`),
  ];
  assert(differences.length === 0, `${platform} permissions: ${differences.join('; ')}`);
  console.log(`${platform} permissions: as expected`);
}

/** Prebuilds both native projects in `projectDirectory`, and rejects if a permission differs. */
export async function checkNativeProjects(projectDirectory: string, apiUrl: string): Promise<void> {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpoCommand({
    projectDirectory,
    apiUrl,
    commandArguments: ['prebuild', '--no-install'],
  });

  checkPermissions('ios', await readIosPermissions(projectDirectory), EXPECTED_IOS_PERMISSIONS);
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  checkPermissions('android', listAndroidPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);

  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  assert.match(activity.$['android:configChanges'] ?? '', /fontScale/);
}

import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ROOT_DIRECTORY } from '../paths';
import { runTool } from './runTool';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/images', 'modules'];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
];

function checkIosProject(projectDirectory: string): void {
  const readProjectFile = (name: string): string =>
    readFileSync(path.join(projectDirectory, 'ios/Saywell', name), 'utf8');
  const infoPlist = readProjectFile('Info.plist');

  // expo-dev-client adds the local network key and removes it from release builds.
  const usageKeys = infoPlist.match(/NS(?!LocalNetwork)\w+UsageDescription/g);
  assert.deepEqual(usageKeys?.sort(), EXPECTED_IOS_USAGE_KEYS);
  // Two plugins write the microphone key, and one of them has a generic default.
  assert.match(infoPlist, /NSMicrophoneUsageDescription<\/key>\s*<string>Saywell records/);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(readProjectFile('Saywell.entitlements'), /com\.apple\.developer\.applesignin/);
  console.log('ios project: expected permissions, no background mode, HTTPS only');
}

async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);

  const permissions = (document.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');
  assert.equal(application.service, undefined, 'The Android manifest declares a service');
  console.log('android project: expected permissions, no service, no backup, HTTPS only');
}

/** Generates the native projects in a copy, because prebuild also edits package.json. */
export async function checkNativeProjects(projectDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runTool('expo', ['prebuild', '--no-install'], projectDirectory);

  checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory);
}

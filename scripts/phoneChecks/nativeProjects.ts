import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runCodegen } from './codegen';
import { runExpoTool } from './runExpoTool';

const CONFIGURATION_PATHS = [
  'app.config.ts',
  'assets',
  'package.json',
  'scripts/models',
  'src/core/models',
  'src/core/runtime/storagePaths.ts',
  'src/i18n/systemPrompts.json',
  'store-products.json',
];

/** Every Android permission that the app may hold, with what it is for. */
const ANDROID_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'pausing downloads while offline',
  ACCESS_WIFI_STATE: 'asking before the use of mobile data',
  BILLING: 'passes',
  CAMERA: 'photos of slides',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which hides the app switcher picture',
  FOREGROUND_SERVICE: 'background audio',
  FOREGROUND_SERVICE_MEDIA_PLAYBACK: 'background playback',
  FOREGROUND_SERVICE_MICROPHONE: 'background recording',
  INTERNET: 'model downloads',
  MODIFY_AUDIO_SETTINGS: 'audio routing',
  POST_NOTIFICATIONS: 'the recording notification',
  RECORD_AUDIO: 'recording and voice translation',
  USE_BIOMETRIC: 'the app lock',
  USE_FINGERPRINT: 'the app lock on Android 8',
  VIBRATE: 'haptics',
  WAKE_LOCK: 'playback with the screen off',
};

const IOS_PERMISSIONS = {
  NSCameraUsageDescription: 'photos of slides',
  NSFaceIDUsageDescription: 'the app lock',
  NSLocalNetworkUsageDescription: 'expo-dev-client, which removes it from release builds',
  NSMicrophoneUsageDescription: 'recording and voice translation',
  NSPhotoLibraryUsageDescription: 'importing photos and videos',
};

/** Gradle merges the manifest of each native dependency into the app's. */
function listLibraryManifestPaths(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };
  return Object.keys(dependencies)
    .map((name) => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

async function findAndroidViolations(projectDirectory: string): Promise<string[]> {
  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths().map((file) => readAndroidManifestAsync(file)),
  );
  const declarations = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const blockedNames = declarations
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);

  const violations = [...new Set(declarations.map(({ $ }) => $['android:name']))]
    .filter(
      (name) =>
        !blockedNames.includes(name) && !(name.slice(name.lastIndexOf('.') + 1) in ANDROID_PERMISSIONS),
    )
    .map((name) => `Android declares the unused permission ${name}`);
  const allowBackup = getMainApplicationOrThrow(appManifest).$['android:allowBackup'];
  if (allowBackup !== 'false') violations.push(`android:allowBackup (${allowBackup}) must be false`);
  return violations;
}

function findIosViolations(projectDirectory: string): string[] {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const propertyLists = readdirSync(iosDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(Info\.plist|\.entitlements)$/.test(name))
    .map((name) => readFileSync(path.join(iosDirectory, name), 'utf8'));
  const keys = propertyLists.flatMap((text) => text.match(/(?<=<key>)[^<]+/g) ?? []);
  return keys
    .filter(
      (key) => /UsageDescription$|icloud|ubiquity|aps-environment/.test(key) && !(key in IOS_PERMISSIONS),
    )
    .map((key) => `iOS declares the unused capability ${key}`);
}

/** Generates both native projects in `projectDirectory`, and lists their breaches of the privacy rules. */
export async function findNativeProjectViolations(projectDirectory: string): Promise<string[]> {
  for (const name of CONFIGURATION_PATHS)
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpoTool(['expo', 'prebuild', '--no-install'], projectDirectory);
  runCodegen(projectDirectory);
  return [...(await findAndroidViolations(projectDirectory)), ...findIosViolations(projectDirectory)];
}

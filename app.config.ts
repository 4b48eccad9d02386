import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { require as requireTypeScript } from 'tsx/cjs/api';

import type * as BuildManifest from './scripts/models/buildManifest';
import systemPrompts from './src/i18n/systemPrompts.json';
import storeProducts from './store-products.json';

// Expo compiles only this file, and tsx's global hook breaks the config plugin of llama.rn.
const { readBuildManifest } = requireTypeScript(
  './scripts/models/buildManifest.ts',
  __filename,
) as typeof BuildManifest;

const environment: Record<string, string | undefined> = process.env;

const APP_ID = environment.APP_ID ?? 'app.ondeviceknowledgebase';
const MAX_SHARED_FILE_COUNT = 50;
const SHARED_MIME_TYPES = ['audio/*', 'video/*', 'image/*', 'text/*', 'application/ogg', 'application/pdf'];

// Libraries declare these. DETECT_SCREEN_CAPTURE must stay: expo-screen-capture crashes at launch without it.
const UNUSED_ANDROID_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function readModelServerUrl(): string {
  const url = environment.MODEL_SERVER_URL;
  if (!url) throw new Error('MODEL_SERVER_URL must be the address of the model server. See docs/models.md.');
  return url;
}

/** expo-pdf-text-extract holds a whole PDF on the Java heap. */
const withLargeHeap: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:largeHeap'] = 'true';
    return manifestConfig;
  });

const config: ExpoConfig = {
  name: systemPrompts.en.CFBundleDisplayName,
  slug: 'on-device-knowledge-base',
  scheme: 'ondeviceknowledgebase',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(systemPrompts).map(([locale, ios]) => [
      locale,
      { ios, android: { app_name: ios.CFBundleDisplayName } },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.kernel.extended-virtual-addressing': true,
      'com.apple.developer.kernel.increased-memory-limit': true,
    },
    infoPlist: {
      ...systemPrompts.en,
      CFBundleAllowMixedLocalizations: true,
      // "Open in" hands over a copy, so the user's own file is never touched.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Recordings and documents',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            'public.audio',
            'public.movie',
            'public.image',
            'public.plain-text',
            'com.adobe.pdf',
          ],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#08705F',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: SHARED_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  plugins: [
    ['expo-audio', { enableBackgroundRecording: true, enableBackgroundPlayback: true }],
    [
      'expo-build-properties',
      {
        android: {
          buildArchs: ['arm64-v8a', 'x86_64'],
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
          extraProguardRules: [
            '-keep class com.rnwhisper.** { *; }',
            '-keep class com.rnllama.** { *; }',
            '-dontwarn com.gemalto.jp2.**',
          ].join('\n'),
        },
      },
    ],
    'expo-iap',
    'expo-image-picker',
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: Object.keys(systemPrompts) }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
            // There is no rule for audio, which arrives as a file.
            supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: SHARED_MIME_TYPES,
          multipleShareMimeTypes: SHARED_MIME_TYPES,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F4F6F7',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0D1113' },
      },
    ],
    ['expo-sqlite', { enableFTS: true }],
    // The Adreno and Hexagon backends do not support the quantization of these models, so Android uses the CPU.
    ['llama.rn', { enableOpenCLAndHexagon: false }],
  ],
  extra: {
    modelManifest: readBuildManifest(environment.MODEL_MANIFEST ?? 'model-manifest.json'),
    modelServerUrl: readModelServerUrl(),
    storeProducts,
    eas: { projectId: environment.EAS_PROJECT_ID },
  },
};

export default withLargeHeap(config);

import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import * as expoIap from 'expo-iap';
import { openDatabaseAsync } from 'expo-sqlite';
import { initLlama } from 'llama.rn';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';
import { initWhisper, initWhisperVad } from 'whisper.rn/index';

import type { Adapters } from '../ports/Adapters';
import { createNativeZipArchiver } from './archive/nativeZipArchiver';
import { createAudioStudioDecoder } from './audio/audioStudioDecoder';
import { createExpoAudioPlayer } from './audio/expoAudioPlayer';
import { createExpoAudioRecorder } from './audio/expoAudioRecorder';
import { createExpoIapGateway } from './billing/expoIapGateway';
import type { StoreProducts } from './billing/storeProducts';
import { createHttpModelSource } from './download/httpModelSource';
import { createLlamaEmbedder } from './engines/llamaEmbedder';
import { createLlamaLanguageModel } from './engines/llamaLanguageModel';
import { createWhisperRecognizer } from './engines/whisperRecognizer';
import { createWhisperVoiceActivityDetector } from './engines/whisperVoiceActivityDetector';
import { resolvePath, resolveUri } from './files/appPaths';
import { expoFilePicker } from './files/expoFilePicker';
import { createExpoFileStore, createParentDirectory } from './files/expoFileStore';
import { createImageConverter } from './images/imageConverter';
import { createPdfTextExtractor } from './pdf/pdfTextExtractor';
import { createPdfViewer } from './pdf/PdfViewer';
import { createExpoShareReceiver } from './sharing/expoShareReceiver';
import { createExpoShareSheet } from './sharing/expoShareSheet';
import { createExpoSpeechSynthesizer } from './speech/expoSpeechSynthesizer';
import { createExpoSqlOpener } from './storage/expoSqlConnection';
import { createMmkvStore } from './storage/mmkvStore';
import { appLifecycle, deviceInfo, networkMonitor } from './system/deviceState';
import { expoAuthenticator } from './system/expoAuthenticator';
import {
  clipboard,
  clock,
  errorReporter,
  haptics,
  idGenerator,
  keepAwake,
  systemAppearance,
  urlOpener,
} from './system/systemServices';

/** The `extra` field of app.config.ts. */
interface BuildConfiguration {
  modelManifest: unknown;
  modelServerUrl: string;
  storeProducts: StoreProducts;
}

/** Android's cloud backup is turned off in app.config.ts. iOS needs a flag on the directory. */
function excludeFilesFromCloudBackup(): void {
  if (Platform.OS !== 'ios') return;
  blobUtil.ios
    .excludeFromBackupKey(resolvePath('.'))
    .catch((error) => errorReporter.report(error, 'exclude from cloud backup'));
}

export function createPhoneAdapters(): Adapters {
  const { modelManifest, modelServerUrl, storeProducts } = Constants.expoConfig?.extra as BuildConfiguration;
  excludeFilesFromCloudBackup();

  return {
    appLifecycle,
    audioDecoder: createAudioStudioDecoder({ resolveUri }),
    audioPlayer: createExpoAudioPlayer(resolveUri),
    audioRecorder: createExpoAudioRecorder(),
    authenticator: expoAuthenticator,
    clipboard,
    clock,
    deviceInfo,
    embedder: createLlamaEmbedder(initLlama, resolvePath),
    errorReporter,
    filePicker: expoFilePicker,
    fileStore: createExpoFileStore(blobUtil.fs),
    haptics,
    idGenerator,
    imageConverter: createImageConverter(resolveUri),
    keepAwake,
    keyValueStore: createMmkvStore(),
    languageModel: createLlamaLanguageModel(initLlama, resolvePath),
    modelSource: createHttpModelSource({ fetch, manifest: modelManifest, serverUrl: modelServerUrl }),
    networkMonitor,
    openSqlConnection: createExpoSqlOpener({
      openDatabase: openDatabaseAsync,
      resolvePath,
      createParentDirectory,
    }),
    pdfTextExtractor: createPdfTextExtractor(resolvePath),
    PdfViewer: createPdfViewer(resolveUri),
    purchaseGateway: createExpoIapGateway(expoIap, Platform.OS === 'ios' ? 'apple' : 'google', storeProducts),
    shareReceiver: createExpoShareReceiver(),
    shareSheet: createExpoShareSheet(),
    speechRecognizer: createWhisperRecognizer(initWhisper, resolvePath),
    speechSynthesizer: createExpoSpeechSynthesizer(),
    systemAppearance,
    urlOpener,
    voiceActivityDetector: createWhisperVoiceActivityDetector(initWhisperVad, resolvePath),
    zipArchiver: createNativeZipArchiver(resolvePath),
  };
}

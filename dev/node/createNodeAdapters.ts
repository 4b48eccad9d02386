import { randomUUID } from 'node:crypto';

import type { Adapters } from '../../src/ports/Adapters';
import { createFakeAudioDecoder } from '../fakes/audioDecoder';
import { createFakeAudioPlayer } from '../fakes/audioPlayer';
import { createFakeAudioRecorder } from '../fakes/audioRecorder';
import { createFakeClock } from '../fakes/clock';
import { createFakeAppLifecycle, createFakeDeviceInfo, createFakeNetworkMonitor } from '../fakes/deviceState';
import { createFakeEmbedder } from '../fakes/embedder';
import { createFakeFilePicker, createFakeShareReceiver, createFakeShareSheet } from '../fakes/fileExchange';
import { createFakeImageConverter } from '../fakes/imageConverter';
import { createFakeLanguageModel } from '../fakes/languageModel';
import { createFakeModelSource } from '../fakes/modelSource';
import { createFakePurchaseGateway } from '../fakes/purchaseGateway';
import { createFakeSpeechRecognizer } from '../fakes/speechRecognizer';
import { createFakeSpeechSynthesizer } from '../fakes/speechSynthesizer';
import {
  createFakeAuthenticator,
  createFakeClipboard,
  createFakeErrorReporter,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeKeyValueStore,
  createFakeSystemAppearance,
  createFakeUrlOpener,
} from '../fakes/systemServices';
import { createFakeVoiceActivityDetector } from '../fakes/voiceActivityDetector';
import { createFakeZipArchiver } from '../fakes/zipArchiver';
import { createNodeSqlOpener } from './nodeSqlConnection';
import { createNodeFileStore } from './nodeFileStore';
import { createNodePdfTextExtractor } from './nodePdfTextExtractor';

export type NodeAdapters = ReturnType<typeof createNodeAdapters>;

const START_TIME = new Date(2027, 0, 11, 9, 41).getTime();

/** Real SQLite and real files under `rootDirectory`, and a fake for every other port. */
export function createNodeAdapters(rootDirectory: string) {
  const clock = createFakeClock(START_TIME);
  const fileStore = createNodeFileStore(rootDirectory);
  const keyValueStore = createFakeKeyValueStore();
  const networkMonitor = createFakeNetworkMonitor();
  const adapters = {
    appLifecycle: createFakeAppLifecycle(),
    audioDecoder: createFakeAudioDecoder(fileStore),
    audioPlayer: createFakeAudioPlayer({ clock, fileStore }),
    audioRecorder: createFakeAudioRecorder({ clock, fileStore }),
    authenticator: createFakeAuthenticator(),
    clipboard: createFakeClipboard(),
    clock,
    deviceInfo: createFakeDeviceInfo(),
    embedder: createFakeEmbedder(),
    errorReporter: createFakeErrorReporter(),
    filePicker: createFakeFilePicker(),
    fileStore,
    haptics: createFakeHaptics(),
    idGenerator: { createId: (): string => randomUUID() },
    imageConverter: createFakeImageConverter(fileStore),
    keepAwake: createFakeKeepAwake(),
    keyValueStore,
    languageModel: createFakeLanguageModel(),
    modelSource: createFakeModelSource({ networkMonitor }),
    networkMonitor,
    openSqlConnection: createNodeSqlOpener(fileStore.resolvePath),
    pdfTextExtractor: createNodePdfTextExtractor(fileStore),
    purchaseGateway: createFakePurchaseGateway({ clock, keyValueStore }),
    shareReceiver: createFakeShareReceiver(),
    shareSheet: createFakeShareSheet(fileStore),
    speechRecognizer: createFakeSpeechRecognizer(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    systemAppearance: createFakeSystemAppearance(),
    urlOpener: createFakeUrlOpener(),
    voiceActivityDetector: createFakeVoiceActivityDetector(),
    zipArchiver: createFakeZipArchiver(fileStore),
  };
  const PdfViewer: Adapters['PdfViewer'] = () => null;
  return { ...adapters, PdfViewer } satisfies Adapters;
}

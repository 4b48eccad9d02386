import type { Adapters } from '../../src/ports/Adapters';
import type { Controls } from '../controls';
import { createFakeAppLifecycle, createFakeDeviceInfo, createFakeNetworkMonitor } from '../fakes/deviceState';
import { createFakeEmbedder } from '../fakes/embedder';
import { createFakeShareReceiver } from '../fakes/fileExchange';
import { createFakeLanguageModel } from '../fakes/languageModel';
import { createFakeModelSource } from '../fakes/modelSource';
import { createPdfJsExtractor } from '../fakes/pdfJsExtractor';
import { createFakePurchaseGateway } from '../fakes/purchaseGateway';
import { createFakeSpeechRecognizer } from '../fakes/speechRecognizer';
import {
  createFakeAuthenticator,
  createFakeClipboard,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeSystemAppearance,
  createFakeUrlOpener,
} from '../fakes/systemServices';
import { createFakeVoiceActivityDetector } from '../fakes/voiceActivityDetector';
import { createFakeZipArchiver } from '../fakes/zipArchiver';
import { createAudioElementPlayer } from './audioElementPlayer';
import { createSelectableVoices } from './browserVoices';
import { createCanvasImageConverter } from './canvasImageConverter';
import { createDownloadShareSheet, createFileInputPicker } from './fileExchange';
import { createLocalStorageStore } from './localStorageStore';
import { createMicrophoneRecorder } from './microphoneRecorder';
import { createOffsetClock } from './offsetClock';
import { createOpfsFileStore } from './opfsFileStore';
import { createPdfJsViewer } from './PdfJsViewer';
import { getPdfDocument } from './publicModules';
import { createWasmSqlOpener } from './wasmSqlConnection';
import { createWebAudioDecoder } from './webAudioDecoder';

export type BrowserAdapters = ReturnType<typeof createBrowserAdapters>;

const FREE_BYTES = { free: 43_200_000_000, low: 480_000_000, full: 0 };
const ENGINE_DELAYS = {
  realistic: { wordDelayMs: 35, windowDelayMs: 1200 },
  instant: { wordDelayMs: 0, windowDelayMs: 0 },
};

/** Real SQLite, files, audio and PDFs in the browser, and the shared fakes for every other port. */
export function createBrowserAdapters({ getValues }: Controls) {
  const clock = createOffsetClock(() => getValues().clockOffsetMs);
  const fileStore = createOpfsFileStore(() => FREE_BYTES[getValues().storage]);
  const keyValueStore = createLocalStorageStore();
  const networkMonitor = createFakeNetworkMonitor();
  const { wordDelayMs, windowDelayMs } = ENGINE_DELAYS[getValues().speed];
  return {
    appLifecycle: createFakeAppLifecycle(),
    audioDecoder: createWebAudioDecoder(fileStore),
    audioPlayer: createAudioElementPlayer(fileStore),
    audioRecorder: createMicrophoneRecorder(fileStore, () => getValues().microphone),
    authenticator: createFakeAuthenticator(),
    clipboard: createFakeClipboard(),
    clock,
    deviceInfo: createFakeDeviceInfo({ locales: [...navigator.languages] }),
    embedder: createFakeEmbedder(),
    errorReporter: { report: (error, operationName) => console.error(operationName, error) },
    filePicker: createFileInputPicker(fileStore),
    fileStore,
    haptics: createFakeHaptics(),
    idGenerator: { createId: (): string => crypto.randomUUID() },
    imageConverter: createCanvasImageConverter(fileStore),
    keepAwake: createFakeKeepAwake(),
    keyValueStore,
    languageModel: createFakeLanguageModel({ wordDelayMs }),
    modelSource: createFakeModelSource({ networkMonitor }),
    networkMonitor,
    openSqlConnection: createWasmSqlOpener(fileStore),
    pdfTextExtractor: createPdfJsExtractor(fileStore, getPdfDocument),
    PdfViewer: createPdfJsViewer(fileStore),
    purchaseGateway: createFakePurchaseGateway({ clock, keyValueStore }),
    shareReceiver: createFakeShareReceiver(),
    shareSheet: createDownloadShareSheet(fileStore),
    speechRecognizer: createFakeSpeechRecognizer({ windowDelayMs }),
    speechSynthesizer: createSelectableVoices(() => getValues().voices),
    systemAppearance: createFakeSystemAppearance(),
    urlOpener: createFakeUrlOpener(),
    voiceActivityDetector: createFakeVoiceActivityDetector(),
    zipArchiver: createFakeZipArchiver(fileStore),
  } satisfies Adapters;
}

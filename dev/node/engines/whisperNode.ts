import { createRequire } from 'node:module';

import type { TranscribeOptions, TranscribeResult, VadOptions, VadSegment } from 'whisper.rn/index';

import type { InitWhisper } from '../../../src/adapters/engines/whisperRecognizer';
import type { InitWhisperVad } from '../../../src/adapters/engines/whisperVoiceActivityDetector';

interface NativeWhisperModule {
  WhisperContext: {
    new (options: object): {
      transcribeData(
        pcm: ArrayBuffer,
        options: TranscribeOptions,
      ): { stop(): Promise<void>; promise: Promise<TranscribeResult> };
      release(): Promise<void>;
    };
    toggleNativeLog(isEnabled: boolean): void;
  };
  WhisperVadContext: new (options: object) => {
    detectSpeechData(pcm: ArrayBuffer, options: VadOptions): Promise<VadSegment[]>;
    release(): Promise<void>;
  };
}

/** The only installable build of whisper.node is the one for Linux on x64. */
export const IS_WHISPER_NODE_AVAILABLE = process.platform === 'linux' && process.arch === 'x64';

const MS_PER_CENTISECOND = 10;
const ABORTED_RESULT: TranscribeResult = { result: '', language: '', segments: [], isAborted: true };

// whisper.node 1.1.3 gives no signal when a stopped job's thread ends, and freeing its context before then aborts
// the process. These contexts are therefore never released or collected.
const stoppedContexts = new Set<object>();

function loadNativeModule(): NativeWhisperModule {
  const nativeModule = createRequire(__filename)('@fugood/node-whisper-linux-x64') as NativeWhisperModule;
  nativeModule.WhisperContext.toggleNativeLog(false);
  return nativeModule;
}

function convertToCentiseconds(result: TranscribeResult): TranscribeResult {
  const segments = result.segments.map(({ text, t0, t1 }) => ({
    text,
    t0: t0 / MS_PER_CENTISECOND,
    t1: t1 / MS_PER_CENTISECOND,
  }));
  return { ...result, segments };
}

/** whisper.node, with the behaviour of whisper.rn's `initWhisper`. */
export const initWhisper: InitWhisper = async ({ filePath }) => {
  const context = new (loadNativeModule().WhisperContext)({ filePath, useGpu: false });
  return {
    release: async () => (stoppedContexts.has(context) ? undefined : context.release()),
    transcribeData(pcm, options) {
      const job = context.transcribeData(pcm as ArrayBuffer, { language: 'en', maxThreads: 2, ...options });
      // whisper.node's promise never settles after stop().
      let resolveAborted = () => {};
      const aborted = new Promise<TranscribeResult>(
        (resolve) => (resolveAborted = () => resolve(ABORTED_RESULT)),
      );
      return {
        promise: Promise.race([job.promise.then(convertToCentiseconds), aborted]),
        async stop() {
          stoppedContexts.add(context);
          await job.stop();
          resolveAborted();
        },
      };
    },
  };
};

/** whisper.node, with the behaviour of whisper.rn's `initWhisperVad`. Both report centiseconds. */
export const initWhisperVad: InitWhisperVad = async (options) => {
  const context = new (loadNativeModule().WhisperVadContext)(options);
  return {
    detectSpeechData: (pcm, vadOptions = {}) => context.detectSpeechData(pcm as ArrayBuffer, vadOptions),
    release: () => context.release(),
  };
};

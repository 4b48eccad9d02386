import type { ContextOptions, WhisperContext } from 'whisper.rn/index';

import type { Recognition, RecognitionRequest, SpeechRecognizer } from '../../ports/SpeechRecognizer';
import { convertTimeRange, copyToPcmBuffer } from './whisperConversions';

type RecognizerContext = Pick<WhisperContext, 'transcribeData' | 'release'>;

export type InitWhisper = (options: ContextOptions) => Promise<RecognizerContext>;

function createAbortError(): Error {
  return Object.assign(new Error('The transcription was aborted'), { name: 'AbortError' });
}

async function transcribe(
  context: RecognizerContext,
  { samples, language, prompt, temperature, signal }: RecognitionRequest,
): Promise<Recognition> {
  if (signal.aborted) throw createAbortError();
  const job = context.transcribeData(copyToPcmBuffer(samples), {
    // An omitted language means English, although the option's comment says 'auto'.
    language: language ?? 'auto',
    translate: false,
    prompt,
    temperature,
    // The caller decides on retries. The engine's own would decode a window up to six times.
    temperatureInc: 0,
  });
  const stopJob = () => void job.stop();
  signal.addEventListener('abort', stopJob);
  const result = await job.promise.finally(() => signal.removeEventListener('abort', stopJob));
  // A stopped job resolves with partial segments, and a job that was stopped before it began runs to its end.
  if (result.isAborted || signal.aborted) throw createAbortError();
  return {
    language: language ?? result.language,
    segments: result.segments.map((segment) => ({
      ...convertTimeRange(segment, samples),
      text: segment.text,
    })),
  };
}

export function createWhisperRecognizer(
  initWhisper: InitWhisper,
  resolvePath: (relativePath: string) => string,
): SpeechRecognizer {
  return {
    async load(modelPath) {
      // The catalog has no Core ML encoder. Android ignores useGpu.
      const context = await initWhisper({
        filePath: resolvePath(modelPath),
        useGpu: true,
        useCoreMLIos: false,
      });
      return { transcribe: (request) => transcribe(context, request), unload: () => context.release() };
    },
  };
}

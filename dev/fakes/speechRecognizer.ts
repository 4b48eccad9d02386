import { throwIfAborted } from '../../src/core/runtime/abort';
import { getDurationMs } from '../../src/core/speech/pcm';
import type {
  Recognition,
  RecognitionRequest,
  RecognizedSegment,
  SpeechRecognizer,
} from '../../src/ports/SpeechRecognizer';
import { findLectureSentences } from '../samples/lecture/findLectureSentences';

const NOTICE_DURATION_MS = 8000;
/** A window holds at most four, all different, so that they do not read as a repetition loop. */
const NOTICES = [
  'No speech model is loaded in this preview, so this text is a stand-in.',
  'On a phone, Whisper writes what was said here.',
  'The times are real, and follow the sound in this recording.',
  'Only the sample lecture is recognized without a speech model.',
];

type RecognitionScript = (request: RecognitionRequest) => Recognition;

/** Divides the duration of `samples` evenly among `texts`. */
function spreadTexts(texts: string[], samples: Int16Array): RecognizedSegment[] {
  const getBoundaryMs = (index: number) => Math.round((getDurationMs(samples) * index) / texts.length);
  return texts.map((text, index) => ({
    text,
    startMs: getBoundaryMs(index),
    endMs: getBoundaryMs(index + 1),
  }));
}

function recognizeLectureOrNotify({ samples, language }: RecognitionRequest): Recognition {
  const sentences = findLectureSentences(samples);
  const notices = NOTICES.slice(0, Math.ceil(getDurationMs(samples) / NOTICE_DURATION_MS));
  return {
    language: language ?? 'en',
    segments: sentences.length > 0 ? sentences : spreadTexts(notices, samples),
  };
}

function waitUnlessAborted(promise: Promise<unknown>, signal: AbortSignal): Promise<unknown> {
  throwIfAborted(signal);
  return Promise.race([promise, new Promise((resolve) => signal.addEventListener('abort', resolve))]);
}

/** Recognizes the sample lecture. For other audio it writes timed sentences that say that no model is loaded. */
export function createFakeSpeechRecognizer({ windowDelayMs = 0 } = {}) {
  const requests: RecognitionRequest[] = [];
  const scripts: RecognitionScript[] = [];
  let hold: { requestIndex: number; notifyHeld(): void; released: Promise<void> } | null = null;

  async function transcribe(request: RecognitionRequest): Promise<Recognition> {
    const requestIndex = requests.push(request) - 1;
    if (hold && requestIndex >= hold.requestIndex) {
      hold.notifyHeld();
      await waitUnlessAborted(hold.released, request.signal);
    }
    if (windowDelayMs > 0) {
      await waitUnlessAborted(new Promise((resolve) => setTimeout(resolve, windowDelayMs)), request.signal);
    }
    throwIfAborted(request.signal);
    return (scripts.shift() ?? recognizeLectureOrNotify)(request);
  }

  const speechRecognizer: SpeechRecognizer = { load: async () => ({ transcribe, unload: async () => {} }) };

  return {
    ...speechRecognizer,
    requests,
    /** Scripts the next result as one segment over the whole window. */
    enqueueText(text: string, language = 'en'): void {
      scripts.push(({ samples }) => ({ language, segments: spreadTexts([text], samples) }));
    },
    enqueueRecognition: (recognition: Recognition) => void scripts.push(() => recognition),
    /** Fails the request that follows `successCount` further unscripted ones. */
    failNextRecognition(successCount = 0): void {
      scripts.push(...Array<RecognitionScript>(successCount).fill(recognizeLectureOrNotify), () => {
        throw new Error('Injected recognition failure');
      });
    },
    /**
     * Lets `passCount` requests finish, then suspends requests until they are aborted or the result is called.
     * Its `held` property resolves once a request is suspended.
     */
    holdRecognitions(passCount = 0) {
      let release = () => {};
      let notifyHeld = () => {};
      const held = new Promise<void>((resolve) => (notifyHeld = resolve));
      const released = new Promise<void>((resolve) => (release = resolve));
      hold = { requestIndex: requests.length + passCount, notifyHeld, released };
      return Object.assign(release, { held });
    },
  };
}

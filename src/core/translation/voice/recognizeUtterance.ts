import type { InferenceScheduler, JobOptions } from '../../models/InferenceScheduler';
import { retryAfterInterruption } from '../../models/retryAfterInterruption';
import { sliceSamples } from '../../speech/pcm';
import { recognizeWindow } from '../../speech/recognizeWindow';
import { SPEECH_DETECTION_OPTIONS } from '../../speech/speechDetection';
import { getScriptPrompt, getWhisperLanguage } from '../../speech/speechLanguages';
import { getSentenceSeparator, type LanguageCode } from '../languages';

/** Resolves with an empty string if nothing was heard. Whisper invents text for silence, so it never receives any. */
export async function recognizeUtterance(
  inference: InferenceScheduler,
  samples: Int16Array,
  language: LanguageCode,
  signal: AbortSignal,
): Promise<string> {
  const jobOptions: JobOptions = { priority: 'interactive', signal };
  const speechRanges = await retryAfterInterruption(() =>
    inference.withVoiceActivityDetector(jobOptions, (detector) =>
      detector.detectSpeech(samples, SPEECH_DETECTION_OPTIONS),
    ),
  );
  const firstRange = speechRanges.at(0);
  const lastRange = speechRanges.at(-1);
  if (!firstRange || !lastRange) return '';

  const { segments } = await retryAfterInterruption(() =>
    inference.withSpeechRecognizer(jobOptions, (recognizer, jobSignal) =>
      recognizeWindow(recognizer, {
        samples: sliceSamples(samples, firstRange.startMs, lastRange.endMs),
        language: getWhisperLanguage(language),
        prompt: getScriptPrompt(language),
        signal: jobSignal,
      }),
    ),
  );
  return segments.map((segment) => segment.text).join(getSentenceSeparator(language));
}

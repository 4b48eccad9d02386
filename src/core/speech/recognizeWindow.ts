import type { LoadedSpeechRecognizer, Recognition, RecognitionRequest } from '../../ports/SpeechRecognizer';
import { removeNonSpeechTags } from './nonSpeechTags';
import { hasRepetitionLoop } from './repetition';

/** Greedy decoding first. Sampling is what breaks a repetition loop. */
const ATTEMPT_TEMPERATURES = [0, 0.4];

export interface WindowRecognition extends Recognition {
  /** Every attempt looped. `segments` is empty. */
  isUnclear: boolean;
}

/** Recognizes at most 30 s of speech. The segments are trimmed, not empty, and free of non-speech tags. */
export async function recognizeWindow(
  recognizer: Pick<LoadedSpeechRecognizer, 'transcribe'>,
  request: Omit<RecognitionRequest, 'temperature'>,
): Promise<WindowRecognition> {
  let language = '';
  for (const temperature of ATTEMPT_TEMPERATURES) {
    const recognition = await recognizer.transcribe({ ...request, temperature });
    language = recognition.language;
    const segments = recognition.segments
      .map((segment) => ({ ...segment, text: removeNonSpeechTags(segment.text) }))
      .filter((segment) => segment.text !== '');
    const text = segments.map((segment) => segment.text).join(' ');
    if (!hasRepetitionLoop(text)) return { language, segments, isUnclear: false };
  }
  return { language, segments: [], isUnclear: true };
}

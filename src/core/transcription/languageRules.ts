import { getScriptPrompt, getWhisperLanguage } from '../speech/speechLanguages';
import type { TranscriptionOptions } from './TranscriptionService';

/** Detection costs a further encoder pass, so it stops once this many windows agree. */
const DETECTION_WINDOW_COUNT = 3;

/** Returns the chosen language or the one that all of `detectedLanguages` agree on. Null means several or none. */
export function getRecordingLanguage(
  languageOption: string,
  detectedLanguages: readonly string[],
): string | null {
  if (languageOption === 'mixed') return null;
  if (languageOption !== 'auto') return languageOption;
  return new Set(detectedLanguages).size === 1 ? detectedLanguages[0]! : null;
}

/** Returns the Whisper language for the next window, or null to detect it. */
export function getWindowLanguage(
  languageOption: string,
  detectedLanguages: readonly string[],
): string | null {
  if (languageOption === 'auto' && detectedLanguages.length < DETECTION_WINDOW_COUNT) return null;
  const language = getRecordingLanguage(languageOption, detectedLanguages);
  return language && getWhisperLanguage(language);
}

export function addDetectedLanguage(detectedLanguages: readonly string[], language: string): string[] {
  return [...detectedLanguages, language].slice(0, DETECTION_WINDOW_COUNT);
}

/** The script prompt comes last, because Whisper drops the start of a prompt that is too long. */
export function buildRecognitionPrompt({ language, vocabulary }: TranscriptionOptions): string {
  const terms = vocabulary
    .split(/[\n,;，、；]/)
    .map((term) => term.trim())
    .filter((term) => term !== '');
  const vocabularyPrompt = terms.length > 0 ? `${terms.join(', ')}.` : '';
  return `${vocabularyPrompt} ${getScriptPrompt(language)}`.trim();
}

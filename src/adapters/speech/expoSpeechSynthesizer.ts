import * as Speech from 'expo-speech';

import type { SpeechSynthesizer, Voice } from '../../ports/SpeechSynthesizer';
import { applyPlaybackMode } from '../audio/audioMode';

/** Android leaves the request pending if its engine never initializes. */
const LIST_TIMEOUT_MS = 10_000;
/** `Speech.speak` discards the native promise, so a refused utterance fires no callback. */
const START_TIMEOUT_MS = 10_000;
/** Slower than any voice. An utterance that an interruption suspends fires no callback either. */
const END_TIMEOUT_MS_PER_CHARACTER = 500;

/** The library reports no offline flag. Android's engines name their server voices, as in `es-es-x-eea-network`. */
const NETWORK_VOICE = /network/i;
/** Apple's novelty and Eloquence voices, and Android's aliases for an engine's default voice. */
const LAST_RESORT_VOICE = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\.|-language$/;

function rankVoice({ identifier, quality }: Speech.Voice): number {
  if (LAST_RESORT_VOICE.test(identifier)) return 2;
  return quality === Speech.VoiceQuality.Enhanced ? 0 : 1;
}

function listSystemVoices(): Promise<Speech.Voice[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No voice list within ${LIST_TIMEOUT_MS} ms`)),
      LIST_TIMEOUT_MS,
    );
    void Speech.getAvailableVoicesAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function listOfflineVoices(): Promise<Voice[]> {
  return (await listSystemVoices())
    .filter((voice) => !NETWORK_VOICE.test(voice.identifier))
    .sort((a, b) => rankVoice(a) - rankVoice(b))
    .map(({ identifier, language }) => ({ id: identifier, language }));
}

/** Android refuses text over `maxSpeechInputLength`. Cuts after the last space or Chinese full stop that fits. */
function splitIntoUtterances(text: string): string[] {
  const maxLength = Speech.maxSpeechInputLength;
  if (text.length <= maxLength) return [text];
  const end =
    Math.max(...[' ', '\n', '。'].map((mark) => text.lastIndexOf(mark, maxLength - 1))) + 1 || maxLength;
  return [text.slice(0, end), ...splitIntoUtterances(text.slice(end))];
}

/** Resolves with false if the utterance was stopped. */
function speakUtterance(text: string, voice: Voice, signal: AbortSignal): Promise<boolean> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<boolean>((resolve, reject) => {
    function restartTimer(eventName: string, timeoutMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        const error = new Error(`voice (${voice.id}) fired no ${eventName} event within ${timeoutMs} ms`);
        // The utterance would otherwise block the native queue.
        Speech.stop().catch(reject);
        reject(error);
      }, timeoutMs);
    }

    // An utterance that is stopped before it starts fires no callback on iOS.
    signal.addEventListener('abort', () => resolve(false));
    restartTimer('start', START_TIMEOUT_MS);
    Speech.speak(text, {
      voice: voice.id,
      // Android passes this to Locale(language), which does not parse a region.
      language: voice.language.replace(/[-_].*/, ''),
      onStart() {
        if (!signal.aborted)
          restartTimer('end', START_TIMEOUT_MS + text.length * END_TIMEOUT_MS_PER_CHARACTER);
      },
      onDone: () => resolve(true),
      onStopped: () => resolve(false),
      // Android's error event has no message.
      onError: () => reject(new Error(`voice (${voice.id}) failed to speak`)),
    });
  }).finally(() => clearTimeout(timer));
}

export function createExpoSpeechSynthesizer(): SpeechSynthesizer {
  let controller = new AbortController();

  return {
    listOfflineVoices,
    async speak(text, voice) {
      controller = new AbortController();
      const { signal } = controller;
      // Android replaces an unknown voice with its default one, which may send the text to a server.
      if (!(await listOfflineVoices()).some(({ id }) => id === voice.id)) {
        throw new Error(`voice (${voice.id}) is not an installed offline voice`);
      }
      // iOS speaks through the app's audio session, which the silent switch mutes by default.
      await applyPlaybackMode();

      for (const utterance of splitIntoUtterances(text)) {
        if (signal.aborted || !(await speakUtterance(utterance, voice, signal))) return;
      }
    },
    stop() {
      controller.abort();
      return Speech.stop();
    },
  };
}

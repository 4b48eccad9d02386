import type { InferenceScheduler } from '../models/InferenceScheduler';
import { retryAfterInterruption } from '../models/retryAfterInterruption';
import { throwIfAborted } from '../runtime/abort';
import { findOutputDefect, hasWords } from './findOutputDefect';
import { getSentenceSeparator, type LanguagePair } from './languages';
import { buildTranslationPrompt, parseTranslation } from './prompts';
import { splitIntoParts } from './splitIntoParts';

/** The retry samples more freely, or it would repeat the rejected output. */
const ATTEMPTS = [
  { temperature: 0.1, isRetry: false },
  { temperature: 0.5, isRetry: true },
];

/** Chinese into Hindi needs the most tokens per source character. */
const MAX_TOKENS_PER_CHARACTER = 5;
const BASE_TOKEN_COUNT = 64;

export interface GenerationOptions {
  signal: AbortSignal;
  /** Receives the whole output so far. It shrinks when a part starts again. */
  onOutput(output: string): void;
}

function completePart(
  inference: InferenceScheduler,
  text: string,
  pair: LanguagePair,
  { temperature, isRetry, signal, onOutput }: GenerationOptions & (typeof ATTEMPTS)[number],
) {
  return inference.withLanguageModel({ priority: 'interactive', signal }, async (engine, jobSignal) => {
    let streamedText = '';
    const completion = await engine.complete({
      messages: buildTranslationPrompt(text, pair, isRetry),
      maxTokenCount: BASE_TOKEN_COUNT + text.length * MAX_TOKENS_PER_CHARACTER,
      temperature,
      onText(delta) {
        streamedText += delta;
        onOutput(parseTranslation(streamedText, text));
      },
      signal: jobSignal,
    });
    throwIfAborted(jobSignal);
    return completion;
  });
}

async function translatePart(
  inference: InferenceScheduler,
  text: string,
  pair: LanguagePair,
  options: GenerationOptions,
): Promise<string | null> {
  if (!hasWords(text)) return text;
  for (const attempt of ATTEMPTS) {
    const completion = await retryAfterInterruption(() =>
      completePart(inference, text, pair, { ...options, ...attempt }),
    );
    const output = parseTranslation(completion.text, text);
    if (completion.finishReason === 'stop' && !findOutputDefect(text, output, pair)) return output;
    options.onOutput('');
  }
  return null;
}

/** Translates `text` part by part. Resolves with null if both attempts at any part are rejected. */
export async function generateTranslation(
  inference: InferenceScheduler,
  text: string,
  pair: LanguagePair,
  { signal, onOutput }: GenerationOptions,
): Promise<string | null> {
  let output = '';
  for (const [index, part] of splitIntoParts(text).entries()) {
    const startsLine = index === 0 || part.precedingSpace.includes('\n');
    const prefix = output + (startsLine ? part.precedingSpace : getSentenceSeparator(pair.to));
    const partOutput = await translatePart(inference, part.text, pair, {
      signal,
      onOutput: (partialOutput) => onOutput(prefix + partialOutput),
    });
    if (partOutput === null) return null;
    output = prefix + partOutput;
  }
  return output;
}

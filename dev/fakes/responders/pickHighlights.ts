import { HIGHLIGHT_SYSTEM_PROMPT } from '../../../src/core/highlights/highlightPrompt';
import type { CompletionRequest } from '../../../src/ports/LanguageModel';

const KEY_PHRASE = /\b(key|important|is the process|during|never|due|decided|deadline|must|remember)/gi;

function scoreSentence(sentence: string): number {
  return (sentence.match(KEY_PHRASE)?.length ?? 0) * 100 + Math.min(sentence.length, 99);
}

/** Picks the sentences with the most key phrases, and then the longest. */
export function pickHighlights({ messages }: CompletionRequest): string | null {
  const [systemMessage, userMessage] = messages;
  if (systemMessage?.text !== HIGHLIGHT_SYSTEM_PROMPT || !userMessage) return null;
  const pickCount = Number(/(\d+)\.$/.exec(userMessage.text)?.[1]);
  const sentenceNumbers = [...userMessage.text.matchAll(/^\[(\d+)\] (.*)$/gm)]
    .sort((a, b) => scoreSentence(b[2]!) - scoreSentence(a[2]!))
    .slice(0, pickCount)
    .map((match) => Number(match[1]));
  return JSON.stringify({ sentenceNumbers });
}

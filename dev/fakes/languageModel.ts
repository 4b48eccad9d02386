import type { Completion, CompletionRequest, LanguageModel } from '../../src/ports/LanguageModel';
import { answerQuestion } from './responders/answerQuestion';
import { pickHighlights } from './responders/pickHighlights';
import { readImageText } from './responders/readImageText';
import { translateText } from './responders/translateText';

/** Each responder returns null for a request that is not its task. */
const RESPONDERS = [readImageText, pickHighlights, translateText, answerQuestion];

function respondTo(request: CompletionRequest): Completion {
  for (const respond of RESPONDERS) {
    const text = respond(request);
    if (text !== null) return { text, finishReason: 'stop' };
  }
  throw new Error(`No responder accepts the prompt ${JSON.stringify(request.messages[0]?.text)}`);
}

/** Approximates a byte-pair tokenizer: four ASCII characters or one other character per token. */
export function estimateTokenCount(text: string): number {
  const otherCount = text.match(/\P{ASCII}/gu)?.length ?? 0;
  return Math.ceil((text.length - otherCount) / 4) + otherCount;
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    signal.addEventListener('abort', () => resolve());
  });
}

/** Streams rule-based output word by word. */
export function createFakeLanguageModel({ wordDelayMs = 0 } = {}) {
  const requests: CompletionRequest[] = [];
  const scriptedResults: (Completion | Error)[] = [];
  let hold: { wordIndex: number; released: Promise<void> } | null = null;

  async function complete(request: CompletionRequest, contextTokenCount: number): Promise<Completion> {
    requests.push(request);
    const promptText = request.messages.map((message) => message.text).join('\n');
    if (estimateTokenCount(promptText) > contextTokenCount) return { text: '', finishReason: 'context_full' };
    const result = scriptedResults.shift() ?? respondTo(request);
    if (result instanceof Error) throw result;

    let text = '';
    for (const [wordIndex, word] of result.text.split(/(?<=\s)/).entries()) {
      if (hold?.wordIndex === wordIndex) await Promise.race([hold.released, waitForAbort(request.signal)]);
      if (wordDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, wordDelayMs));
      if (request.signal.aborted) return { text, finishReason: 'aborted' };
      text += word;
      request.onText?.(word);
    }
    return result;
  }

  const languageModel: LanguageModel = {
    load: async ({ contextTokenCount }) => ({
      complete: (request) => complete(request, contextTokenCount),
      countTokens: async (text) => estimateTokenCount(text),
      unload: async () => {},
    }),
  };

  return {
    ...languageModel,
    requests,
    enqueueCompletion(text: string, finishReason: Completion['finishReason'] = 'stop'): void {
      scriptedResults.push({ text, finishReason });
    },
    failNextCompletion: () => void scriptedResults.push(new Error('Injected completion failure')),
    /** Suspends completions before the word at `wordIndex`, until they are aborted or the result is called. */
    holdCompletions(wordIndex = 0): () => void {
      let release = () => {};
      hold = { wordIndex, released: new Promise((resolve) => (release = resolve)) };
      return release;
    },
  };
}

import type { InferenceScheduler } from '../models/InferenceScheduler';
import { retryAfterInterruption } from '../models/retryAfterInterruption';
import { throwIfAborted } from '../runtime/abort';
import type { Passage } from '../search/Passage';
import type { ActiveAnswer } from './activeAnswers';
import { fitPrompt } from './fitPrompt';
import { buildPrompt, type PromptContent } from './prompts';
import type { CitedText } from './Turn';

/** Low enough to stay with the passages, and above zero because greedy decoding makes small models loop. */
const TEMPERATURE = 0.3;

interface CompletionOptions {
  /** Called once the model is available, because a source can be deleted during the wait for it. */
  loadContent(): Promise<PromptContent>;
  maxTokenCount: number;
  activeAnswer: ActiveAnswer;
  signal: AbortSignal;
  parsePartial(output: string, promptPassages: readonly Passage[]): CitedText;
}

/** Streams one completion into `activeAnswer`. The result names the passages that fitted into the prompt. */
export function completePrompt(
  inference: InferenceScheduler,
  { loadContent, maxTokenCount, activeAnswer, signal, parsePartial }: CompletionOptions,
) {
  return retryAfterInterruption(() =>
    inference.withLanguageModel({ priority: 'interactive', signal }, async (engine, jobSignal) => {
      const fittedContent = await fitPrompt(engine, await loadContent(), maxTokenCount);
      const promptPassages = fittedContent.passages;
      let output = '';
      const appendOutput = (delta: string) => {
        output += delta;
        activeAnswer.streamText(() => parsePartial(output, promptPassages));
      };
      appendOutput('');
      activeAnswer.setProgress({ phase: 'reading', passages: promptPassages });

      const { text, finishReason } = await engine.complete({
        messages: buildPrompt(fittedContent),
        maxTokenCount,
        temperature: TEMPERATURE,
        onText: appendOutput,
        signal: jobSignal,
      });
      throwIfAborted(jobSignal);
      return { output: text, isTruncated: finishReason !== 'stop', promptPassages };
    }),
  );
}

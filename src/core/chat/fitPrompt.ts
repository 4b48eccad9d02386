import type { LanguageEngine } from '../models/InferenceScheduler';
import { buildPrompt, type PromptContent } from './prompts';

/** Covers the role tokens that the chat template adds. */
const TEMPLATE_TOKEN_COUNT = 48;

/**
 * Drops the oldest turns, then the last passages, until the prompt and `outputTokenCount` fit the context by the
 * model's own tokenizer. The first passage always stays.
 */
export async function fitPrompt(
  engine: Pick<LanguageEngine, 'countTokens' | 'contextTokenCount'>,
  content: PromptContent,
  outputTokenCount: number,
): Promise<PromptContent> {
  const { history, passages } = content;
  if (history.length === 0 && passages.length <= 1) return content;

  const messageTexts = buildPrompt(content).map(({ text }) => text);
  const promptTokenCount = (await engine.countTokens(messageTexts.join('\n'))) + TEMPLATE_TOKEN_COUNT;
  if (promptTokenCount + outputTokenCount <= engine.contextTokenCount) return content;

  const reduction = history.length > 0 ? { history: history.slice(1) } : { passages: passages.slice(0, -1) };
  return fitPrompt(engine, { ...content, ...reduction }, outputTokenCount);
}

// SKELETON: the owner replaces this file.
import type { CompletionRequest } from '../../../src/ports/LanguageModel';

export function pickHighlights(_request: CompletionRequest): string | null {
  return null;
}

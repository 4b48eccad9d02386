import type { CompletionRequest } from '../../../src/ports/LanguageModel';

/** The stand-in cannot see the image, and says so. */
export function readImageText({ messages }: CompletionRequest): string | null {
  if (!messages.some((message) => message.imagePath)) return null;
  return '[Stand-in] No vision model is loaded. On a phone, the text of the image appears here.';
}

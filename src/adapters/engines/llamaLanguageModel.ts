import type { CompletionParams, NativeCompletionResult, RNLlamaOAICompatibleMessage } from 'llama.rn';

import type { Completion, CompletionRequest, LanguageModel, PromptMessage } from '../../ports/LanguageModel';
import { escapeControlTokens, type InitLlama, type LlamaEngine } from './llamaContext';

type ResolvePath = (relativePath: string) => string;

/** llama.rn keeps sampling options from one call to the next, so every call passes all of them. */
const SAMPLING_PARAMS = { top_k: 20, top_p: 0.8, min_p: 0, penalty_repeat: 1, penalty_present: 0 };
/** Bounds the memory and the share of the context that one image takes. */
const MAX_IMAGE_TOKEN_COUNT = 1536;
/** The engine notices a stop only between batches of the prompt. Its default batch has 2,048 tokens. */
const BATCH_TOKEN_COUNT = 256;

function convertMessage(
  { role, text, imagePath }: PromptMessage,
  resolvePath: ResolvePath,
): RNLlamaOAICompatibleMessage {
  const escapedText = escapeControlTokens(text);
  if (!imagePath) return { role, content: escapedText };
  const imagePart = { type: 'image_url', image_url: { url: resolvePath(imagePath) } };
  return { role, content: [imagePart, { type: 'text', text: escapedText }] };
}

function createCompletionParams(request: CompletionRequest, resolvePath: ResolvePath): CompletionParams {
  const { jsonSchema: schema } = request;
  return {
    ...SAMPLING_PARAMS,
    messages: request.messages.map((message) => convertMessage(message, resolvePath)),
    n_predict: request.maxTokenCount,
    temperature: request.temperature,
    // llama.rn appends the template's stop strings to this array.
    stop: [],
    enable_thinking: false,
    // Keeps the template's empty <think> block out of `content`.
    reasoning_format: 'auto',
    ...(schema && { response_format: { type: 'json_schema', json_schema: { strict: true, schema } } }),
  };
}

function getFinishReason(result: NativeCompletionResult, signal: AbortSignal): Completion['finishReason'] {
  if (signal.aborted || result.interrupted) return 'aborted';
  if (result.context_full || result.truncated) return 'context_full';
  if (result.stopped_limit) return 'max_tokens';
  if (result.stopped_eos || result.stopped_word) return 'stop';
  // When llama_decode fails, as it does without memory or the GPU, llama.rn resolves with the text so far.
  throw new Error(`The engine stopped without a reason after ${result.text.length} characters`);
}

async function complete(
  engine: LlamaEngine,
  request: CompletionRequest,
  resolvePath: ResolvePath,
): Promise<Completion> {
  const { signal } = request;
  if (signal.aborted) return { text: '', finishReason: 'aborted' };
  const stopCompletion = () => void engine.stopCompletion();
  signal.addEventListener('abort', stopCompletion);
  try {
    const result = await engine.completion(createCompletionParams(request, resolvePath), ({ token }) => {
      // The engine forgets a stop that arrives while it formats the prompt, so the stop is repeated here.
      if (signal.aborted) stopCompletion();
      else if (token) request.onText?.(token);
    });
    // With a schema, `text` can hold a Markdown fence. `content` is absent when nothing was parsed.
    const text = (request.jsonSchema && result.content) || result.text;
    return { text, finishReason: getFinishReason(result, signal) };
  } catch (error) {
    // A prompt that alone exceeds the context rejects, instead of setting `context_full`.
    if (/Context is full|Not enough context space/.test(String(error))) {
      return { text: '', finishReason: 'context_full' };
    }
    throw error;
  } finally {
    signal.removeEventListener('abort', stopCompletion);
  }
}

async function loadProjector(engine: LlamaEngine, path: string): Promise<void> {
  try {
    const isLoaded = await engine.initMultimodal({ path, image_max_tokens: MAX_IMAGE_TOKEN_COUNT });
    if (!isLoaded) throw new Error(`The projector at path (${path}) could not be loaded`);
  } catch (error) {
    await engine.release();
    throw error;
  }
}

export function createLlamaLanguageModel(initLlama: InitLlama, resolvePath: ResolvePath): LanguageModel {
  return {
    async load({ modelPath, contextTokenCount, projectorPath }) {
      const engine = await initLlama({
        model: resolvePath(modelPath),
        n_ctx: contextTokenCount,
        n_batch: BATCH_TOKEN_COUNT,
        // Several sequences would divide n_ctx among them.
        n_parallel: 1,
        // Shifting would silently drop the start of a long prompt.
        ctx_shift: false,
      });
      if (projectorPath) await loadProjector(engine, resolvePath(projectorPath));
      return {
        complete: (request) => complete(engine, request, resolvePath),
        countTokens: async (text) => (await engine.tokenize(escapeControlTokens(text))).tokens.length,
        unload: () => engine.release(),
      };
    },
  };
}

import { createRequire } from 'node:module';
import { setImmediate } from 'node:timers/promises';

import type { LlamaCompletionOptions, LlamaContext, LlamaModelOptions } from '@fugood/llama.node/lib/binding';
import type { LlamaParallelAPI } from '@fugood/llama.node/lib/parallel';
import type { NativeCompletionResult, NativeTokenizeResult } from 'llama.rn';

import type { InitLlama } from '../../../src/adapters/engines/llamaContext';

type NodeContext = Pick<
  LlamaContext,
  'completion' | 'stopCompletion' | 'tokenize' | 'initMultimodal' | 'release'
> & { parallel: LlamaParallelAPI };

// The types of llama.node's entry point are TypeScript source that fails this project's compiler options.
const { loadModel } = createRequire(__filename)('@fugood/llama.node') as {
  loadModel(options: LlamaModelOptions): Promise<NodeContext>;
};

/** llama.node turns these samplers on by default, which makes even temperature 0 random. llama.rn does not. */
const PHONE_SAMPLING_DEFAULTS = { xtc_probability: 0, dry_multiplier: 0 };

/** llama.node can resolve while token callbacks are still queued. llama.rn delivers them first. */
async function waitUntilStable(getTokenCount: () => number): Promise<void> {
  let previousCount;
  do {
    previousCount = getTokenCount();
    // Two turns include one whole poll phase, in which Node runs queued native callbacks.
    await setImmediate();
    await setImmediate();
  } while (getTokenCount() !== previousCount);
}

/** llama.node, with the behaviour of llama.rn's `initLlama`. */
export const initLlama: InitLlama = async (params) => {
  const loadContext = () => loadModel({ n_threads: 2, ...params } as LlamaModelOptions);
  let context = await loadContext();
  let projectorOptions: { path: string } | null = null;
  let isCompleting = false;

  async function complete(options: LlamaCompletionOptions, onToken?: (data: { token: string }) => void) {
    try {
      return await context.completion(options, onToken);
    } catch (error) {
      if (!String(error).includes('Another completion is in progress')) throw error;
    }
    // llama.node stays busy after an over-long prompt, and after a completion that ends very quickly.
    await context.release();
    context = await loadContext();
    if (projectorOptions) context.initMultimodal(projectorOptions);
    return context.completion(options, onToken);
  }

  return {
    async completion(options, onToken) {
      if (isCompleting) throw new Error('Context is busy');
      isCompleting = true;
      const nodeOptions = { ...PHONE_SAMPLING_DEFAULTS, ...options } as LlamaCompletionOptions;
      let receivedTokenCount = 0;
      const result = await complete(nodeOptions, (data) => {
        receivedTokenCount += 1;
        onToken?.(data);
      }).finally(() => (isCompleting = false));
      await waitUntilStable(() => receivedTokenCount);
      // llama.rn rejects a prompt that alone exceeds the context.
      if (result.context_full && result.text === '') throw new Error('Context is full');
      // llama.node declares `stopped_limit` but sets `stopped_limited`.
      const isLimitReached = 'stopped_limited' in result && result.stopped_limited;
      return { ...result, stopped_limit: isLimitReached } as unknown as NativeCompletionResult;
    },
    stopCompletion: () => context.stopCompletion(),
    async tokenize(text) {
      const { tokens } = await context.tokenize(text);
      return { tokens: [...tokens] } as NativeTokenizeResult;
    },
    async initMultimodal(options) {
      projectorOptions = options;
      return context.initMultimodal(options);
    },
    release: () => context.release(),
    parallel: {
      enable: (config) => context.parallel.enable(config),
      async embedding(text) {
        const { requestId, promise } = await context.parallel.embedding(text);
        return { requestId, promise: promise.then(({ embedding }) => ({ embedding: [...embedding] })) };
      },
    },
  };
};

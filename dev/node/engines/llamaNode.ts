import { loadModel, type LlamaCompletionOptions, type LlamaModelOptions } from '@fugood/llama.node';
import type { NativeCompletionResult, NativeTokenizeResult } from 'llama.rn';

import type { InitLlama } from '../../../src/adapters/engines/llamaContext';

/** llama.node, with the behaviour of llama.rn's `initLlama`. */
export const initLlama: InitLlama = async (params) => {
  const loadContext = () => loadModel({ n_threads: 2, ...params } as LlamaModelOptions);
  let context = await loadContext();
  let projectorOptions: { path: string } | null = null;

  async function reloadContext(): Promise<void> {
    await context.release();
    context = await loadContext();
    if (projectorOptions) context.initMultimodal(projectorOptions);
  }

  return {
    async completion(options, onToken) {
      const result = await context.completion(options as LlamaCompletionOptions, onToken);
      // For a prompt that alone exceeds the context, llama.rn rejects. llama.node resolves, and stays busy.
      if (result.context_full && result.text === '') {
        await reloadContext();
        throw new Error('Context is full');
      }
      // llama.node declares `stopped_limit` but sets `stopped_limited`.
      const isLimitReached = 'stopped_limited' in result && result.stopped_limited;
      return { ...result, stopped_limit: isLimitReached } as unknown as NativeCompletionResult;
    },
    stopCompletion: () => context.stopCompletion(),
    async tokenize(text) {
      const result = await context.tokenize(text);
      return { ...result, tokens: [...result.tokens] } as NativeTokenizeResult;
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

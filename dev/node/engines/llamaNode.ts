import { loadModel, type LlamaCompletionOptions, type LlamaModelOptions } from '@fugood/llama.node';
import type { NativeCompletionResult, NativeTokenizeResult } from 'llama.rn';

import type { InitLlama } from '../../../src/adapters/engines/llamaContext';

/** llama.node, with the behaviour of llama.rn's `initLlama`. */
export const initLlama: InitLlama = async (params) => {
  const context = await loadModel({ n_threads: 2, ...params } as LlamaModelOptions);
  return {
    async completion(options, onToken) {
      const result = await context.completion(options as LlamaCompletionOptions, onToken);
      // llama.rn rejects a prompt that alone exceeds the context.
      if (result.context_full && result.text === '') throw new Error('Context is full');
      return result as unknown as NativeCompletionResult;
    },
    stopCompletion: () => context.stopCompletion(),
    async tokenize(text) {
      const result = await context.tokenize(text);
      return { ...result, tokens: [...result.tokens] } as NativeTokenizeResult;
    },
    initMultimodal: async (options) => context.initMultimodal({ ...options, use_gpu: false }),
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

import type { ContextParams, LlamaContext } from 'llama.rn';

/** The part of llama.rn's context that the adapters use. */
export interface LlamaEngine extends Pick<
  LlamaContext,
  'completion' | 'initMultimodal' | 'tokenize' | 'release'
> {
  /** llama.rn declares a promise but returns undefined. */
  stopCompletion(): unknown;
  parallel: Pick<LlamaContext['parallel'], 'enable' | 'embedding'>;
}

export type InitLlama = (params: ContextParams) => Promise<LlamaEngine>;

const CONTROL_TOKEN_START = /<(?=\||\/?think>|\/?tool_(?:call|response)>|__media__>)/g;
const ZERO_WIDTH_SPACE = '\u200b';

/** llama.rn tokenizes `<|im_end|>` and the like as control tokens wherever they occur, also in user text. */
export function escapeControlTokens(text: string): string {
  return text.replace(CONTROL_TOKEN_START, `<${ZERO_WIDTH_SPACE}`);
}

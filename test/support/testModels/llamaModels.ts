import { encodeGguf, type MetadataEntry } from './encodeGguf';
import { createRandomWeights, type Tensor } from './tensors';

export const LANGUAGE_MODEL_WIDTH = 64;

const FEED_FORWARD_WIDTH = 128;
const HEAD_COUNT = 2;
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };
const CONTROL_TOKENS = ['<|endoftext|>', '<|im_end|>', '<|im_start|>'];
const BYTE_TOKENS = Array.from(
  { length: 256 },
  (_value, byte) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
);
const TOKENS = [
  { text: '<unk>', type: TOKEN_TYPES.unknown },
  ...CONTROL_TOKENS.map((text) => ({ text, type: TOKEN_TYPES.control })),
  ...BYTE_TOKENS.map((text) => ({ text, type: TOKEN_TYPES.byte })),
  { text: '▁', type: TOKEN_TYPES.normal },
];

/** ChatML. Like Qwen3's template, it turns thinking off with an empty block. */
const CHAT_TEMPLATE = [
  '{% for message in messages %}<|im_start|>{{ message.role }}\n',
  '{% if message.reasoning_content %}<think>\n{{ message.reasoning_content }}\n</think>\n\n{% endif %}',
  '{{ message.content }}<|im_end|>\n{% endfor %}',
  '{% if add_generation_prompt %}<|im_start|>assistant\n',
  '{% if enable_thinking is false %}<think>\n\n</think>\n\n{% endif %}{% endif %}',
].join('');

function createTensors(shapes: Record<string, number[]>): Tensor[] {
  const getRandomWeight = createRandomWeights(0.2);
  return Object.entries(shapes).map(([name, shape]) => ({
    name,
    shape,
    getValue: /(norm|ln\d?)\.weight$/.test(name) ? () => 1 : getRandomWeight,
  }));
}

/** Only printable ASCII gets a non-zero logit, so unconstrained output is valid text that never ends. */
function createOutputTensor(width: number): Tensor {
  const getRandomWeight = createRandomWeights(0.2);
  const isPrintable = TOKENS.map(({ text }) => /^<0x(?!7F)[2-7].>$/.test(text));
  const getValue = (index: number) => (isPrintable[Math.floor(index / width)] ? getRandomWeight() : 0);
  return { name: 'output.weight', shape: [width, TOKENS.length], getValue };
}

/** A one-layer Qwen3 with one token per byte. `width` is also the length of its embeddings. */
export function createQwenModel(width: number): Buffer {
  const metadata: MetadataEntry[] = [
    ['general.architecture', 'string', 'qwen3'],
    ['qwen3.context_length', 'uint32', 4096],
    ['qwen3.embedding_length', 'uint32', width],
    ['qwen3.feed_forward_length', 'uint32', FEED_FORWARD_WIDTH],
    ['qwen3.block_count', 'uint32', 1],
    ['qwen3.attention.head_count', 'uint32', HEAD_COUNT],
    ['qwen3.attention.layer_norm_rms_epsilon', 'float32', 1e-5],
    ['tokenizer.ggml.model', 'string', 'llama'],
    ['tokenizer.ggml.tokens', 'string', TOKENS.map(({ text }) => text)],
    ['tokenizer.ggml.scores', 'float32', TOKENS.map(() => 0)],
    ['tokenizer.ggml.token_type', 'int32', TOKENS.map(({ type }) => type)],
    ['tokenizer.ggml.bos_token_id', 'uint32', 1],
    ['tokenizer.ggml.eos_token_id', 'uint32', 2],
    ['tokenizer.ggml.add_bos_token', 'bool', false],
    ['tokenizer.ggml.add_space_prefix', 'bool', false],
    ['tokenizer.chat_template', 'string', CHAT_TEMPLATE],
  ];
  const tensors = createTensors({
    'token_embd.weight': [width, TOKENS.length],
    'output_norm.weight': [width],
    'blk.0.attn_norm.weight': [width],
    'blk.0.attn_q.weight': [width, width],
    'blk.0.attn_k.weight': [width, width],
    'blk.0.attn_v.weight': [width, width],
    'blk.0.attn_output.weight': [width, width],
    'blk.0.attn_q_norm.weight': [width / HEAD_COUNT],
    'blk.0.attn_k_norm.weight': [width / HEAD_COUNT],
    'blk.0.ffn_norm.weight': [width],
    'blk.0.ffn_gate.weight': [width, FEED_FORWARD_WIDTH],
    'blk.0.ffn_up.weight': [width, FEED_FORWARD_WIDTH],
    'blk.0.ffn_down.weight': [FEED_FORWARD_WIDTH, width],
  });
  return encodeGguf(metadata, [...tensors, createOutputTensor(width)]);
}

/** An image projector for the model of `LANGUAGE_MODEL_WIDTH`, in the Gemma 3 layout, which is the smallest. */
export function createImageProjector(): Buffer {
  const [width, imageSize, patchSize] = [32, 32, 4];
  const metadata: MetadataEntry[] = [
    ['general.architecture', 'string', 'clip'],
    ['clip.projector_type', 'string', 'gemma3'],
    ['clip.has_vision_encoder', 'bool', true],
    ['clip.use_gelu', 'bool', true],
    ['clip.vision.embedding_length', 'uint32', width],
    ['clip.vision.feed_forward_length', 'uint32', FEED_FORWARD_WIDTH],
    ['clip.vision.projection_dim', 'uint32', LANGUAGE_MODEL_WIDTH],
    ['clip.vision.block_count', 'uint32', 1],
    ['clip.vision.attention.head_count', 'uint32', 1],
    ['clip.vision.attention.layer_norm_epsilon', 'float32', 1e-5],
    ['clip.vision.image_size', 'uint32', imageSize],
    ['clip.vision.patch_size', 'uint32', patchSize],
    ['clip.vision.image_mean', 'float32', [0.5, 0.5, 0.5]],
    ['clip.vision.image_std', 'float32', [0.5, 0.5, 0.5]],
  ];
  const tensors = createTensors({
    'v.patch_embd.weight': [patchSize, patchSize, 3, width],
    'v.position_embd.weight': [width, (imageSize / patchSize) ** 2],
    'v.blk.0.ln1.weight': [width],
    'v.blk.0.attn_q.weight': [width, width],
    'v.blk.0.attn_k.weight': [width, width],
    'v.blk.0.attn_v.weight': [width, width],
    'v.blk.0.attn_out.weight': [width, width],
    'v.blk.0.ln2.weight': [width],
    'v.blk.0.ffn_up.weight': [width, FEED_FORWARD_WIDTH],
    'v.blk.0.ffn_down.weight': [FEED_FORWARD_WIDTH, width],
    'mm.soft_emb_norm.weight': [width],
    'mm.input_projection.weight': [LANGUAGE_MODEL_WIDTH, width],
  });
  return encodeGguf(metadata, tensors);
}

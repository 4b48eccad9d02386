import { createRandomWeights, encodeFloat16, encodeFloat32, encodeInt32, type Tensor } from './tensors';

const GGML_MAGIC = 0x67676d6c;

const WIDTH = 32;
/** whisper.cpp infers the model type from the layer count; 4 means tiny. */
const LAYER_COUNT = 4;
const MEL_COUNT = 80;
const FFT_BIN_COUNT = 201;
const AUDIO_CONTEXT_LENGTH = 1500;
const TEXT_CONTEXT_LENGTH = 448;
const VOCABULARY_SIZE = 51865;
const TEXT_TOKEN_COUNT = 50257;
const SPACE_TOKEN_ID = 220;

function encodeText(text: string): Buffer {
  return Buffer.concat([encodeInt32(text.length), Buffer.from(text)]);
}

/** whisper.cpp expects float16 for matrices named `.weight` and for the STFT basis, and float32 otherwise. */
function encodeTensor(tensor: Tensor): Buffer {
  const { name, shape } = tensor;
  const isFloat16 = shape.length > 1 && /\.weight$|basis/.test(name);
  const header = encodeInt32(shape.length, name.length, Number(isFloat16), ...shape);
  return Buffer.concat([
    header,
    Buffer.from(name),
    isFloat16 ? encodeFloat16(tensor) : encodeFloat32(tensor),
  ]);
}

type Shapes = [name: string, shape: number[]][];

function listLayerShapes(name: string, shape: number[], biasShape = shape.slice(-1)): Shapes {
  return [
    [`${name}.weight`, shape],
    [`${name}.bias`, biasShape],
  ];
}

function listBlockShapes(stack: string, attentionNames: string[]): Shapes {
  return Array.from({ length: LAYER_COUNT }, (_value, index) => `${stack}.blocks.${index}`).flatMap(
    (block) => [
      ...listLayerShapes(`${block}.mlp_ln`, [WIDTH]),
      ...listLayerShapes(`${block}.mlp.0`, [WIDTH, 4 * WIDTH]),
      ...listLayerShapes(`${block}.mlp.2`, [4 * WIDTH, WIDTH]),
      ...attentionNames.flatMap((attention): Shapes => [
        ...listLayerShapes(`${block}.${attention}_ln`, [WIDTH]),
        ...listLayerShapes(`${block}.${attention}.query`, [WIDTH, WIDTH]),
        [`${block}.${attention}.key.weight`, [WIDTH, WIDTH]],
        ...listLayerShapes(`${block}.${attention}.value`, [WIDTH, WIDTH]),
        ...listLayerShapes(`${block}.${attention}.out`, [WIDTH, WIDTH]),
      ]),
    ],
  );
}

/** A multilingual Whisper with random weights, whose words are `w0`, `w1` and so on. */
export function createWhisperModel(): Buffer {
  const getRandomWeight = createRandomWeights(0.15);
  const shapes: Shapes = [
    ['encoder.positional_embedding', [WIDTH, AUDIO_CONTEXT_LENGTH]],
    ...listLayerShapes('encoder.conv1', [3, MEL_COUNT, WIDTH], [1, WIDTH]),
    ...listLayerShapes('encoder.conv2', [3, WIDTH, WIDTH], [1, WIDTH]),
    ...listLayerShapes('encoder.ln_post', [WIDTH]),
    ...listBlockShapes('encoder', ['attn']),
    ['decoder.positional_embedding', [WIDTH, TEXT_CONTEXT_LENGTH]],
    ['decoder.token_embedding.weight', [WIDTH, VOCABULARY_SIZE]],
    ...listLayerShapes('decoder.ln', [WIDTH]),
    ...listBlockShapes('decoder', ['attn', 'cross_attn']),
  ];
  const [headCount, float16FileType] = [1, 1];
  const vocabulary = Array.from({ length: TEXT_TOKEN_COUNT }, (_value, id) =>
    id === SPACE_TOKEN_ID ? ' ' : ` w${id}`,
  );
  return Buffer.concat([
    encodeInt32(GGML_MAGIC, VOCABULARY_SIZE),
    encodeInt32(AUDIO_CONTEXT_LENGTH, WIDTH, headCount, LAYER_COUNT),
    encodeInt32(TEXT_CONTEXT_LENGTH, WIDTH, headCount, LAYER_COUNT),
    encodeInt32(MEL_COUNT, float16FileType, MEL_COUNT, FFT_BIN_COUNT),
    encodeFloat32({ shape: [FFT_BIN_COUNT, MEL_COUNT], getValue: () => Math.abs(getRandomWeight()) / 15 }),
    encodeInt32(TEXT_TOKEN_COUNT),
    Buffer.concat(vocabulary.map(encodeText)),
    ...shapes.map(([name, shape]) =>
      encodeTensor({ name, shape, getValue: /ln(_post)?\.weight$/.test(name) ? () => 1 : getRandomWeight }),
    ),
  ]);
}

/** Silero's layout, with weights that make it report speech exactly where the input is not silent. */
export function createVadModel(): Buffer {
  const [windowLength, contextLength, kernelSize, hiddenSize] = [512, 64, 3, 128];
  const gateCount = 4 * hiddenSize;
  const channelCounts = [
    [129, 128],
    [128, 64],
    [64, 64],
    [64, 128],
  ] as const;
  const isForgetGate = (index: number) => Math.floor(index / hiddenSize) === 1;
  const tensors: Tensor[] = [
    { name: 'stft.forward_basis_buffer', shape: [256, 1, 258], getValue: createRandomWeights(0.2) },
    ...channelCounts.flatMap(([inputCount, outputCount], index) => [
      {
        name: `encoder.${index}.reparam_conv.weight`,
        shape: [kernelSize, inputCount, outputCount],
        getValue: () => 0.01,
      },
      { name: `encoder.${index}.reparam_conv.bias`, shape: [outputCount], getValue: () => 0 },
    ]),
    { name: 'decoder.rnn.weight_ih', shape: [hiddenSize, gateCount], getValue: () => 0.01 },
    { name: 'decoder.rnn.weight_hh', shape: [hiddenSize, gateCount], getValue: () => 0 },
    {
      name: 'decoder.rnn.bias_ih',
      shape: [gateCount],
      getValue: (index) => (isForgetGate(index) ? -1000 : 0),
    },
    { name: 'decoder.rnn.bias_hh', shape: [gateCount], getValue: () => 0 },
    { name: 'decoder.decoder.2.weight', shape: [hiddenSize, 1], getValue: () => 1 },
    { name: 'decoder.decoder.2.bias', shape: [1], getValue: () => -5 },
  ];
  const version = [6, 2, 0];
  return Buffer.concat([
    encodeInt32(GGML_MAGIC),
    encodeText('silero-16k'),
    encodeInt32(...version, windowLength, contextLength, channelCounts.length),
    ...channelCounts.map((counts) => encodeInt32(...counts, kernelSize)),
    encodeInt32(hiddenSize, hiddenSize, hiddenSize, 1),
    ...tensors.map((tensor) => encodeTensor({ ...tensor, name: `_model.${tensor.name}` })),
  ]);
}

import { MODEL_CATALOG, type ModelId } from '../../src/core/models/modelCatalog';

/** Where a model's maker publishes it. */
export interface ModelOrigin {
  modelId: ModelId;
  url: string;
  sha256: string;
  /** Absent if the maker's file is served as it is. */
  conversion?: {
    sourceFileName: string;
    /** Shell commands to run in the model directory. */
    commands: string[];
  };
}

function createQwenOrigin(modelId: ModelId, repository: string, sha256: string): ModelOrigin {
  const { fileName } = MODEL_CATALOG[modelId];
  return {
    modelId,
    url: `https://modelscope.cn/models/Qwen/${repository}/resolve/master/${fileName}`,
    sha256,
  };
}

function createWhisperOrigin(modelId: ModelId, sourceFileName: string, sha256: string): ModelOrigin {
  const commands = [
    `python "$WHISPER_CPP/models/convert-pt-to-ggml.py" ${sourceFileName} "$OPENAI_WHISPER" .`,
    `"$WHISPER_CPP/build/bin/whisper-quantize" ggml-model.bin ${MODEL_CATALOG[modelId].fileName} q5_1`,
    'rm ggml-model.bin',
  ];
  const url = `https://openaipublic.azureedge.net/main/whisper/models/${sha256}/${sourceFileName}`;
  return { modelId, url, sha256, conversion: { sourceFileName, commands } };
}

export const MODEL_ORIGINS: ModelOrigin[] = [
  createWhisperOrigin(
    'whisper-base',
    'base.pt',
    'ed3a0b6b1c0edf879ad9b11b1af5a0e6ab5db9205f891f668f8b0e6c6326e34e',
  ),
  createWhisperOrigin(
    'whisper-small',
    'small.pt',
    '9ecf779972d90ba49c06d968637d720dd632c55bbf19d441fb42bf17a411e794',
  ),
  {
    modelId: 'silero-vad',
    url: 'https://raw.githubusercontent.com/snakers4/silero-vad/v6.2/src/silero_vad/data/silero_vad.jit',
    sha256: 'e1122837f4154c511485fe0b9c64455f7b929c96fbb8d79fbdb336383ebd3720',
    conversion: {
      sourceFileName: 'silero_vad.jit',
      commands: [
        'pip install silero-vad==6.2.0',
        `cmp silero_vad.jit "$(python -c 'import silero_vad; print(silero_vad.__path__[0])')/data/silero_vad.jit"`,
        'python "$WHISPER_CPP/models/convert-silero-vad-to-ggml.py" --output silero.bin',
        `mv silero-v6.2.0-ggml.bin ${MODEL_CATALOG['silero-vad'].fileName}`,
      ],
    },
  },
  createQwenOrigin(
    'qwen3-0.6b',
    'Qwen3-0.6B-GGUF',
    '9465e63a22add5354d9bb4b99e90117043c7124007664907259bd16d043bb031',
  ),
  createQwenOrigin(
    'qwen3-vl-2b',
    'Qwen3-VL-2B-Instruct-GGUF',
    '089d75c52f4b7ffc56ba998ffc50aae89fcafc755f9e7208aacca281dca6c2ae',
  ),
  createQwenOrigin(
    'qwen3-vl-2b-projector',
    'Qwen3-VL-2B-Instruct-GGUF',
    'f9a68fabba69c3b81e153367b2c7521030b0fa8bb0de400c9599c8e6725f9c82',
  ),
  createQwenOrigin(
    'qwen3-embedding-0.6b',
    'Qwen3-Embedding-0.6B-GGUF',
    '06507c7b42688469c4e7298b0a1e16deff06caf291cf0a5b278c308249c3e439',
  ),
];

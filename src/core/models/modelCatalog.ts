import type { EmbedderOptions } from '../../ports/Embedder';

export type ModelSetId = 'speech' | 'language' | 'imageText';

export const REQUIRED_SET_IDS: readonly ModelSetId[] = ['speech', 'language'];

export const MODEL_CATALOG = {
  'whisper-base': { kind: 'speech', fileName: 'ggml-base-q5_1.bin' },
  'whisper-small': { kind: 'speech', fileName: 'ggml-small-q5_1.bin' },
  'silero-vad': { kind: 'vad', fileName: 'ggml-silero-v6.2.0.bin' },
  'qwen3-0.6b': { kind: 'llm', fileName: 'Qwen3-0.6B-Q8_0.gguf' },
  'qwen3-vl-2b': { kind: 'llm', fileName: 'Qwen3VL-2B-Instruct-Q4_K_M.gguf' },
  'qwen3-embedding-0.6b': { kind: 'embedding', fileName: 'Qwen3-Embedding-0.6B-Q8_0.gguf' },
  'qwen3-vl-2b-projector': { kind: 'projector', fileName: 'mmproj-Qwen3VL-2B-Instruct-Q8_0.gguf' },
} as const;

export type ModelId = keyof typeof MODEL_CATALOG;

export const MODEL_IDS = Object.keys(MODEL_CATALOG) as ModelId[];

/** The chat template is the one in the model file. */
export interface LanguageProfile {
  id: ModelId;
  contextTokenCount: number;
  /** Null if the model cannot read images. */
  projectorId: ModelId | null;
}

export interface EmbedderProfile extends Omit<EmbedderOptions, 'modelPath'> {
  id: ModelId;
  /** The leading dimensions that are kept of the model's output. */
  dimensionCount: number;
  queryPrefix: string;
  documentPrefix: string;
  /** The cosine similarity below which a passage is unrelated to a query. */
  relevanceThreshold: number;
}

export interface ModelSelection {
  speechModelId: ModelId;
  vadModelId: ModelId;
  languageProfile: LanguageProfile;
  embedderProfile: EmbedderProfile;
  /** How many of the recognizer, the language model and the embedder may be loaded at once. */
  maxLargeEngineCount: number;
}

export const EMBEDDER_PROFILE: EmbedderProfile = {
  id: 'qwen3-embedding-0.6b',
  dimensionCount: 512,
  maxTokenCount: 512,
  pooling: 'last',
  endToken: '<|endoftext|>',
  queryPrefix: 'Instruct: Given a question, retrieve passages that answer the question\nQuery:',
  documentPrefix: '',
  // An estimate. `npm run eval:models` measures it on the real weights.
  relevanceThreshold: 0.35,
};

// A phone reports less memory than it is sold with: about 5.5 GB of 6 GB, and 7.4 GB of 8 GB.
const LARGE_MODELS_MIN_MEMORY_BYTES = 5_000_000_000;
const ALL_ENGINES_MIN_MEMORY_BYTES = 7_000_000_000;

export function selectModels(totalMemoryBytes: number): ModelSelection {
  const usesLargeModels = totalMemoryBytes >= LARGE_MODELS_MIN_MEMORY_BYTES;
  return {
    speechModelId: usesLargeModels ? 'whisper-small' : 'whisper-base',
    vadModelId: 'silero-vad',
    languageProfile: usesLargeModels
      ? { id: 'qwen3-vl-2b', contextTokenCount: 4096, projectorId: 'qwen3-vl-2b-projector' }
      : { id: 'qwen3-0.6b', contextTokenCount: 4096, projectorId: null },
    embedderProfile: EMBEDDER_PROFILE,
    // No task alternates between more than two of them, so two never causes a reload per step.
    maxLargeEngineCount: totalMemoryBytes >= ALL_ENGINES_MIN_MEMORY_BYTES ? 3 : 2,
  };
}

export interface ModelSet {
  id: ModelSetId;
  modelIds: ModelId[];
  /** A set that this one cannot be used without. */
  prerequisiteSetId: ModelSetId | null;
}

/** Returns the sets that the phone can run, in download order. */
export function listModelSets(selection: ModelSelection): ModelSet[] {
  const { speechModelId, vadModelId, languageProfile, embedderProfile } = selection;
  const sets: ModelSet[] = [
    { id: 'speech', modelIds: [vadModelId, speechModelId], prerequisiteSetId: null },
    { id: 'language', modelIds: [languageProfile.id, embedderProfile.id], prerequisiteSetId: null },
  ];
  if (languageProfile.projectorId) {
    sets.push({ id: 'imageText', modelIds: [languageProfile.projectorId], prerequisiteSetId: 'language' });
  }
  return sets;
}

import { type } from 'arktype';

import { MODELS_DIRECTORY } from '../runtime/storagePaths';
import { MODEL_IDS, type ModelId } from './modelCatalog';

export const MANIFEST_FILE_NAME = 'model-manifest.json';

const manifestEntrySchema = type({
  id: type.enumerated(...MODEL_IDS),
  kind: "'speech' | 'vad' | 'llm' | 'embedding' | 'projector'",
  /** A file name, relative to the server address. It cannot name another host or directory. */
  url: /^\w[\w.-]*$/,
  sizeBytes: 'number.integer > 0',
  sha256: /^[0-9a-f]{64}$/,
});

const manifestSchema = type({ models: manifestEntrySchema.array() });

export type ManifestEntry = typeof manifestEntrySchema.infer;
export type ModelManifest = typeof manifestSchema.infer;

export function parseManifest(value: unknown): ModelManifest {
  const manifest = manifestSchema(value);
  if (manifest instanceof type.errors) throw new Error(`The model manifest is invalid: ${manifest.summary}`);
  return manifest;
}

export function getManifestEntry(manifest: ModelManifest, modelId: ModelId): ManifestEntry {
  const entry = manifest.models.find(({ id }) => id === modelId);
  if (!entry) throw new Error(`The model manifest has no entry for modelId (${modelId})`);
  return entry;
}

/** The checksum is part of the path, so a download never continues into another version's file. */
export function getModelPath({ id, sha256 }: ManifestEntry): string {
  return `${MODELS_DIRECTORY}/${id}-${sha256.slice(0, 16)}.bin`;
}

import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import { MODEL_CATALOG, MODEL_IDS } from '../../src/core/models/modelCatalog';
import { MANIFEST_FILE_NAME, parseManifest, type ModelManifest } from '../../src/core/models/modelManifest';
import { computeFileSha256 } from './computeFileSha256';

/** Describes the catalog's files that are in `directory`, and writes the result there as `MANIFEST_FILE_NAME`. */
export async function writeManifestFile(directory: string): Promise<ModelManifest> {
  const models = [];
  for (const id of MODEL_IDS) {
    const { kind, fileName } = MODEL_CATALOG[id];
    const filePath = path.join(directory, fileName);
    if (!existsSync(filePath)) continue;
    const { size } = await fs.stat(filePath);
    if (size === 0) throw new Error(`${filePath} is empty`);
    models.push({ id, kind, url: fileName, sizeBytes: size, sha256: await computeFileSha256(filePath) });
  }
  const manifest = parseManifest({ models });
  await fs.writeFile(path.join(directory, MANIFEST_FILE_NAME), `${JSON.stringify(manifest, null, 2)}\n`);
  return manifest;
}

export function listMissingFileNames(manifest: ModelManifest): string[] {
  const missingIds = MODEL_IDS.filter((modelId) => !manifest.models.some(({ id }) => id === modelId));
  return missingIds.map((id) => MODEL_CATALOG[id].fileName);
}

export function describeManifest(directory: string, manifest: ModelManifest): string {
  const summary = `Wrote ${path.join(directory, MANIFEST_FILE_NAME)} with ${manifest.models.length} of ${MODEL_IDS.length} models.`;
  const missingFileNames = listMissingFileNames(manifest);
  if (missingFileNames.length === 0) return summary;
  return `${summary} The app also needs: ${missingFileNames.join(', ')}`;
}

import { existsSync, readFileSync } from 'node:fs';

import { parseManifest, type ModelManifest } from '../../src/core/models/modelManifest';
import { listMissingFileNames } from './manifestFile';

/** Reads the manifest that a build bundles. Throws unless it lists every model, which the app needs to start. */
export function readBuildManifest(manifestPath: string): ModelManifest {
  if (!existsSync(manifestPath)) {
    throw new Error(
      `The model manifest (${manifestPath}) does not exist. Run "npm run prepare:models -- models", ` +
        'then copy models/model-manifest.json to the project root. See docs/models.md.',
    );
  }
  const manifest = parseManifest(JSON.parse(readFileSync(manifestPath, 'utf8')));
  const missingFileNames = listMissingFileNames(manifest);
  if (missingFileNames.length > 0) {
    throw new Error(
      `The model manifest (${manifestPath}) has no entry for ${missingFileNames.join(', ')}. See docs/models.md.`,
    );
  }
  return manifest;
}

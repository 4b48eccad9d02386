import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { MODEL_CATALOG, MODEL_IDS } from '../../src/core/models/modelCatalog';
import { createTemporaryDirectory } from '../../test/support/temporaryFiles';
import { readBuildManifest } from './buildManifest';
import { writeManifestFile } from './manifestFile';

async function createManifestFile(modelIds) {
  const directory = createTemporaryDirectory();
  modelIds.forEach((id) => writeFileSync(path.join(directory, MODEL_CATALOG[id].fileName), id));
  await writeManifestFile(directory);
  return path.join(directory, 'model-manifest.json');
}

test('reads a manifest that lists every model', async () => {
  expect(readBuildManifest(await createManifestFile(MODEL_IDS)).models).toHaveLength(MODEL_IDS.length);
});

test('names the file of a model that the manifest lacks', async () => {
  const manifestPath = await createManifestFile(MODEL_IDS.filter((id) => id !== 'silero-vad'));

  expect(() => readBuildManifest(manifestPath)).toThrow('has no entry for ggml-silero-v6.2.0.bin');
});

test('says how to create a manifest that does not exist', () => {
  expect(() => readBuildManifest('missing.json')).toThrow('npm run prepare:models');
});

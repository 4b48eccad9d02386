import { existsSync } from 'node:fs';

import { describeManifest, listMissingFileNames, writeManifestFile } from './models/manifestFile';
import { runDirectoryCommand } from './models/runDirectoryCommand';

runDirectoryCommand('write:manifest', async (directory) => {
  if (!existsSync(directory)) throw new Error(`directory (${directory}) does not exist`);
  const manifest = await writeManifestFile(directory);
  console.log(describeManifest(directory, manifest));
  return listMissingFileNames(manifest).length === 0;
});

import { createWriteStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Writable } from 'node:stream';

import { MODEL_CATALOG } from '../../src/core/models/modelCatalog';
import { computeFileSha256 } from './computeFileSha256';
import { describeManifest, listMissingFileNames, writeManifestFile } from './manifestFile';
import type { ModelOrigin } from './modelOrigins';

async function assertSha256(filePath: string, expectedSha256: string): Promise<void> {
  const sha256 = await computeFileSha256(filePath);
  if (sha256 !== expectedSha256) {
    throw new Error(`The SHA-256 of ${filePath} is ${sha256}, but ${expectedSha256} is expected`);
  }
}

/** `filePath` appears only once its content has passed the checksum. */
async function fetchVerifiedFile({ url, sha256 }: ModelOrigin, filePath: string): Promise<void> {
  const partialPath = `${filePath}.partial`;
  try {
    const response = await fetch(url);
    if (!response.ok || !response.body) throw new Error(`The server answered with status ${response.status}`);
    await response.body.pipeTo(Writable.toWeb(createWriteStream(partialPath)) as WritableStream<Uint8Array>);
    await assertSha256(partialPath, sha256);
    await fs.rename(partialPath, filePath);
  } catch (error) {
    await fs.rm(partialPath, { force: true });
    throw new Error(`Cannot fetch url (${url}): ${String(error)}`, { cause: error });
  }
}

/**
 * Fetches the files of `origins` that `directory` lacks, prints the conversions that remain, and writes the
 * manifest. Resolves with whether the manifest is complete. Rejects on a failed download or a wrong checksum.
 */
export async function prepareModelDirectory(
  directory: string,
  origins: ModelOrigin[],
  printLine: (line: string) => void,
): Promise<boolean> {
  await fs.mkdir(directory, { recursive: true });
  const conversionCommands: string[] = [];
  for (const origin of origins) {
    const { fileName } = MODEL_CATALOG[origin.modelId];
    if (origin.conversion && existsSync(path.join(directory, fileName))) continue;
    const sourcePath = path.join(directory, origin.conversion?.sourceFileName ?? fileName);
    if (existsSync(sourcePath)) {
      await assertSha256(sourcePath, origin.sha256);
    } else {
      printLine(`Fetching ${origin.url}`);
      await fetchVerifiedFile(origin, sourcePath);
    }
    conversionCommands.push(...(origin.conversion?.commands ?? []));
  }

  const manifest = await writeManifestFile(directory);
  printLine(describeManifest(directory, manifest));
  if (conversionCommands.length > 0) {
    printLine(
      'Set WHISPER_CPP to a built checkout of whisper.cpp and OPENAI_WHISPER to a checkout of whisper.',
    );
    printLine(`Run these commands in ${directory}, then run this script again:`);
    conversionCommands.forEach((command) => printLine(`  ${command}`));
  }
  return listMissingFileNames(manifest).length === 0;
}

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describeExternalFile } from '../../dev/node/nodeFileStore';
import type { ExternalFile } from '../../src/ports/FileStore';
import { registerCleanup } from './cleanups';

/** Creates a directory that is deleted after the current test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'knowledge-base-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Creates a file as a picker would return it. */
export function createExternalFile(
  name: string,
  content: string | Uint8Array,
  mimeType?: string,
): Promise<ExternalFile> {
  const filePath = path.join(createTemporaryDirectory(), name);
  writeFileSync(filePath, content);
  return describeExternalFile(filePath, mimeType);
}

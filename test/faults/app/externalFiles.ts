import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describeExternalFile } from '../../../dev/node/nodeFileStore';
import type { ExternalFile } from '../../../src/ports/FileStore';
import type { App } from './launchApp';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

/** Returns a file of `externalDirectory` as a picker would. */
export function pickFile({ externalDirectory }: App, fileName: string): Promise<ExternalFile> {
  return describeExternalFile(path.join(externalDirectory, fileName));
}

export function writeAndPickFile(app: App, fileName: string, content: string | Uint8Array) {
  writeFileSync(path.join(app.externalDirectory, fileName), content);
  return pickFile(app, fileName);
}

/** `projectPath` is relative to the project's root. */
export function copyAndPickFile(app: App, projectPath: string): Promise<ExternalFile> {
  const fileName = path.basename(projectPath);
  copyFileSync(path.join(PROJECT_DIRECTORY, projectPath), path.join(app.externalDirectory, fileName));
  return pickFile(app, fileName);
}

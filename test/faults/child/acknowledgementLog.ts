import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const FILE_NAME = 'acknowledgedStepCount';

/** The write is synchronous, so no kill comes between an acknowledgement and its record. */
export function writeAcknowledgedStepCount(directory: string, stepCount: number): void {
  writeFileSync(path.join(directory, FILE_NAME), String(stepCount));
}

export function readAcknowledgedStepCount(directory: string): number {
  const filePath = path.join(directory, FILE_NAME);
  return existsSync(filePath) ? Number(readFileSync(filePath, 'utf8')) : 0;
}

import path from 'node:path';

import { ADTS_FRAME_DURATION_MS, createAdtsFrames } from '../../dev/fakes/adtsFrames';
import { describeExternalFile } from '../../dev/node/nodeFileStore';
import { RECORDINGS_DIRECTORY, TEMPORARY_DIRECTORY } from '../../src/core/runtime/storagePaths';
import type { ExternalFile } from '../../src/ports/FileStore';
import type { TestServices } from './createTestServices';
import { createExternalFile } from './temporaryFiles';

/** Each fixture is two seconds of a 16 × 16 picture, with a tone or no audio track. */
export function getVideoFile(
  name: 'aac-audio.mp4' | 'pcm-audio.mov' | 'no-audio.mp4',
): Promise<ExternalFile> {
  return describeExternalFile(path.join(__dirname, '../fixtures/video', name));
}

export function createAdtsFile(durationMs: number): Promise<ExternalFile> {
  return createExternalFile('Memo.aac', createAdtsFrames(Math.round(durationMs / ADTS_FRAME_DURATION_MS)));
}

/** Lists the files in every directory that can hold a recording's audio. */
export async function listAudioFiles({ adapters }: Pick<TestServices, 'adapters'>): Promise<string[]> {
  const directories = [RECORDINGS_DIRECTORY, TEMPORARY_DIRECTORY, adapters.audioRecorder.captureDirectory];
  return (await Promise.all(directories.map(adapters.fileStore.listFiles))).flat();
}

import type { CoreContext } from '../../runtime/CoreContext';
import { isAbortError } from '../../runtime/abort';
import { isStorageFullError } from '../../runtime/storageReserve';
import { analyzeAudio, type AudioAnalysis } from '../audio/analyzeAudio';
import { inspectContainer, type ContainerInfo } from '../audio/inspectContainer';
import { remuxToM4a } from '../audio/remuxToM4a';
import { decodeToWav } from '../audio/wavFile';
import { deleteUnreferencedFile, getAudioFilePath, markFileUnreferenced } from '../audioFiles';
import type { Recording } from '../recordingStore';

const DURATION_TOLERANCE_MS = 500;

type SeekableFormat = 'm4a' | 'wav';

export interface PreparedFile extends AudioAnalysis {
  path: string;
}

/** Lists the formats to try, best first. An empty list means that the file stays as it is. */
export function listSeekableFormats(
  container: ContainerInfo | null,
  isImportedAsVideo: boolean,
): SeekableFormat[] {
  if (container?.isAdts) return ['m4a'];
  const isVideo = container?.hasVideo ?? isImportedAsVideo;
  if (!isVideo) return [];
  return container?.isAac ? ['m4a', 'wav'] : ['wav'];
}

async function convertFile(
  context: CoreContext,
  original: PreparedFile,
  format: SeekableFormat,
  signal: AbortSignal,
): Promise<PreparedFile | null> {
  const { adapters, db } = context;
  const path = getAudioFilePath(adapters.idGenerator.createId(), format);
  await markFileUnreferenced(db, path);
  try {
    if (format === 'm4a') await remuxToM4a(adapters.fileStore, original.path, path, signal);
    else await decodeToWav(adapters, original.path, path, signal);
    const analysis = await analyzeAudio(adapters.audioDecoder, path, signal);
    if (Math.abs(analysis.durationMs - original.durationMs) > DURATION_TOLERANCE_MS) {
      throw new Error(
        `durationMs of the ${format} file (${analysis.durationMs}) differs from the original's (${original.durationMs})`,
      );
    }
    return { ...analysis, path };
  } catch (error) {
    await deleteUnreferencedFile(context, path);
    if (isAbortError(error) || isStorageFullError(error)) throw error;
    adapters.errorReporter.report(error, `convert a recording to ${format}`);
    return null;
  }
}

/**
 * Returns the file that the recording should keep: a verified replacement, which is still marked as unreferenced,
 * or the original if it needs none or none could be verified.
 */
export async function createSeekableFile(
  context: CoreContext,
  recording: Recording,
  signal: AbortSignal,
): Promise<PreparedFile> {
  const { audioDecoder, fileStore } = context.adapters;
  const path = recording.filePath;
  const original = { ...(await analyzeAudio(audioDecoder, path, signal)), path };
  const container = await inspectContainer(fileStore, path, signal);
  for (const format of listSeekableFormats(container, recording.origin === 'imported_video')) {
    const replacement = await convertFile(context, original, format, signal);
    if (replacement) return replacement;
  }
  return original;
}

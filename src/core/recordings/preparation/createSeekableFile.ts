import { AudioDecodeError } from '../../../ports/AudioDecoder';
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
/** Video containers that only the system's decoder reads. */
const SYSTEM_VIDEO_PATH = /\.(avi|ts)$/;

type SeekableFormat = 'm4a' | 'wav';

/** The file's content prevents the conversion, so another attempt would fail too. */
class ConversionError extends Error {}

export interface PreparedFile extends AudioAnalysis {
  path: string;
}

/** Lists the formats to try, best first. An empty list means that the file stays as it is. */
export function listSeekableFormats(
  container: ContainerInfo | null,
  { origin, filePath }: Pick<Recording, 'origin' | 'filePath'>,
): SeekableFormat[] {
  if (container?.isAdts) return ['m4a'];
  const isVideo = container?.hasVideo ?? (origin === 'imported_video' || SYSTEM_VIDEO_PATH.test(filePath));
  if (!isVideo) return [];
  return container?.isAac ? ['m4a', 'wav'] : ['wav'];
}

/** mediabunny has no error type for a malformed track. */
function rethrowRemuxError(error: unknown): never {
  if (isAbortError(error) || isStorageFullError(error)) throw error;
  throw new ConversionError(`The track cannot be remuxed: ${String(error)}`, { cause: error });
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
    if (format === 'm4a')
      await remuxToM4a(adapters.fileStore, original.path, path, signal).catch(rethrowRemuxError);
    else await decodeToWav(adapters, original.path, path, signal);
    const analysis = await analyzeAudio(adapters.audioDecoder, path, signal);
    if (Math.abs(analysis.durationMs - original.durationMs) > DURATION_TOLERANCE_MS) {
      throw new ConversionError(
        `durationMs of the ${format} file (${analysis.durationMs}) differs from the original's (${original.durationMs})`,
      );
    }
    return { ...analysis, path };
  } catch (error) {
    await deleteUnreferencedFile(context, path);
    // Any other error can be temporary, and leaves the recording to be prepared again.
    if (!(error instanceof ConversionError || error instanceof AudioDecodeError)) throw error;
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
  for (const format of listSeekableFormats(container, recording)) {
    const replacement = await convertFile(context, original, format, signal);
    if (replacement) return replacement;
  }
  return original;
}

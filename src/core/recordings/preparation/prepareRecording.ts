import { AudioDecodeError } from '../../../ports/AudioDecoder';
import type { ContentDatabase } from '../../database/ContentDatabase';
import { exceedsTranscriptionLimit } from '../../billing/limits';
import type { CoreContext } from '../../runtime/CoreContext';
import { throwIfAborted } from '../../runtime/abort';
import { deleteUnreferencedFile, markFileReferenced, markFileUnreferenced } from '../audioFiles';
import type { Recording } from '../recordingStore';
import { createSeekableFile, type PreparedFile } from './createSeekableFile';

/** Returns the path of the file that is no longer needed, if there is one. */
function commitPreparedFile(
  db: ContentDatabase,
  recording: Recording,
  file: PreparedFile,
): Promise<string | null> {
  return db.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('recordings')
      .set({ filePath: file.path, durationMs: file.durationMs, audioStatus: 'ready' })
      .where('id', '=', recording.id)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return file.path;
    await transaction
      .insertInto('recordingWaveforms')
      .values({ recordingId: recording.id, peaks: file.peaks })
      .execute();
    if (!exceedsTranscriptionLimit('free', file.durationMs)) {
      // A transcription that was refused on the container's estimate fits after all.
      await transaction
        .updateTable('recordings')
        .set({ transcriptStatus: 'none' })
        .where('id', '=', recording.id)
        .where('transcriptStatus', '=', 'too_long')
        .execute();
    }
    if (file.path === recording.filePath) return null;
    await markFileReferenced(transaction, file.path);
    await markFileUnreferenced(transaction, recording.filePath);
    return recording.filePath;
  });
}

/** Gives `recording` its seekable file, decoded duration and waveform, and sets `audioStatus` to `ready`. */
export async function prepareRecording(
  context: CoreContext,
  recording: Recording,
  signal: AbortSignal,
): Promise<void> {
  const file = await createSeekableFile(context, recording, signal).catch((error: unknown): PreparedFile => {
    throwIfAborted(signal);
    if (!(error instanceof AudioDecodeError)) throw error;
    // The file is damaged after its start. It is the only copy of the part that plays, so it stays.
    return { path: recording.filePath, durationMs: recording.durationMs, peaks: new Uint8Array(0) };
  });
  const obsoletePath = await commitPreparedFile(context.db, recording, file);
  context.changes.emit({ topic: 'recordings', id: recording.id });
  if (obsoletePath) await deleteUnreferencedFile(context, obsoletePath);
}

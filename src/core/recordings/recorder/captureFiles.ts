import type { CoreContext } from '../../runtime/CoreContext';
import { getAudioFilePath } from '../audioFiles';
import { removeRecording, type Recording } from '../recordingStore';

/**
 * Moves a finished capture into the library and lists it. Returns false, and removes the row, if nothing was
 * captured. Every step can be repeated after a kill.
 */
export async function saveCapture(
  context: CoreContext,
  {
    id,
    filePath: capturePath,
    durationMs,
    isRecovered,
  }: Pick<Recording, 'id' | 'filePath' | 'durationMs' | 'isRecovered'>,
): Promise<boolean> {
  const { fileStore } = context.adapters;
  const filePath = getAudioFilePath(id, capturePath.slice(capturePath.lastIndexOf('.') + 1));
  if (await fileStore.getSizeBytes(capturePath)) await fileStore.move(capturePath, filePath);
  if (!(await fileStore.getSizeBytes(filePath))) {
    await removeRecording(context, id);
    return false;
  }
  await context.db
    .updateTable('recordings')
    .set({ filePath, durationMs, isRecovered, audioStatus: 'preparing' })
    .where('id', '=', id)
    .execute();
  context.changes.emit({ topic: 'recordings', id });
  return true;
}

/** Lists what was being captured when the process ended, and deletes captures that have no recording. */
export async function recoverCaptures(context: CoreContext): Promise<void> {
  const { adapters, db } = context;
  const captures = await db
    .selectFrom('recordings')
    .selectAll()
    .where('audioStatus', '=', 'capturing')
    .execute();
  for (const capture of captures) await saveCapture(context, { ...capture, isRecovered: 1 });
  await adapters.fileStore.delete(adapters.audioRecorder.captureDirectory);
}

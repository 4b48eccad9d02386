import { normalizeTitle } from '../knowledge/names';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { deleteUnreferencedFiles } from './audioFiles';
import { createImportQueue } from './import/createImportQueue';
import { listRecordings, listRecoveredRecordings, type RecordingCursor } from './listRecordings';
import { createPreparationQueue } from './preparation/createPreparationQueue';
import { recoverCaptures } from './recorder/captureFiles';
import { createRecorder } from './recorder/createRecorder';
import { findRecording, listBookmarks, readWaveform, removeRecording, updateTitle } from './recordingStore';
import { searchRecordings } from './search/searchRecordings';

export type RecordingService = ReturnType<typeof createRecordingService>;

interface Dependencies {
  knowledge: { deleteSources(ids: string[]): Promise<unknown> };
}

export function createRecordingService(context: CoreContext, { knowledge }: Dependencies) {
  const { changes, db, store } = context;
  const preparationQueue = createPreparationQueue(context);
  const recorder = createRecorder(context, preparationQueue.wake);
  const importQueue = createImportQueue(context, (id) => {
    changes.emit({ topic: 'recordings', id });
    preparationQueue.wake();
  });

  async function renameRecording(
    id: string,
    text: string,
  ): Promise<Outcome<undefined, 'recording_title_empty' | 'recording_not_found'>> {
    const title = normalizeTitle(text);
    if (!title) return fail('recording_title_empty');
    if (!(await updateTitle(db, id, title))) return fail('recording_not_found');
    store.set(recorder.stateAtom, (state) => (state?.recordingId === id ? { ...state, title } : state));
    changes.emit({ topic: 'recordings', id });
    return succeed();
  }

  async function deleteRecording(id: string, { deleteSource }: { deleteSource: boolean }): Promise<void> {
    const sourceId = (await findRecording(db, id))?.addedSourceId;
    // The source is deleted first, so that after a kill the recording is still listed and can be deleted again.
    if (deleteSource && sourceId) await knowledge.deleteSources([sourceId]);
    await removeRecording(context, id, () => preparationQueue.abortJob(id));
    if (store.get(recorder.autoStopAtom)?.recordingId === id) recorder.dismissAutoStop();
    // A source that outlives its recording has lost its `recordingId`.
    if (sourceId && !deleteSource) changes.emit({ topic: 'sources', id: sourceId });
  }

  async function dismissRecovery(id: string): Promise<void> {
    await db.updateTable('recordings').set({ isRecovered: 0 }).where('id', '=', id).execute();
    changes.emit({ topic: 'recordings', id });
  }

  return {
    async start(): Promise<void> {
      await deleteUnreferencedFiles(context);
      await recoverCaptures(context);
      preparationQueue.start();
    },
    recorder,
    importFiles: importQueue.importFiles,
    importsAtom: importQueue.entriesAtom,
    dismissImport: importQueue.dismiss,
    preparationFailuresAtom: preparationQueue.failuresAtom,
    retryPreparation: preparationQueue.retry,
    /** Returns null if the recording does not exist. `filePath` can change when `audioStatus` becomes `ready`. */
    getRecording: (id: string) => findRecording(db, id),
    getWaveform: (id: string) => readWaveform(db, id),
    listBookmarks: (id: string) => listBookmarks(db, id),
    listRecordings: (cursor: RecordingCursor | null = null) => listRecordings(db, cursor),
    listRecoveredRecordings: () => listRecoveredRecordings(db),
    searchRecordings: (query: string) => searchRecordings(db, query),
    dismissRecovery,
    renameRecording,
    deleteRecording,
  };
}

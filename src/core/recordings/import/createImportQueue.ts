import { atom } from 'jotai/vanilla';

import type { CoreContext } from '../../runtime/CoreContext';
import { throwIfAborted, withAbortController } from '../../runtime/abort';
import { fail, succeed, type Outcome } from '../../runtime/outcome';
import { isStorageFullError } from '../../runtime/storageReserve';
import {
  importFile,
  type ImportedFile,
  type ImportFileFailureCode,
  type ImportJob,
  type ImportOrigin,
} from './importFile';

/** The value is the recording's id. */
export type ImportResult = Outcome<string, ImportFileFailureCode | 'import_cancelled'>;

/** A file that is waiting, being copied, or failed and not yet dismissed. */
export interface ImportEntry {
  id: string;
  fileName: string;
  /** Null while the file waits for its turn. */
  copiedFraction: number | null;
  failureCode: ImportFileFailureCode | null;
}

/** Imports files one at a time, so that each storage check sees the files before it. */
export function createImportQueue(context: CoreContext, onImported: (recordingId: string) => void) {
  const { adapters, db, store, tasks } = context;
  const entriesAtom = atom<ImportEntry[]>([]);
  const controllers = new Map<string, AbortController>();
  let lastImport: Promise<unknown> = Promise.resolve();

  function updateEntry(id: string, fields: Partial<ImportEntry>): void {
    store.set(entriesAtom, (entries) =>
      entries.map((entry) => (entry.id === id ? { ...entry, ...fields } : entry)),
    );
  }

  function removeEntry(id: string): void {
    store.set(entriesAtom, (entries) => entries.filter((entry) => entry.id !== id));
  }

  async function findImportedId({ importKey }: ImportedFile): Promise<string | undefined> {
    if (importKey === undefined) return undefined;
    const row = await db
      .selectFrom('recordings')
      .select('id')
      .where('importKey', '=', importKey)
      .executeTakeFirst();
    return row?.id;
  }

  async function attemptImport(job: ImportJob): Promise<ImportResult> {
    try {
      throwIfAborted(job.signal);
      job.onProgress(0);
      const importedId = await findImportedId(job.file);
      return importedId ? succeed(importedId) : await importFile(context, job);
    } catch (error) {
      // A shutdown rejects, so that a shared file is not acknowledged and is delivered again.
      throwIfAborted(tasks.shutdownSignal);
      if (job.signal.aborted) return fail('import_cancelled');
      if (isStorageFullError(error)) return fail('insufficient_storage');
      adapters.errorReporter.report(error, 'import a recording');
      return fail('unsupported_file');
    }
  }

  async function runJob(job: ImportJob): Promise<ImportResult> {
    const result = await attemptImport(job);
    controllers.delete(job.id);
    if (result.ok) onImported(result.value);
    if (result.ok || result.code === 'import_cancelled') removeEntry(job.id);
    else updateEntry(job.id, { failureCode: result.code });
    await adapters.fileStore.releaseExternalFile(job.file);
    return result;
  }

  function enqueueFile(file: ImportedFile, origin: ImportOrigin): Promise<ImportResult> {
    const id = adapters.idGenerator.createId();
    store.set(entriesAtom, (entries) => [
      ...entries,
      { id, fileName: file.name, copiedFraction: null, failureCode: null },
    ]);
    const result = withAbortController([tasks.shutdownSignal], async (controller) => {
      controllers.set(id, controller);
      await lastImport;
      const onProgress = (copiedFraction: number) => updateEntry(id, { copiedFraction });
      return runJob({ id, file, origin, signal: controller.signal, onProgress });
    });
    lastImport = Promise.allSettled([result]);
    tasks.track(result);
    return result;
  }

  return {
    entriesAtom,
    /** Resolves with one result per file, in order, once every file is listed or refused. */
    importFiles: (files: readonly ImportedFile[], origin: ImportOrigin) =>
      Promise.all(files.map((file) => enqueueFile(file, origin))),
    /** Cancels an import, or dismisses its failure. */
    dismiss(id: string): void {
      controllers.get(id)?.abort();
      removeEntry(id);
    },
  };
}

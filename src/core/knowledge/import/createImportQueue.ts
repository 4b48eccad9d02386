import { atom } from 'jotai/vanilla';

import type { ExternalFile } from '../../../ports/FileStore';
import { isAbortError, withAbortController } from '../../runtime/abort';
import { isStorageFullError } from '../../runtime/storageReserve';
import { createWorker } from '../../runtime/worker';
import { deleteDiscardedFiles } from '../discardedFiles';
import type { KnowledgeContext } from '../KnowledgeContext';
import { admitFile, registerFiles } from './admitFiles';
import {
  blockImport,
  discardImportFiles,
  failImport,
  FINISHED_STATUSES,
  listImports,
  selectImports,
  type SourceImport,
} from './importStore';
import { processImport } from './processImport';

/** A file that exhausts the native heap kills the process, and would do so again at every launch. */
const MAX_ATTEMPT_COUNT = 5;

interface ImportProgress {
  importId: string;
  /** The PDF page that is being read. */
  page: { pageNumber: number; pageCount: number } | null;
}

/** `pdfPasswords` is keyed by import id, which is also the id of the source that the import creates. */
export function createImportQueue(context: KnowledgeContext, pdfPasswords: Map<string, string>) {
  const { adapters, db, changes, store, tasks } = context;
  const importProgressAtom = atom<ImportProgress | null>(null);
  const worker = createWorker(tasks, 'source import', processNextImport);
  let runningJob: { importId: string; controller: AbortController } | null = null;

  async function attemptImport(job: SourceImport, controller: AbortController): Promise<boolean> {
    runningJob = { importId: job.id, controller };
    store.set(importProgressAtom, { importId: job.id, page: null });
    try {
      const { numUpdatedRows } = await db
        .updateTable('sourceImports')
        .set({ attemptCount: job.attemptCount + 1 })
        .where('id', '=', job.id)
        .executeTakeFirst();
      if (numUpdatedRows < 1) return false;
      return await processImport(context, job, {
        password: pdfPasswords.get(job.id) ?? null,
        signal: controller.signal,
        onProgress: (pageNumber, pageCount) =>
          store.set(importProgressAtom, { importId: job.id, page: { pageNumber, pageCount } }),
      });
    } catch (error) {
      if (isAbortError(error) || controller.signal.aborted) {
        // A shutdown leaves the job queued. After a cancellation it can still have written a file.
        if (!tasks.shutdownSignal.aborted) await discardImportFiles(db, job);
        return false;
      }
      if (!isStorageFullError(error)) adapters.errorReporter.report(error, 'source import');
      await failImport(db, job, isStorageFullError(error) ? 'insufficient_storage' : 'import_unreadable');
      return false;
    } finally {
      runningJob = null;
      store.set(importProgressAtom, null);
    }
  }

  async function processNextImport(): Promise<boolean> {
    const job = await selectImports(db).where('status', '=', 'queued').limit(1).executeTakeFirst();
    if (!job) return false;
    if (job.attemptCount >= MAX_ATTEMPT_COUNT) {
      await blockImport(db, job, 'import_repeatedly_interrupted');
      changes.emit({ topic: 'imports' });
      return true;
    }
    const isImported = await withAbortController([tasks.shutdownSignal], (controller) =>
      attemptImport(job, controller),
    );
    changes.emit({ topic: 'imports' });
    await deleteDiscardedFiles(context);
    if (isImported) await context.publishSource(job.id);
    return true;
  }

  async function resumeImports(): Promise<void> {
    for (const job of await selectImports(db).where('status', '=', 'copying').execute()) {
      await failImport(db, job, 'import_interrupted');
    }
    await deleteDiscardedFiles(context);
    worker.wake();
  }

  return {
    importProgressAtom,
    resumeImports,
    listImports: () => listImports(db),

    /** Resolves with one import id for each file, once every file is copied in and queued, or refused. */
    async importFiles(files: readonly ExternalFile[], categoryId?: string): Promise<string[]> {
      const registrations = await registerFiles(context, files, categoryId);
      changes.emit({ topic: 'imports' });
      for (const { file, job } of registrations) {
        await admitFile(context, file, job);
        await adapters.fileStore.releaseExternalFile(file);
        changes.emit({ topic: 'imports' });
        worker.wake();
      }
      return registrations.map(({ job }) => job.id);
    },

    /** Queues a `blocked` import again. */
    async retryImport(importId: string, password?: string): Promise<void> {
      if (password !== undefined) pdfPasswords.set(importId, password);
      await db
        .updateTable('sourceImports')
        .set({ status: 'queued', failureCode: null, attemptCount: 0 })
        .where('id', '=', importId)
        .where('status', '=', 'blocked')
        .execute();
      changes.emit({ topic: 'imports' });
      worker.wake();
    },

    /** Removes the imports that have not finished, with their files. */
    async cancelImports(importIds: readonly string[]): Promise<void> {
      await db.transaction().execute(async (transaction) => {
        const jobs = await transaction
          .deleteFrom('sourceImports')
          .where('id', 'in', importIds)
          .where('status', 'not in', FINISHED_STATUSES)
          .returningAll()
          .execute();
        for (const job of jobs) await discardImportFiles(transaction, job);
        if (runningJob && importIds.includes(runningJob.importId)) runningJob.controller.abort();
      });
      changes.emit({ topic: 'imports' });
      await deleteDiscardedFiles(context);
    },

    /** Call it before a new batch, so that the list holds one batch. Failures stay until the user clears them. */
    async clearSuccessfulImports(): Promise<void> {
      await db.deleteFrom('sourceImports').where('status', 'in', ['imported', 'duplicate']).execute();
      changes.emit({ topic: 'imports' });
    },

    /** Removes the finished imports, or only those among `importIds`. */
    async clearFinishedImports(importIds?: readonly string[]): Promise<void> {
      const query = db.deleteFrom('sourceImports').where('status', 'in', FINISHED_STATUSES);
      await (importIds ? query.where('id', 'in', importIds) : query).execute();
      changes.emit({ topic: 'imports' });
    },
  };
}

import type { ExternalFile, FileStore } from '../../../ports/FileStore';
import type { ImportFailureCode } from '../../database/tables/knowledge';
import type { CoreContext } from '../../runtime/CoreContext';
import { hasStorageFor, isStorageFullError } from '../../runtime/storageReserve';
import { resolveCategoryId } from '../categories';
import { deleteDiscardedFiles } from '../discardedFiles';
import { estimatePeakBytes, findSizeFailure, getImportKind, getImportPaths } from './importRules';
import { failImport, type SourceImport } from './importStore';

/** Stores a `copying` row for each file, before any is copied, so that a kill loses none silently. */
export function registerFiles(
  { adapters, db }: CoreContext,
  files: readonly ExternalFile[],
  categoryId?: string,
) {
  return db.transaction().execute(async (transaction) => {
    const resolvedCategoryId = await resolveCategoryId(transaction, categoryId);
    const registrations: { file: ExternalFile; job: SourceImport }[] = [];
    for (const file of files) {
      // Adding a file again replaces its earlier failure.
      await transaction
        .deleteFrom('sourceImports')
        .where('status', '=', 'failed')
        .where('fileName', '=', file.name)
        .execute();
      const job = await transaction
        .insertInto('sourceImports')
        .values({
          id: adapters.idGenerator.createId(),
          fileName: file.name,
          kind: getImportKind(file) ?? 'text',
          categoryId: resolvedCategoryId,
          status: 'copying',
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      registrations.push({ file, job });
    }
    return registrations;
  });
}

async function copyFile(
  fileStore: FileStore,
  file: ExternalFile,
  job: SourceImport,
): Promise<ImportFailureCode | null> {
  if (getImportKind(file) === null) return 'import_unsupported_type';
  const sizeFailure = findSizeFailure(job.kind, file.sizeBytes);
  if (sizeFailure) return sizeFailure;
  if (!(await hasStorageFor(fileStore, estimatePeakBytes(job.kind, file.sizeBytes))))
    return 'insufficient_storage';
  const { copyPath } = getImportPaths(job);
  try {
    await fileStore.copyExternalFile(file, copyPath);
  } catch (error) {
    return isStorageFullError(error) ? 'insufficient_storage' : 'import_unreadable';
  }
  // A content provider can report a wrong size, or none.
  const sizeBytes = await fileStore.getSizeBytes(copyPath);
  return sizeBytes ? findSizeFailure(job.kind, sizeBytes) : 'import_empty';
}

/** Copies a registered file into the library and queues it, or records why it is refused. */
export async function admitFile(context: CoreContext, file: ExternalFile, job: SourceImport): Promise<void> {
  const { adapters, db } = context;
  const findJob = () =>
    db.selectFrom('sourceImports').select('id').where('id', '=', job.id).executeTakeFirst();
  const failureCode = (await findJob())
    ? await copyFile(adapters.fileStore, file, job)
    : 'import_interrupted';
  if (failureCode === null) {
    const { numUpdatedRows } = await db
      .updateTable('sourceImports')
      .set({ status: 'queued' })
      .where('id', '=', job.id)
      .executeTakeFirst();
    if (numUpdatedRows > 0) return;
  }
  // Without a row, the user cancelled during the copy, and only the file is left to discard.
  await failImport(db, job, failureCode ?? 'import_interrupted');
  await deleteDiscardedFiles(context);
}

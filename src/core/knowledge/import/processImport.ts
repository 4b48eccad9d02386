import type { ImportFailureCode } from '../../database/tables/knowledge';
import { throwIfAborted } from '../../runtime/abort';
import type { CoreContext } from '../../runtime/CoreContext';
import { hasStorageFor } from '../../runtime/storageReserve';
import { deriveTitleFromBody, deriveTitleFromFileName } from '../names';
import { findSourceIdByContentHash } from '../sourceQueries';
import { insertSource } from '../sourceStore';
import { extractTopics } from '../topics/extractTopics';
import { estimateIndexedBytes, getImportPaths } from './importRules';
import { blockImport, failImport, finishImport, selectImports, type SourceImport } from './importStore';
import { readImportedFile } from './readImportedFile';
import type { PdfReadOptions } from './readPdfFile';

const PASSWORD_FAILURES: readonly ImportFailureCode[] = ['pdf_password_required', 'pdf_password_incorrect'];

/** Takes a queued import to its next status. A new source has the import's id. Resolves with true if one was made. */
export async function processImport(
  { adapters, db }: CoreContext,
  job: SourceImport,
  options: PdfReadOptions,
): Promise<boolean> {
  const { copyPath, sourcePath } = getImportPaths(job);
  const contentHash = await adapters.fileStore.computeSha256(copyPath);
  const existingId = await findSourceIdByContentHash(db, contentHash);
  if (existingId !== null) {
    await db
      .transaction()
      .execute((transaction) =>
        finishImport(transaction, job, { status: 'duplicate', sourceId: existingId }),
      );
    return false;
  }

  const file = await readImportedFile(adapters, job, options);
  if (!file.ok) {
    await (PASSWORD_FAILURES.includes(file.code) ? blockImport : failImport)(db, job, file.code);
    return false;
  }
  const { body, anchors, ...columns } = file.value;
  if (!(await hasStorageFor(adapters.fileStore, estimateIndexedBytes(body.length)))) {
    await failImport(db, job, 'insufficient_storage');
    return false;
  }

  const title = deriveTitleFromFileName(job.fileName) || deriveTitleFromBody(body) || job.kind;
  const topics = await extractTopics(title, body);
  await db.transaction().execute(async (transaction) => {
    throwIfAborted(options.signal);
    // The category can have been deleted during the extraction.
    const { categoryId } = await selectImports(transaction)
      .where('id', '=', job.id)
      .executeTakeFirstOrThrow();
    await insertSource(
      transaction,
      {
        ...columns,
        id: job.id,
        kind: job.kind,
        title,
        categoryId,
        filePath: sourcePath,
        contentHash,
        isPasswordProtected: options.password === null ? 0 : 1,
        createdAt: adapters.clock.now(),
      },
      { body, anchors, topics },
    );
    await finishImport(transaction, job, { status: 'imported', sourceId: job.id });
  });
  return true;
}

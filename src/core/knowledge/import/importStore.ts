import { sql, type Selectable } from 'kysely';

import type { ContentDatabase } from '../../database/ContentDatabase';
import type { ImportFailureCode, ImportStatus, KnowledgeTables } from '../../database/tables/knowledge';
import { discardFiles } from '../discardedFiles';
import { getImportPaths } from './importRules';

export type SourceImport = Selectable<KnowledgeTables['sourceImports']>;

type ImportResult =
  | { status: 'imported' | 'duplicate'; sourceId: string }
  | { status: 'failed'; failureCode: ImportFailureCode };

export const FINISHED_STATUSES: readonly ImportStatus[] = ['imported', 'duplicate', 'failed'];

/** Selects imports in the order in which they were added. */
export function selectImports(db: ContentDatabase) {
  return db
    .selectFrom('sourceImports')
    .selectAll()
    .orderBy(sql`rowid`);
}

export type ImportListItem = Awaited<ReturnType<typeof listImports>>[number];

/** `sourceCategoryId` is the present category of the added source, or of the original of a duplicate. */
export async function listImports(db: ContentDatabase) {
  const rows = await selectImports(db)
    .select((eb) => {
      const source = eb.selectFrom('sources').whereRef('sources.id', '=', 'sourceId');
      return [
        source.select('textStatus').as('textStatus'),
        source.select('sources.categoryId').as('sourceCategoryId'),
      ];
    })
    .execute();
  return rows.map((row) => ({ ...row, isFinished: FINISHED_STATUSES.includes(row.status) }));
}

export function discardImportFiles(
  transaction: ContentDatabase,
  job: SourceImport,
  { keepsSourceFile = false } = {},
): Promise<void> {
  const { copyPath, sourcePath } = getImportPaths(job);
  const paths = sourcePath === null ? [copyPath] : [copyPath, sourcePath];
  return discardFiles(
    transaction,
    paths.filter((path) => !keepsSourceFile || path !== sourcePath),
  );
}

/** Records the result and discards the files that no source keeps. */
export async function finishImport(transaction: ContentDatabase, job: SourceImport, result: ImportResult) {
  await transaction.updateTable('sourceImports').set(result).where('id', '=', job.id).execute();
  await discardImportFiles(transaction, job, { keepsSourceFile: result.status === 'imported' });
}

export function failImport(db: ContentDatabase, job: SourceImport, failureCode: ImportFailureCode) {
  return db
    .transaction()
    .execute((transaction) => finishImport(transaction, job, { status: 'failed', failureCode }));
}

export async function blockImport(db: ContentDatabase, job: SourceImport, failureCode: ImportFailureCode) {
  await db
    .updateTable('sourceImports')
    .set({ status: 'blocked', failureCode })
    .where('id', '=', job.id)
    .execute();
}

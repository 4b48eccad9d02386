import type { ContentDatabase } from '../database/ContentDatabase';
import type { CoreContext } from '../runtime/CoreContext';

// A file is listed in the transaction that drops its last reference and deleted afterwards. Start-up
// therefore finds the files that a kill left behind without listing the library's directory.

export async function discardFiles(transaction: ContentDatabase, filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) return;
  await transaction
    .insertInto('discardedSourceFiles')
    .values(filePaths.map((filePath) => ({ filePath })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteDiscardedFiles({ db, adapters }: CoreContext): Promise<void> {
  for (const { filePath } of await db.selectFrom('discardedSourceFiles').select('filePath').execute()) {
    await adapters.fileStore.delete(filePath);
    await db.deleteFrom('discardedSourceFiles').where('filePath', '=', filePath).execute();
  }
}

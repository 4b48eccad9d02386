import type { ContentDatabase } from '../database/ContentDatabase';
import type { CoreContext } from '../runtime/CoreContext';
import { RECORDINGS_DIRECTORY } from '../runtime/storagePaths';

// A file operation and a transaction cannot commit together. A path is therefore listed in
// `unreferencedAudioFiles` whenever its file may exist without a recording that refers to it.

export function getAudioFilePath(baseName: string, extension: string): string {
  return `${RECORDINGS_DIRECTORY}/${baseName}.${extension}`;
}

export async function markFileUnreferenced(db: ContentDatabase, path: string): Promise<void> {
  await db
    .insertInto('unreferencedAudioFiles')
    .values({ path })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function markFileReferenced(db: ContentDatabase, path: string): Promise<void> {
  await db.deleteFrom('unreferencedAudioFiles').where('path', '=', path).execute();
}

export async function deleteUnreferencedFile({ adapters, db }: CoreContext, path: string): Promise<void> {
  await adapters.fileStore.delete(path);
  await db.deleteFrom('unreferencedAudioFiles').where('path', '=', path).execute();
}

export async function deleteUnreferencedFiles(context: CoreContext): Promise<void> {
  const files = await context.db.selectFrom('unreferencedAudioFiles').select('path').execute();
  for (const { path } of files) await deleteUnreferencedFile(context, path);
}

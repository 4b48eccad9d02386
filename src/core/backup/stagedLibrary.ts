import type { FileStore } from '../../ports/FileStore';
import { CONTENT_DATABASE_PATH, LIBRARY_DIRECTORY, TEMPORARY_DIRECTORY } from '../runtime/storagePaths';

// Renaming a complete library to this directory is the commit point of a restore or an erase.
const STAGED_DIRECTORY = 'staged-library';

/** Returns where the library file `libraryPath` is in a copy of the library at `directory`. */
export function rebaseLibraryPath(libraryPath: string, directory: string): string {
  return `${directory}${libraryPath.slice(LIBRARY_DIRECTORY.length)}`;
}

/** Makes the library in `directory` replace the current one when the next session opens. */
export async function stageLibrary(fileStore: FileStore, directory: string): Promise<void> {
  await fileStore.move(directory, STAGED_DIRECTORY);
}

export async function stageEmptyLibrary(fileStore: FileStore): Promise<void> {
  const directory = `${TEMPORARY_DIRECTORY}/empty-library`;
  // SQLite opens an empty file as a new database.
  await fileStore.writeBytes(rebaseLibraryPath(CONTENT_DATABASE_PATH, directory), 0, new Uint8Array(0));
  await stageLibrary(fileStore, directory);
}

/** Runs before the content database opens. After a kill at any point, the next run completes it. */
export async function applyStagedLibrary(fileStore: FileStore): Promise<void> {
  if ((await fileStore.getSizeBytes(rebaseLibraryPath(CONTENT_DATABASE_PATH, STAGED_DIRECTORY))) === null)
    return;
  await fileStore.delete(LIBRARY_DIRECTORY);
  await fileStore.move(STAGED_DIRECTORY, LIBRARY_DIRECTORY);
}

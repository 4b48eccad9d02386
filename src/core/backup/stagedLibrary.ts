import type { FileStore } from '../../ports/FileStore';

export async function applyStagedLibrary(_fileStore: FileStore): Promise<void> {}

import type { FileStore } from '../../ports/FileStore';
import { getModelPath, type ManifestEntry } from './modelManifest';

/** The engines crash the process on a damaged file, so only a file that passes this check is ever loaded. */
export async function verifyModelFile(fileStore: FileStore, entry: ManifestEntry): Promise<boolean> {
  return (await fileStore.computeSha256(getModelPath(entry))) === entry.sha256;
}

import { BEST_SPEED, getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchiver } from '../../ports/ZipArchiver';

/** The library runs one operation at a time, and its events name the entry on iOS but the archive on Android. */
async function withProgress(
  onProgress: (fraction: number) => void,
  operation: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

/** The library takes plain paths, because it does not decode URIs. */
export function createNativeZipArchiver(resolvePath: (relativePath: string) => string): ZipArchiver {
  return {
    // Most of a backup is audio and images, which do not compress further.
    zipDirectory: (sourceDirectory, archivePath, onProgress) =>
      withProgress(onProgress, () => zip(resolvePath(sourceDirectory), resolvePath(archivePath), BEST_SPEED)),
    unzipArchive: (archivePath, outputDirectory, onProgress) =>
      withProgress(onProgress, () => unzip(resolvePath(archivePath), resolvePath(outputDirectory))),
    getUncompressedSizeBytes: (archivePath) => getUncompressedSize(resolvePath(archivePath)),
  };
}

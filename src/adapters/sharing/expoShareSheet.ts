import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../../ports/ShareSheet';
import { OUTGOING_FILES_DIRECTORY } from '../files/expoFileStore';

const getCopyDirectory = () => new Directory(Paths.cache, OUTGOING_FILES_DIRECTORY);

/** An Android receiver can read the file after `shareAsync` resolves, so a copy stays until the next use. */
function deleteCopies(): void {
  const directory = getCopyDirectory();
  if (directory.exists) directory.delete();
}

/** The receiving app sees the name of the file on disk. */
async function provideNamedFile(path: string, fileName: string): Promise<File> {
  const file = new File(Paths.document, path);
  if (file.name === fileName) return file;
  deleteCopies();
  getCopyDirectory().create();
  // `new File(directory, name)` leaves [ and ] unescaped, and Android's URI parser throws on them.
  const copy = new File(`${Paths.cache.uri}${OUTGOING_FILES_DIRECTORY}/${encodeURIComponent(fileName)}`);
  await file.copy(copy);
  return copy;
}

export function createExpoShareSheet(): ShareSheet {
  return {
    shareText: async (text) => void (await Share.share({ message: text })),
    shareFile: async ({ path, fileName, mimeType }) =>
      shareAsync((await provideNamedFile(path, fileName)).uri, { mimeType }),
  };
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../../ports/FileStore';
import { resolvePath, resolveUri } from './appPaths';

/** iOS puts a copy of each document that another app opens with this one here. */
export const OPENED_FILES_DIRECTORY = 'Inbox';

/** The cache directory for named copies of files that are shared with other apps. */
export const OUTGOING_FILES_DIRECTORY = 'outgoing';

/** The cache directories in which the pickers, the image converter and sharing leave the user's content. */
const CACHED_COPY_DIRECTORIES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'expo-sharing',
  OUTGOING_FILES_DIRECTORY,
];

const getFile = (path: string) => new File(Paths.document, path);
const getDirectory = (path: string) => new Directory(Paths.document, path);

/** Copying and moving need the parent directory to exist. */
function prepareDestination(path: string): File {
  createParentDirectory(path);
  return getFile(path);
}

export function createParentDirectory(path: string): void {
  getFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}

function listFiles(path: string): string[] {
  const directory = getDirectory(path);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const entryPath = `${path}/${entry.name}`;
    return entry instanceof Directory ? listFiles(entryPath) : [entryPath];
  });
}

function withHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: ReturnType<File['open']>) => Result,
) {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

function isTemporaryCopy(uri: string): boolean {
  // iOS spells the same container as /private/var and as /var.
  const normalizeUri = (value: string) => value.replace('file:///private/', 'file:///');
  return [Paths.cache, getDirectory(OPENED_FILES_DIRECTORY)].some((directory) =>
    normalizeUri(uri).startsWith(normalizeUri(directory.uri)),
  );
}

/** The functions of react-native-blob-util's `fs` that run off the JavaScript thread. Both take plain paths. */
interface BackgroundFileSystem {
  hash: (path: string, algorithm: 'sha256') => Promise<string>;
  unlink: (path: string) => Promise<void>;
}

export function createExpoFileStore({ hash, unlink }: BackgroundFileSystem): FileStore {
  return {
    async getSizeBytes(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    listFiles: async (directory) => listFiles(directory),
    readBytes: async (path, offsetBytes, lengthBytes) =>
      withHandle(getFile(path), FileMode.ReadOnly, (handle) => {
        handle.offset = offsetBytes;
        return handle.readBytes(lengthBytes);
      }),
    async writeBytes(path, offsetBytes, bytes) {
      const file = getFile(path);
      // iOS cannot open a missing file for writing.
      if (!file.exists) file.create({ intermediates: true });
      withHandle(file, FileMode.ReadWrite, (handle) => {
        handle.offset = offsetBytes;
        handle.writeBytes(bytes);
      });
    },
    copy: async (sourcePath, destinationPath) =>
      getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),
    async move(sourcePath, destinationPath) {
      const destination = prepareDestination(destinationPath);
      if (getFile(sourcePath).exists) return getFile(sourcePath).move(destination);
      // A directory that is moved onto an existing directory would end up inside it.
      if (getDirectory(destinationPath).exists)
        throw new Error(`destinationPath (${destinationPath}) exists`);
      return getDirectory(sourcePath).move(getDirectory(destinationPath));
    },
    async delete(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
      // Directory.delete() is synchronous, and a backup's working directory holds a file for every source.
      else if (getDirectory(path).exists) await unlink(resolvePath(path));
    },
    computeSha256: async (path) => (await hash(resolvePath(path), 'sha256')).toLowerCase(),
    copyExternalFile: async ({ uri }, destinationPath) =>
      new File(uri).copy(prepareDestination(destinationPath), { overwrite: true }),
    async releaseExternalFile({ uri }) {
      if (!isTemporaryCopy(uri)) return;
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    async deleteCachedCopies() {
      for (const name of CACHED_COPY_DIRECTORIES) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
    getUri: async (path) => resolveUri(path),
    getStorageInfo: async () => ({ freeBytes: Paths.availableDiskSpace, totalBytes: Paths.totalDiskSpace }),
  };
}

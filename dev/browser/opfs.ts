/** Path-based operations on the origin private file system. */

function splitPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, separatorIndex + 1), name: path.slice(separatorIndex + 1) };
}

/** Resolves with null if `operation` finds no entry of the expected kind. */
async function ignoreMissingEntry<Value>(operation: Promise<Value>): Promise<Value | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && /^(NotFound|TypeMismatch)Error$/.test(error.name)) return null;
    throw error;
  }
}

async function getDirectoryHandle(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let handle = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean))
    handle = await handle.getDirectoryHandle(name, { create });
  return handle;
}

async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const { directory, name } = splitPath(path);
  return (await getDirectoryHandle(directory, create)).getFileHandle(name, { create });
}

/** The result is unreadable once the file changes. */
export async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export function findFile(path: string): Promise<File | null> {
  return ignoreMissingEntry(getFile(path));
}

/** Replaces the file, or with `offsetBytes` a range of it. The change is atomic. */
export async function writeFile(path: string, data: Blob | Uint8Array, offsetBytes?: number): Promise<void> {
  const handle = await getFileHandle(path, true);
  const stream = await handle.createWritable({ keepExistingData: offsetBytes !== undefined });
  await stream.write({ type: 'write', position: offsetBytes ?? 0, data: data as BlobPart });
  await stream.close();
}

export async function listFiles(directory: string): Promise<string[]> {
  const paths: string[] = [];
  for await (const entry of (await ignoreMissingEntry(getDirectoryHandle(directory)))?.values() ?? []) {
    const path = directory ? `${directory}/${entry.name}` : entry.name;
    paths.push(...(entry.kind === 'file' ? [path] : await listFiles(path)));
  }
  // Chromium keeps a swap file beside each file that has an open writable stream.
  return paths.filter((path) => !path.endsWith('.crswap'));
}

export async function deleteEntry(path: string): Promise<void> {
  const { directory, name } = splitPath(path);
  await ignoreMissingEntry(
    getDirectoryHandle(directory).then((handle) => handle.removeEntry(name, { recursive: true })),
  );
}

/** OPFS cannot rename a directory, so this copies each file and then deletes the source. */
export async function moveEntry(sourcePath: string, destinationPath: string): Promise<void> {
  const isDirectory = (await ignoreMissingEntry(getDirectoryHandle(sourcePath))) !== null;
  for (const path of isDirectory ? await listFiles(sourcePath) : [sourcePath]) {
    await writeFile(destinationPath + path.slice(sourcePath.length), await getFile(path));
  }
  await deleteEntry(sourcePath);
}

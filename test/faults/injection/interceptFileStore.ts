import { statSync, truncateSync } from 'node:fs';

import type { NodeAdapters } from '../../../dev/node/createNodeAdapters';
import type { FileStore } from '../../../src/ports/FileStore';
import type { FaultInjector } from './createFaultInjector';

/** Describes a call that creates the file at the absolute path `filePath`. Half done, it leaves half of the file. */
export function describeFileCreation(label: string, filePath: string, run: () => Promise<void>) {
  async function runHalf(): Promise<void> {
    await run();
    truncateSync(filePath, Math.floor(statSync(filePath).size / 2));
  }
  return { label, kind: 'write', run, runHalf } as const;
}

/** Keeps the top directory and the extension, which are the same in every run. */
function getLabel(methodName: string, path: string): string {
  return `fileStore.${methodName} ${path.split('/')[0]} ${/\.\w+$/.exec(path)?.[0] ?? ''}`.trim();
}

/** Returns the methods of `original` that change files, routed through the injector. */
export function interceptFileStore(
  original: NodeAdapters['fileStore'],
  { intercept }: FaultInjector,
): Partial<FileStore> {
  const interceptCopy = (methodName: string, path: string, run: () => Promise<void>) =>
    intercept(describeFileCreation(getLabel(methodName, path), original.resolvePath(path), run));

  async function deleteHalf(path: string): Promise<void> {
    if ((await original.getSizeBytes(path)) !== null) return;
    const filePaths = (await original.listFiles(path)).sort();
    for (const filePath of filePaths.slice(0, Math.ceil(filePaths.length / 2)))
      await original.delete(filePath);
  }

  return {
    writeBytes: (path, offsetBytes, bytes) =>
      intercept({
        label: getLabel('writeBytes', path),
        kind: 'write',
        run: () => original.writeBytes(path, offsetBytes, bytes),
        runHalf: () => original.writeBytes(path, offsetBytes, bytes.subarray(0, bytes.length >> 1)),
      }),
    copy: (sourcePath, path) => interceptCopy('copy', path, () => original.copy(sourcePath, path)),
    copyExternalFile: (file, path) =>
      interceptCopy('copyExternalFile', path, () => original.copyExternalFile(file, path)),
    // A rename is atomic, and needs space for the directory entry.
    move: (sourcePath, path) =>
      intercept({ label: getLabel('move', path), kind: 'write', run: () => original.move(sourcePath, path) }),
    delete: (path) =>
      intercept({
        label: getLabel('delete', path),
        kind: 'remove',
        run: () => original.delete(path),
        runHalf: () => deleteHalf(path),
      }),
  };
}

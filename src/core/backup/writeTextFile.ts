import type { FileStore } from '../../ports/FileStore';
import { createYielder } from '../runtime/yielder';

/** Up to 4,096 code points, so that a piece never ends inside a surrogate pair. */
const TEXT_PIECE = /[^]{1,4096}/gu;

export async function writeTextFile(fileStore: FileStore, path: string, text: string): Promise<void> {
  const yieldToEventLoop = createYielder();
  let offsetBytes = 0;
  for (const [piece] of text.matchAll(TEXT_PIECE)) {
    const bytes = new TextEncoder().encode(piece);
    await fileStore.writeBytes(path, offsetBytes, bytes);
    offsetBytes += bytes.length;
    await yieldToEventLoop();
  }
}

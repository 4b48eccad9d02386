import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type InputFormat,
} from 'mediabunny';

import type { FileStore } from '../../../ports/FileStore';
import { throwIfAborted } from '../../runtime/abort';
import { waitForNextTurn } from '../../runtime/yielder';

/** The containers that are recognized by content, with the extension that the system's decoders expect. */
export const CONTAINER_EXTENSIONS = new Map<InputFormat, string>([
  [MP4, 'm4a'],
  [QTFF, 'mov'],
  [MATROSKA, 'mkv'],
  [WEBM, 'webm'],
  [WAVE, 'wav'],
  [OGG, 'ogg'],
  [FLAC, 'flac'],
  [MP3, 'mp3'],
  [ADTS, 'aac'],
]);

// mediabunny warns about every codec that it does not know. Decoding is the system's job, so those do not matter.
Logging.level = LogLevel.Errors;

const CACHE_SIZE_BYTES = 2 ** 20;

/** Runs `operation` on the file at `path`, which is read in pieces. A read rejects once `signal` is aborted. */
export async function withMediaInput<Result>(
  fileStore: FileStore,
  path: string,
  signal: AbortSignal,
  operation: (input: Input) => Promise<Result>,
): Promise<Result> {
  const source = new CustomSource({
    getSize: async () => (await fileStore.getSizeBytes(path)) ?? 0,
    async read(startOffset, endOffset) {
      await waitForNextTurn();
      throwIfAborted(signal);
      return fileStore.readBytes(path, startOffset, endOffset - startOffset);
    },
    maxCacheSize: CACHE_SIZE_BYTES,
    prefetchProfile: 'fileSystem',
    // Only a prefetch that nothing awaits ends here. If its bytes are needed, they are read again.
    handleUnhandledError: () => {},
  });
  const input = new Input({ source, formats: [...CONTAINER_EXTENSIONS.keys()] });
  try {
    return await operation(input);
  } finally {
    input.dispose();
  }
}

import type { Adapters } from '../../ports/Adapters';
import { throwIfAborted, withAbortController } from '../runtime/abort';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { hasStorageFor } from '../runtime/storageReserve';
import { createYielder } from '../runtime/yielder';
import { getModelPath, type ManifestEntry } from './modelManifest';

const RANGE_BYTES = 4 * 1024 * 1024;
/** A write blocks the JavaScript thread on a phone. */
const WRITE_BYTES = 512 * 1024;
export const STALL_TIMEOUT_MS = 30_000;
/** Consecutive requests that may fail without delivering a byte. */
const MAX_EMPTY_ATTEMPT_COUNT = 3;

type DownloadAdapters = Pick<Adapters, 'clock' | 'fileStore' | 'modelSource'>;

interface DownloadOptions {
  signal: AbortSignal;
  /** Receives the number of bytes of the file that have arrived, starting with those already stored. */
  onProgress: (receivedBytes: number) => void;
}

/** Returns the bytes that arrived before the range ended, failed, timed out or was aborted. */
function receiveRange(
  { clock, modelSource }: DownloadAdapters,
  { url, sizeBytes }: ManifestEntry,
  offsetBytes: number,
  { signal, onProgress }: DownloadOptions,
): Promise<{ bytes: Uint8Array; hasTimedOut: boolean }> {
  const buffer = new Uint8Array(Math.min(RANGE_BYTES, sizeBytes - offsetBytes));
  let receivedBytes = 0;
  return withAbortController([signal], async (controller) => {
    const startStallTimer = () => clock.setTimer(() => controller.abort(), STALL_TIMEOUT_MS);
    let cancelStallTimer = startStallTimer();
    function onData(bytes: Uint8Array): void {
      buffer.set(bytes, receivedBytes);
      receivedBytes += bytes.length;
      cancelStallTimer();
      cancelStallTimer = startStallTimer();
      onProgress(offsetBytes + receivedBytes);
    }
    const request = { url, offsetBytes, lengthBytes: buffer.length, onData, signal: controller.signal };
    // A network failure is expected here. The caller sees it as a short range.
    await Promise.allSettled([modelSource.fetchRange(request)]);
    cancelStallTimer();
    return { bytes: buffer.subarray(0, receivedBytes), hasTimedOut: controller.signal.aborted };
  });
}

/** Continues the file of `entry` from its stored size until it has `entry.sizeBytes` bytes. */
export async function downloadModelFile(
  adapters: DownloadAdapters,
  entry: ManifestEntry,
  options: DownloadOptions,
): Promise<Outcome<undefined, 'stalled' | 'storageFull'>> {
  const { fileStore } = adapters;
  const path = getModelPath(entry);
  const yieldToEventLoop = createYielder();
  let offsetBytes = (await fileStore.getSizeBytes(path)) ?? 0;
  let emptyAttemptCount = 0;
  options.onProgress(offsetBytes);

  while (offsetBytes < entry.sizeBytes) {
    if (!(await hasStorageFor(fileStore, entry.sizeBytes - offsetBytes))) return fail('storageFull');
    throwIfAborted(options.signal);
    const { bytes, hasTimedOut } = await receiveRange(adapters, entry, offsetBytes, options);
    for (let start = 0; start < bytes.length; start += WRITE_BYTES) {
      await fileStore.writeBytes(path, offsetBytes + start, bytes.slice(start, start + WRITE_BYTES));
      await yieldToEventLoop();
    }
    offsetBytes += bytes.length;
    throwIfAborted(options.signal);
    emptyAttemptCount = bytes.length === 0 ? emptyAttemptCount + 1 : 0;
    if (hasTimedOut || emptyAttemptCount === MAX_EMPTY_ATTEMPT_COUNT) return fail('stalled');
  }
  return succeed();
}

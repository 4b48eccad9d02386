import type { AudioDecoder } from '../../ports/AudioDecoder';
import { throwIfAborted } from '../runtime/abort';
import { createSpeechScanner, type DetectSpeech, type ScannedBlock } from './speechScanner';
import { createWindowPacker, type SpeechWindow } from './windowPacker';

interface StreamOptions {
  startMs: number;
  signal: AbortSignal;
  detectSpeech: DetectSpeech;
  /** Decoding waits for the returned promise, so memory does not grow with the duration. */
  onWindow(speechWindow: SpeechWindow): Promise<void>;
  /** All speech before `positionMs` has been passed to `onWindow`. */
  onProgress(positionMs: number): void;
}

/** Decodes the file at `path` from `startMs` and delivers its speech in windows. */
export async function streamSpeechWindows(
  audioDecoder: AudioDecoder,
  path: string,
  { startMs, signal, detectSpeech, onWindow, onProgress }: StreamOptions,
): Promise<void> {
  const scanner = createSpeechScanner(startMs, detectSpeech);
  const packer = createWindowPacker();

  async function packBlock(block: ScannedBlock): Promise<void> {
    for (const speechWindow of block.spans.flatMap(packer.addSpan)) await onWindow(speechWindow);
    onProgress(packer.getPendingStartMs() ?? block.endMs);
  }

  await audioDecoder.decode(path, {
    startMs,
    signal,
    async onChunk(chunk) {
      const block = await scanner.addChunk(chunk);
      if (block) await packBlock(block);
    },
  });
  // An aborted decoder resolves early, which must not pass for the end of the recording.
  throwIfAborted(signal);
  await packBlock(await scanner.finish());
  const lastWindow = packer.finish();
  if (lastWindow) await onWindow(lastWindow);
}

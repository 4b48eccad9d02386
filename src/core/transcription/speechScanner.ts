import type { TimeRange } from '../../ports/VoiceActivityDetector';
import { concatenateSamples, getDurationMs, sliceSamples, toSampleCount } from '../speech/pcm';

const BLOCK_MS = 30_000;
/** The detector also receives this duration on both sides of a block, so that a block's edge loses no syllable. */
const CONTEXT_MS = 1000;

/** Uninterrupted speech. Times are whole milliseconds in the recording. */
export interface SpeechSpan extends TimeRange {
  samples: Int16Array;
}

export interface ScannedBlock {
  /** In order and without overlap. Speech that crosses the block's end continues in the next block. */
  spans: SpeechSpan[];
  endMs: number;
}

export type DetectSpeech = (samples: Int16Array) => Promise<TimeRange[]>;

/** Finds the speech in a stream of samples that begins at `startMs`, holding about one block at a time. */
export function createSpeechScanner(startMs: number, detectSpeech: DetectSpeech) {
  let chunks: Int16Array[] = [];
  let bufferedSampleCount = 0;
  let bufferStartMs = startMs;
  let blockStartMs = startMs;

  async function scanBlock(lookaheadMs: number): Promise<ScannedBlock> {
    const samples = concatenateSamples(chunks);
    const endMs = bufferStartMs + getDurationMs(samples) - lookaheadMs;
    const spans: SpeechSpan[] = [];
    for (const range of endMs > blockStartMs ? await detectSpeech(samples) : []) {
      const spanStartMs = Math.max(
        bufferStartMs + Math.round(range.startMs),
        spans.at(-1)?.endMs ?? blockStartMs,
      );
      const spanEndMs = Math.min(bufferStartMs + Math.round(range.endMs), endMs);
      if (spanEndMs <= spanStartMs) continue;
      const spanSamples = sliceSamples(samples, spanStartMs - bufferStartMs, spanEndMs - bufferStartMs);
      spans.push({ startMs: spanStartMs, endMs: spanEndMs, samples: spanSamples });
    }

    const nextBufferStartMs = Math.max(bufferStartMs, endMs - CONTEXT_MS);
    const remainder = samples.slice(toSampleCount(nextBufferStartMs - bufferStartMs));
    chunks = [remainder];
    bufferedSampleCount = remainder.length;
    bufferStartMs = nextBufferStartMs;
    blockStartMs = endMs;
    return { spans, endMs };
  }

  return {
    /** Returns null until a block is complete. */
    async addChunk(chunk: Int16Array): Promise<ScannedBlock | null> {
      chunks.push(chunk);
      bufferedSampleCount += chunk.length;
      return bufferedSampleCount < toSampleCount(BLOCK_MS + 2 * CONTEXT_MS) ? null : scanBlock(CONTEXT_MS);
    },
    finish: () => scanBlock(0),
  };
}

import type { TimeRange } from '../../ports/VoiceActivityDetector';
import { concatenateSamples, measureFrameLevels, sliceSamples } from '../speech/pcm';
import type { SpeechSpan } from './speechScanner';

/** Whisper's encoder costs the same for any input up to this duration. */
export const MAX_WINDOW_MS = 30_000;
/** A window ends at its last pause if it is then at least this full, and otherwise at its quietest frame. */
const MIN_WINDOW_MS = 22_000;
const QUIET_FRAME_MS = 100;

/** Speech with the silence between its ranges removed. */
export interface SpeechWindow {
  samples: Int16Array;
  /** The parts of the recording that `samples` holds, in order. Never empty. */
  ranges: TimeRange[];
  startMs: number;
  endMs: number;
}

function sumDurationsMs(ranges: readonly TimeRange[]): number {
  return ranges.reduce((durationMs, range) => durationMs + range.endMs - range.startMs, 0);
}

function sliceSpan(span: SpeechSpan, startMs: number, endMs: number): SpeechSpan {
  return {
    startMs,
    endMs,
    samples: sliceSamples(span.samples, startMs - span.startMs, endMs - span.startMs),
  };
}

/** Returns the middle of the latest quietest frame of `span`. */
function findQuietestTimeMs(span: SpeechSpan): number {
  const levels = measureFrameLevels(span.samples, QUIET_FRAME_MS);
  return span.startMs + (levels.lastIndexOf(Math.min(...levels)) + 0.5) * QUIET_FRAME_MS;
}

function createWindow(spans: readonly SpeechSpan[]): SpeechWindow {
  return {
    samples: concatenateSamples(spans.map((span) => span.samples)),
    ranges: spans.map(({ startMs, endMs }) => ({ startMs, endMs })),
    startMs: spans[0]!.startMs,
    endMs: spans.at(-1)!.endMs,
  };
}

/** Packs spans into windows. Every millisecond of every span is in exactly one window, in order. */
export function createWindowPacker() {
  const pendingSpans: SpeechSpan[] = [];

  function appendSpan(span: SpeechSpan): void {
    const lastSpan = pendingSpans.at(-1);
    if (lastSpan?.endMs !== span.startMs) return void pendingSpans.push(span);
    const samples = concatenateSamples([lastSpan.samples, span.samples]);
    pendingSpans.splice(-1, 1, { startMs: lastSpan.startMs, endMs: span.endMs, samples });
  }

  /** Only the last pending span can cross the window's limit, because `addSpan` packs after each one. */
  function takeFullWindow(): SpeechWindow {
    const spans = pendingSpans.splice(0, pendingSpans.length - 1);
    const filledMs = sumDurationsMs(spans);
    if (filledMs >= MIN_WINDOW_MS) return createWindow(spans);

    const span = pendingSpans.pop()!;
    const originMs = span.startMs - filledMs;
    const cutMs = findQuietestTimeMs(sliceSpan(span, originMs + MIN_WINDOW_MS, originMs + MAX_WINDOW_MS));
    pendingSpans.push(sliceSpan(span, cutMs, span.endMs));
    return createWindow([...spans, sliceSpan(span, span.startMs, cutMs)]);
  }

  return {
    /** Returns the windows that `span` completes. */
    addSpan(span: SpeechSpan): SpeechWindow[] {
      appendSpan(span);
      const windows: SpeechWindow[] = [];
      while (sumDurationsMs(pendingSpans) > MAX_WINDOW_MS) windows.push(takeFullWindow());
      return windows;
    },
    /** Returns the start of the speech that is in no window yet, or null. */
    getPendingStartMs: (): number | null => pendingSpans[0]?.startMs ?? null,
    finish: (): SpeechWindow | null =>
      pendingSpans.length > 0 ? createWindow(pendingSpans.splice(0)) : null,
  };
}

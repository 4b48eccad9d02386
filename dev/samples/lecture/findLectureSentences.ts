import { getDurationMs } from '../../../src/core/speech/pcm';
import type { RecognizedSegment } from '../../../src/ports/SpeechRecognizer';
import { computeEnvelope, correlateAt, ENVELOPE_FRAME_MS } from './fingerprint';
import fingerprints from './fingerprints.json';
import script from './script.json';

const MIN_CORRELATION = 0.93;

function findFingerprint(envelope: number[], fingerprint: number[]): number | null {
  let best = { frameIndex: null as number | null, correlation: MIN_CORRELATION };
  for (let frameIndex = 0; frameIndex + fingerprint.length <= envelope.length; frameIndex++) {
    const correlation = correlateAt(envelope, frameIndex, fingerprint);
    if (correlation > best.correlation) best = { frameIndex, correlation };
  }
  return best.frameIndex;
}

/** Returns the sample lecture's sentences that begin in `samples`, with times relative to its start. */
export function findLectureSentences(samples: Int16Array): RecognizedSegment[] {
  const envelope = computeEnvelope(samples);
  return script.sentences
    .flatMap((sentence, sentenceIndex) => {
      const frameIndex = findFingerprint(envelope, fingerprints[sentenceIndex]!);
      if (frameIndex === null) return [];
      const startMs = frameIndex * ENVELOPE_FRAME_MS;
      const endMs = Math.min(startMs + sentence.endMs - sentence.startMs, getDurationMs(samples));
      return [{ startMs, endMs, text: sentence.text }];
    })
    .sort((a, b) => a.startMs - b.startMs);
}

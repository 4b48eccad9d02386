import { AudioStreamError, streamAudioData, type StreamAudioDataChunk } from '@siteed/audio-studio';

import {
  AudioDecodeError,
  PCM_SAMPLE_RATE_HZ,
  type AudioDecoder,
  type DecodeOptions,
} from '../../ports/AudioDecoder';
import { createPcmConverter, type PcmConverter } from './pcmConverter';

const FORMAT_ERROR_CODES = ['ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT', 'ERR_AUDIO_STREAM_DECODE_FAILED'];

function translateError(error: unknown, path: string): unknown {
  if (!(error instanceof AudioStreamError) || !FORMAT_ERROR_CODES.includes(error.code)) return error;
  // iOS also reports "No audio track found" for a file that it cannot parse, so that message proves nothing more.
  return new AudioDecodeError('unsupported', `path (${path}) cannot be decoded: ${error.message}`, {
    cause: error,
  });
}

/**
 * Converts chunks and passes them to `onChunk`. streamAudioData keeps delivering buffered chunks after an abort or
 * an error, can reject while a callback is running, and replaces a callback's error with its own.
 */
function createChunkConsumer({ signal, onChunk }: DecodeOptions) {
  let converter: PcmConverter | undefined;
  let lastDelivery = Promise.resolve();
  let isClosed = false;

  async function deliver(samples: Int16Array | undefined): Promise<void> {
    if (samples?.length) await onChunk(samples);
  }

  async function convertChunk({
    samples,
    sampleRate,
    channels,
    isFinal,
  }: StreamAudioDataChunk): Promise<void> {
    if (isClosed || signal.aborted) return;
    converter ??= createPcmConverter(sampleRate);
    await deliver(converter.convert(samples, channels));
    if (isFinal && !signal.aborted) await deliver(converter.flush());
  }

  return {
    consumeChunk: (chunk: StreamAudioDataChunk) =>
      (lastDelivery = lastDelivery.then(() => convertChunk(chunk))),
    /** Waits for the running callback, and rejects with its error. */
    close(): Promise<void> {
      isClosed = true;
      return lastDelivery;
    },
  };
}

export function createAudioStudioDecoder({
  resolveUri,
}: {
  resolveUri: (path: string) => string;
}): AudioDecoder {
  return {
    async decode(path, options) {
      const consumer = createChunkConsumer(options);
      try {
        await streamAudioData(
          {
            fileUri: resolveUri(path),
            startTimeMs: options.startMs > 0 ? options.startMs : undefined,
            targetSampleRate: PCM_SAMPLE_RATE_HZ,
            // iOS ignores `channels`, so each chunk is mixed down by its own channel count.
            channels: 1,
            signal: options.signal,
          },
          { onChunk: consumer.consumeChunk },
        );
      } catch (error) {
        await consumer.close();
        if (!options.signal.aborted) throw translateError(error, path);
      }
    },
  };
}

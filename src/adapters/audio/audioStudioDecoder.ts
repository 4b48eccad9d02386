import { AudioStreamError, streamAudioData, type StreamAudioDataChunk } from '@siteed/audio-studio';

import {
  AudioDecodeError,
  PCM_SAMPLE_RATE_HZ,
  type AudioDecoder,
  type DecodeOptions,
} from '../../ports/AudioDecoder';
import { createPcmConverter, type PcmConverter } from './pcmConverter';

const DECODE_ERROR_CODE = 'ERR_AUDIO_STREAM_DECODE_FAILED';
const FORMAT_ERROR_CODES = ['ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT', DECODE_ERROR_CODE];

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

async function streamFile(fileUri: string, options: DecodeOptions): Promise<void> {
  const consumer = createChunkConsumer(options);
  try {
    await streamAudioData(
      {
        fileUri,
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
    if (!options.signal.aborted) throw error;
  }
}

export function createAudioStudioDecoder({
  resolveUri,
}: {
  resolveUri: (path: string) => string;
}): AudioDecoder {
  /**
   * An interrupted iOS reader and a reclaimed Android codec give the same error as a damaged file. Decoding therefore
   * resumes after the last delivered sample, and fails only when an attempt delivers nothing.
   */
  async function decode(path: string, options: DecodeOptions): Promise<void> {
    let sampleCount = 0;
    function onChunk(samples: Int16Array) {
      sampleCount += samples.length;
      return options.onChunk(samples);
    }
    try {
      await streamFile(resolveUri(path), { ...options, onChunk });
    } catch (error) {
      const isResumable =
        error instanceof AudioStreamError && error.code === DECODE_ERROR_CODE && sampleCount > 0;
      if (!isResumable) throw translateError(error, path);
      await decode(path, {
        ...options,
        startMs: options.startMs + (sampleCount * 1000) / PCM_SAMPLE_RATE_HZ,
      });
    }
  }

  return { decode };
}

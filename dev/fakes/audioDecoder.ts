import { AudioSampleSink, EncodedPacketSink, type Input, type InputAudioTrack } from 'mediabunny';

import { createPcmConverter } from '../../src/adapters/audio/pcmConverter';
import { withMediaInput } from '../../src/core/recordings/audio/mediaInput';
import { AudioDecodeError, PCM_SAMPLE_RATE_HZ, type AudioDecoder } from '../../src/ports/AudioDecoder';
import type { FileStore } from '../../src/ports/FileStore';

const MAX_SILENT_PACKET_BYTES = 16;
const TONE = Int16Array.from({ length: PCM_SAMPLE_RATE_HZ }, (_, index) =>
  Math.round(8_000 * Math.sin((2 * Math.PI * 220 * index) / PCM_SAMPLE_RATE_HZ)),
);

async function* decodePcm(track: InputAudioTrack, startSeconds: number): AsyncGenerator<Int16Array> {
  const sampleRateHz = await track.getSampleRate();
  const converter = createPcmConverter(sampleRateHz);
  for await (const sample of new AudioSampleSink(track).samples(startSeconds)) {
    const { numberOfChannels: channelCount, numberOfFrames: frameCount, timestamp } = sample;
    const samples = new Float32Array(frameCount * channelCount);
    sample.copyTo(samples, { planeIndex: 0, format: 'f32' });
    sample.close();
    const skippedFrameCount = Math.max(0, Math.round((startSeconds - timestamp) * sampleRateHz));
    yield converter.convert(samples.subarray(skippedFrameCount * channelCount), channelCount);
  }
  yield converter.flush();
}

/** Gives each compressed packet its true duration: zeros for a packet as small as encoded silence, else a tone. */
async function* synthesizePackets(track: InputAudioTrack, startSeconds: number): AsyncGenerator<Int16Array> {
  const sink = new EncodedPacketSink(track);
  let position = Math.round(startSeconds * PCM_SAMPLE_RATE_HZ);
  let packet = (await sink.getPacket(startSeconds)) ?? (await sink.getFirstPacket());
  for (; packet; packet = await sink.getNextPacket(packet)) {
    const sampleCount = Math.round((packet.timestamp + packet.duration) * PCM_SAMPLE_RATE_HZ) - position;
    if (sampleCount <= 0) continue;
    const samples = new Int16Array(sampleCount);
    if (packet.byteLength > MAX_SILENT_PACKET_BYTES) samples.set(TONE.subarray(0, sampleCount));
    yield samples;
    position += sampleCount;
  }
}

async function* groupBySecond(pieces: AsyncIterable<Int16Array>): AsyncGenerator<Int16Array> {
  let chunk = new Int16Array(PCM_SAMPLE_RATE_HZ);
  let sampleCount = 0;
  for await (let piece of pieces) {
    while (piece.length > 0) {
      const head = piece.subarray(0, chunk.length - sampleCount);
      chunk.set(head, sampleCount);
      sampleCount += head.length;
      piece = piece.subarray(head.length);
      if (sampleCount < chunk.length) continue;
      yield chunk;
      chunk = new Int16Array(PCM_SAMPLE_RATE_HZ);
      sampleCount = 0;
    }
  }
  if (sampleCount > 0) yield chunk.slice(0, sampleCount);
}

async function* decodeChunks(input: Input, path: string, startMs: number): AsyncGenerator<Int16Array> {
  try {
    const [track] = await input.getAudioTracks();
    if (!track) throw new AudioDecodeError('no_audio_track', `path (${path}) has no audio track`);
    const isPcm = /^(pcm-|ulaw|alaw)/.test((await track.getCodec()) ?? '');
    yield* groupBySecond((isPcm ? decodePcm : synthesizePackets)(track, startMs / 1000));
  } catch (error) {
    if (error instanceof AudioDecodeError) throw error;
    throw new AudioDecodeError('unsupported', `path (${path}) cannot be decoded`, { cause: error });
  }
}

/** Decodes PCM for real and compressed audio by its packets' durations, reading the file in pieces. */
export function createFakeAudioDecoder(fileStore: FileStore): AudioDecoder {
  return {
    decode: (path, { startMs, signal, onChunk }) =>
      withMediaInput(fileStore, path, new AbortController().signal, async (input) => {
        for await (const chunk of decodeChunks(input, path, startMs)) {
          if (signal.aborted) return;
          await onChunk(chunk);
        }
      }),
  };
}

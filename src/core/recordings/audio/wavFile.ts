import type { Adapters } from '../../../ports/Adapters';
import { PCM_SAMPLE_RATE_HZ } from '../../../ports/AudioDecoder';
import { throwIfAborted } from '../../runtime/abort';

const HEADER_SIZE_BYTES = 44;
export const WAV_BYTES_PER_SECOND = PCM_SAMPLE_RATE_HZ * 2;

/** Creates the header of a 16-bit PCM WAV file. */
export function createWavHeader(
  dataSizeBytes: number,
  { sampleRateHz = PCM_SAMPLE_RATE_HZ, channelCount = 1 } = {},
): Uint8Array {
  const header = new Uint8Array(HEADER_SIZE_BYTES);
  const view = new DataView(header.buffer);
  const writeTag = (offset: number, tag: string) => header.set(new TextEncoder().encode(tag), offset);
  writeTag(0, 'RIFF');
  view.setUint32(4, HEADER_SIZE_BYTES - 8 + dataSizeBytes, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, channelCount, true);
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * channelCount * 2, true); // Bytes per second
  view.setUint16(32, channelCount * 2, true); // Bytes per frame
  view.setUint16(34, 16, true); // Bits per sample
  writeTag(36, 'data');
  view.setUint32(40, dataSizeBytes, true);
  return header;
}

/** Decodes the first audio track into a 16 kHz mono WAV file. */
export async function decodeToWav(
  { audioDecoder, fileStore }: Pick<Adapters, 'audioDecoder' | 'fileStore'>,
  sourcePath: string,
  destinationPath: string,
  signal: AbortSignal,
): Promise<void> {
  let dataSizeBytes = 0;
  await fileStore.writeBytes(destinationPath, 0, createWavHeader(dataSizeBytes));
  await audioDecoder.decode(sourcePath, {
    startMs: 0,
    signal,
    async onChunk({ buffer, byteOffset, byteLength }) {
      const bytes = new Uint8Array(buffer, byteOffset, byteLength);
      await fileStore.writeBytes(destinationPath, HEADER_SIZE_BYTES + dataSizeBytes, bytes);
      dataSizeBytes += byteLength;
    },
  });
  throwIfAborted(signal);
  await fileStore.writeBytes(destinationPath, 0, createWavHeader(dataSizeBytes));
}

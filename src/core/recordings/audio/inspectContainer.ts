import { ADTS, EncodedPacketSink, MP3, type Input, type InputAudioTrack } from 'mediabunny';

import type { FileStore } from '../../../ports/FileStore';
import { throwIfAborted } from '../../runtime/abort';
import { createYielder, waitForNextTurn } from '../../runtime/yielder';
import { MAX_RECORDING_DURATION_MS } from '../limits';
import { CONTAINER_EXTENSIONS, withMediaInput } from './mediaInput';

const SCAN_STEP_SECONDS = 2;

export interface ContainerInfo {
  extension: string;
  hasAudio: boolean;
  hasVideo: boolean;
  isAac: boolean;
  /** A bare AAC stream, in which Android's player cannot seek. */
  isAdts: boolean;
}

async function readContainerInfo(input: Input): Promise<ContainerInfo> {
  const format = await input.getFormat();
  // Trying every format takes a time slice of its own.
  await waitForNextTurn();
  const [audioTrack] = await input.getAudioTracks();
  return {
    extension: CONTAINER_EXTENSIONS.get(format)!,
    hasAudio: audioTrack !== undefined,
    hasVideo: (await input.getVideoTracks()).length > 0,
    isAac: (await audioTrack?.getCodec()) === 'aac',
    isAdts: format === ADTS,
  };
}

/** `computeDuration` would parse all frames and yield only between reads. */
async function scanDurationSeconds(track: InputAudioTrack): Promise<number> {
  const sink = new EncodedPacketSink(track);
  const yieldToEventLoop = createYielder();
  for (let seconds = 0; ; seconds += SCAN_STEP_SECONDS) {
    const packet = await sink.getPacket(seconds, { metadataOnly: true });
    const endSeconds = packet ? packet.timestamp + packet.duration : 0;
    if (endSeconds + SCAN_STEP_SECONDS <= seconds) return endSeconds;
    await yieldToEventLoop();
  }
}

async function readDurationMs(input: Input): Promise<number | null> {
  const [track] = await input.getAudioTracks();
  if (!track) return null;
  const format = await input.getFormat();
  if (format === ADTS) return Math.round((await scanDurationSeconds(track)) * 1000);
  const statedSeconds = (await track.getDurationFromMetadata()) ?? (await track.computeDuration());
  // Without a Xing header, an MP3's duration is extrapolated from its first frame and can be 20 times too long.
  const needsScan = format === MP3 && statedSeconds * 1000 > MAX_RECORDING_DURATION_MS;
  const seconds = needsScan ? await scanDurationSeconds(track) : statedSeconds;
  return Math.round(seconds * 1000);
}

async function parseContainer<Result>(
  fileStore: FileStore,
  path: string,
  signal: AbortSignal,
  read: (input: Input) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await withMediaInput(fileStore, path, signal, read);
  } catch {
    // mediabunny throws plain errors for malformed input. The system's decoder decides whether the file is usable.
    throwIfAborted(signal);
    return null;
  }
}

/** Returns null for a container that is unknown or malformed. */
export function inspectContainer(fileStore: FileStore, path: string, signal: AbortSignal) {
  return parseContainer(fileStore, path, signal, readContainerInfo);
}

/** Returns the duration that the container states for its first audio track, or null. Nothing is decoded. */
export function readContainerDurationMs(fileStore: FileStore, path: string, signal: AbortSignal) {
  return parseContainer(fileStore, path, signal, readDurationMs);
}

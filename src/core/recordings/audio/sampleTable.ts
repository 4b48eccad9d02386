import { createBox, encodeUint32s, type Box } from './mp4Box';

export interface AacPacket {
  bytes: Uint8Array;
  /** In samples. */
  duration: number;
}

/** A table box whose entries are encoded as they arrive. `leadingFields` precede its entry count. */
function createTable(type: string, leadingFields: number[]) {
  const encodedEntries: Uint8Array[] = [];
  let entryCount = 0;
  return {
    addEntries(entries: number[][]): void {
      encodedEntries.push(encodeUint32s(entries.flat()));
      entryCount += entries.length;
    },
    toBox: (): Box => createBox(type, encodeUint32s([...leadingFields, entryCount]), encodedEntries),
  };
}

/** Returns `[packetCount, duration]` for each run of packets that have the same duration. */
function listDurationRuns(packets: readonly AacPacket[]): [number, number][] {
  const runs: [number, number][] = [];
  for (const { duration } of packets) {
    const lastRun = runs.at(-1);
    if (lastRun?.[1] === duration) lastRun[0] += 1;
    else runs.push([1, duration]);
  }
  return runs;
}

/** Builds the index by which a player seeks, one chunk of consecutive packets at a time. */
export function createSampleTable() {
  const version = 0;
  const variableSampleSize = 0;
  const sampleDescriptionIndex = 1;
  const durations = createTable('stts', [version]);
  const chunkLengths = createTable('stsc', [version]);
  const sizes = createTable('stsz', [version, variableSampleSize]);
  const chunkOffsets = createTable('stco', [version]);
  let chunkNumber = 0;
  let lastChunkLength = 0;

  return {
    addChunk(offsetBytes: number, packets: readonly AacPacket[]): void {
      chunkNumber += 1;
      durations.addEntries(listDurationRuns(packets));
      if (packets.length !== lastChunkLength) {
        chunkLengths.addEntries([[chunkNumber, packets.length, sampleDescriptionIndex]]);
      }
      lastChunkLength = packets.length;
      sizes.addEntries(packets.map(({ bytes }) => [bytes.length]));
      chunkOffsets.addEntries([[offsetBytes]]);
    },
    listBoxes: (): Box[] => [durations, chunkLengths, sizes, chunkOffsets].map((table) => table.toBox()),
  };
}

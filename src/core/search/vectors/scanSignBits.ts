/** The sign bits of consecutive embeddings, one after another. */
export interface SignBitBlock {
  chunkIds: Uint32Array;
  signBits: Uint32Array;
}

let bitCountTable: Uint8Array | undefined;

/** The count of set bits in each 16-bit value. On Hermes two look-ups cost less than the arithmetic. */
function getBitCountTable(): Uint8Array {
  if (bitCountTable) return bitCountTable;
  bitCountTable = new Uint8Array(0x10000);
  for (let value = 1; value < 0x10000; value++)
    bitCountTable[value] = bitCountTable[value >> 1]! + (value & 1);
  return bitCountTable;
}

/** Collects the `count` chunks whose sign bits are nearest to `queryBits` by Hamming distance, over several blocks. */
export function createSignBitScan(queryBits: Uint32Array, count: number, scopeMask: Uint8Array | null) {
  const bitCounts = getBitCountTable();
  const wordCount = queryBits.length;
  const chunkIdsByDistance = Array.from({ length: wordCount * 32 + 1 }, (): number[] => []);
  // The least distance that admits `count` chunks so far, and how many chunks are within it.
  let maxDistance = wordCount * 32;
  let keptCount = 0;

  function keepChunk(chunkId: number, distance: number): void {
    chunkIdsByDistance[distance]!.push(chunkId);
    keptCount++;
    while (keptCount - chunkIdsByDistance[maxDistance]!.length >= count) {
      keptCount -= chunkIdsByDistance[maxDistance]!.length;
      maxDistance--;
    }
  }

  return {
    scanBlock({ chunkIds, signBits }: SignBitBlock): void {
      for (let index = 0; index < chunkIds.length; index++) {
        if (scopeMask && !scopeMask[chunkIds[index]!]) continue;
        const offset = index * wordCount;
        let distance = 0;
        for (let word = 0; word < wordCount; word++) {
          const difference = signBits[offset + word]! ^ queryBits[word]!;
          distance += bitCounts[difference & 0xffff]! + bitCounts[difference >>> 16]!;
        }
        if (distance <= maxDistance) keepChunk(chunkIds[index]!, distance);
      }
    },
    listNearestChunkIds: (): number[] =>
      chunkIdsByDistance
        .slice(0, maxDistance + 1)
        .flat()
        .slice(0, count),
  };
}

/** The sign bits of consecutive embeddings, one after another. */
export interface SignBitBlock {
  chunkIds: Uint32Array;
  signBits: Uint32Array;
}

/**
 * Most chunks are rejected after a quarter of their bits: when that part's distance exceeds a quarter of the limit by
 * this many bits. For 512 dimensions that is about three standard deviations.
 */
const EARLY_REJECTION_MARGIN = 13;

let bitCountTable: Uint8Array | undefined;

/** The count of set bits in each 16-bit value. A look-up takes fewer interpreter steps than the arithmetic. */
function getBitCountTable(): Uint8Array {
  if (bitCountTable) return bitCountTable;
  bitCountTable = new Uint8Array(0x10000);
  for (let value = 1; value < 0x10000; value++)
    bitCountTable[value] = bitCountTable[value >> 1]! + (value & 1);
  return bitCountTable;
}

/** The chunks found so far, grouped by Hamming distance. */
interface NearestChunks {
  idsByDistance: number[][];
  /** The least distance that admits the requested count of chunks. */
  maxDistance: number;
  /** How many chunks are within `maxDistance`. */
  keptCount: number;
}

function keepChunk(nearest: NearestChunks, chunkId: number, distance: number, count: number): void {
  nearest.idsByDistance[distance]!.push(chunkId);
  nearest.keptCount++;
  while (nearest.keptCount - nearest.idsByDistance[nearest.maxDistance]!.length >= count) {
    nearest.keptCount -= nearest.idsByDistance[nearest.maxDistance]!.length;
    nearest.maxDistance--;
  }
}

interface SignBitQuery {
  signBits: Uint32Array;
  count: number;
  /** Holds 1 at the id of each chunk that may be returned. Null admits all. */
  scopeMask: Uint8Array | null;
}

// The two word loops are written out because Hermes does not inline calls.
function scanBlock({ chunkIds, signBits }: SignBitBlock, query: SignBitQuery, nearest: NearestChunks): void {
  const { signBits: queryBits, count, scopeMask } = query;
  const bitCounts = getBitCountTable();
  const wordCount = queryBits.length;
  const leadingWordCount = wordCount >> 2;
  for (let index = 0; index < chunkIds.length; index++) {
    if (scopeMask !== null && scopeMask[chunkIds[index]!] !== 1) continue;
    const offset = index * wordCount;
    let distance = 0;
    for (let word = 0; word < leadingWordCount; word++) {
      const difference = signBits[offset + word]! ^ queryBits[word]!;
      distance += bitCounts[difference & 0xffff]! + bitCounts[difference >>> 16]!;
    }
    if (distance > (nearest.maxDistance >> 2) + EARLY_REJECTION_MARGIN) continue;
    for (let word = leadingWordCount; word < wordCount; word++) {
      const difference = signBits[offset + word]! ^ queryBits[word]!;
      distance += bitCounts[difference & 0xffff]! + bitCounts[difference >>> 16]!;
    }
    if (distance <= nearest.maxDistance) keepChunk(nearest, chunkIds[index]!, distance, count);
  }
}

/** Collects the `query.count` chunks whose sign bits are nearest by Hamming distance, one block at a time. */
export function createSignBitScan(query: SignBitQuery) {
  const bitCount = query.signBits.length * 32;
  const idsByDistance = Array.from({ length: bitCount + 1 }, (): number[] => []);
  const nearest: NearestChunks = { idsByDistance, maxDistance: bitCount, keptCount: 0 };
  return {
    scanBlock: (block: SignBitBlock): void => scanBlock(block, query, nearest),
    listNearestChunkIds: (): number[] =>
      idsByDistance
        .slice(0, nearest.maxDistance + 1)
        .flat()
        .slice(0, query.count),
  };
}

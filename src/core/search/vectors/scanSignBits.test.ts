import { createSignBitScan } from './scanSignBits';

const WORD_COUNT = 16;

/** Each chunk's id is its Hamming distance from the zero query. */
function createBlock(distances) {
  const toWords = (distance) => Array.from({ length: WORD_COUNT }, (_, word) => Number(word < distance));
  return { chunkIds: new Uint32Array(distances), signBits: new Uint32Array(distances.flatMap(toWords)) };
}

test('keeps the nearest chunks of all blocks, nearest first', () => {
  const scan = createSignBitScan({ signBits: new Uint32Array(WORD_COUNT), count: 3, scopeMask: null });

  scan.scanBlock(createBlock([9, 2, 14, 7]));
  scan.scanBlock(createBlock([1, 16, 5]));

  expect(scan.listNearestChunkIds()).toEqual([1, 2, 5]);
});

test('applies the scope before taking the nearest', () => {
  const scopeMask = new Uint8Array(10).fill(1, 7);
  const scan = createSignBitScan({ signBits: new Uint32Array(WORD_COUNT), count: 1, scopeMask });

  scan.scanBlock(createBlock([1, 2, 9, 7, 14]));

  expect(scan.listNearestChunkIds()).toEqual([7]);
});

import { flattenImage, hasTransparency } from './flattenImage';

const BMP_HEADER_BYTES = 54;

function createColumn(pixels, { channelCount = 4, sampleBytes = 1 } = {}) {
  const rows = pixels.map((pixel) => Uint8Array.from(pixel));
  return { width: 1, height: rows.length, channelCount, sampleBytes, rows };
}

const readBmpPixels = async (image) => [...(await flattenImage(image)).subarray(BMP_HEADER_BYTES)];

test.each([
  ['a transparent pixel', [0, 0, 0, 0], {}, [255, 255, 255, 0]],
  ['an opaque pixel', [10, 20, 30, 255], {}, [30, 20, 10, 0]],
  ['a translucent pixel', [0, 0, 0, 51], {}, [204, 204, 204, 0]],
  ['a grey pixel', [10, 255], { channelCount: 2 }, [10, 10, 10, 0]],
  ['a 16-bit pixel', [10, 1, 20, 2, 30, 3, 255, 0], { sampleBytes: 2 }, [30, 20, 10, 0]],
])('composites %s over white', async (_name, pixel, format, expectedBytes) => {
  expect(await readBmpPixels(createColumn([pixel], format))).toEqual(expectedBytes);
});

test('writes the bottom row first', async () => {
  const image = createColumn([
    [1, 1, 1, 255],
    [2, 2, 2, 255],
  ]);

  expect(await readBmpPixels(image)).toEqual([2, 2, 2, 0, 1, 1, 1, 0]);
});

test.each([
  [[0, 0, 0, 255], false],
  [[255, 255, 255, 0], true],
])('reports transparency for the pixel %j as %s', (pixel, expected) => {
  expect(hasTransparency(createColumn([pixel]))).toBe(expected);
});

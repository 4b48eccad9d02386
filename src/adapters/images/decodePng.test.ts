import { createPng, PNG_COLOR_TYPES } from '../../../test/support/createPng';
import { decodePng } from './decodePng';

test.each([
  ['None', [0, 30, 40, 50, 60]],
  ['Sub', [1, 30, 40, 20, 20]],
  ['Up', [2, 20, 20, 206, 40]],
  ['Average', [3, 25, 30, 241, 30]],
  ['Paeth', [4, 20, 20, 206, 20]],
])('reverses the %s filter', async (_name, scanline) => {
  const png = createPng([[0, 10, 20, 100, 20], scanline], { width: 2, colorType: PNG_COLOR_TYPES.greyAlpha });

  const { rows } = await decodePng(png);

  expect([...rows[1]]).toEqual([30, 40, 50, 60]);
});

test('returns null for an image without an alpha channel', async () => {
  expect(await decodePng(createPng([[0, 1, 2, 3]], { colorType: PNG_COLOR_TYPES.rgb }))).toBeNull();
});

import { parseManifest } from './modelManifest';

const ENTRY = { id: 'silero-vad', kind: 'vad', url: 'vad.bin', sizeBytes: 10, sha256: 'a'.repeat(64) };

test('accepts a valid entry', () => {
  expect(parseManifest({ models: [ENTRY] }).models).toEqual([ENTRY]);
});

test.each([
  ['url', 'https://example.com/vad.bin'],
  ['url', '../vad.bin'],
  ['sizeBytes', 0],
  ['sha256', 'abc'],
  ['id', 'unknown-model'],
])('names the field when %s is %p', (field, value) => {
  expect(() => parseManifest({ models: [{ ...ENTRY, [field]: value }] })).toThrow(`models[0].${field}`);
});

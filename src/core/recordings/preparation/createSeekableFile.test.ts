import { listSeekableFormats } from './createSeekableFile';

test.each([
  ['a.ts', ['wav']],
  ['a.amr', []],
])('converts the shared file %s, whose container is unknown, to %j', (filePath, expected) => {
  expect(listSeekableFormats(null, { origin: 'shared', filePath })).toEqual(expected);
});

import { createNodeFileStore } from '../../../../dev/node/nodeFileStore';
import { createTemporaryDirectory } from '../../../../test/support/temporaryFiles';
import { readTextFile } from './readTextFile';

const TEXT = 'Café 记忆 🧠';
const READ_LENGTH_BYTES = 65_536;

async function readBytesAsText(bytes) {
  const fileStore = createNodeFileStore(createTemporaryDirectory());
  await fileStore.writeBytes('a.txt', 0, bytes);
  return readTextFile(fileStore, 'a.txt', new AbortController().signal);
}

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16LE with a byte order mark', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16BE with a byte order mark', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
])('decodes %s', async (_name, bytes) => {
  expect(await readBytesAsText(bytes)).toEqual({ ok: true, value: TEXT });
});

test.each([
  ['Windows-1252', Buffer.from('Café noir', 'latin1'), 'text_encoding'],
  ['Shift JIS', Buffer.from([0x8b, 0x4c, 0x89, 0xaf]), 'text_encoding'],
  ['UTF-8 that ends inside a character', Buffer.from(TEXT).subarray(0, -1), 'text_encoding'],
  ['UTF-16 without a byte order mark', Buffer.from('Memory', 'utf16le'), 'text_binary'],
  ['UTF-32', Buffer.from([0xff, 0xfe, 0, 0, 0x41, 0, 0, 0]), 'text_binary'],
  ['a zip file', Buffer.from([0x50, 0x4b, 3, 4, 0, 0xff, 0x9c]), 'text_binary'],
  ['whitespace', Buffer.from(' \r\n'), 'import_empty'],
])('refuses %s', async (_name, bytes, code) => {
  expect(await readBytesAsText(bytes)).toEqual({ ok: false, code });
});

test('normalizes Windows and classic Mac line endings', async () => {
  expect((await readBytesAsText(Buffer.from('a\r\nb\rc\n'))).value).toBe('a\nb\nc\n');
});

test.each([
  ['a character', '记', '记'],
  ['a CRLF', '\r\nb', '\nb'],
])('keeps %s that spans two reads', async (_name, tail, expectedTail) => {
  const { value } = await readBytesAsText(Buffer.from('a'.repeat(READ_LENGTH_BYTES - 1) + tail));

  expect(value.slice(READ_LENGTH_BYTES - 1)).toBe(expectedTail);
});

import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { FileStore } from '../../../ports/FileStore';
import { throwIfAborted } from '../../runtime/abort';
import { fail, succeed, type Outcome } from '../../runtime/outcome';
import { createYielder, waitForNextTurn } from '../../runtime/yielder';

const READ_LENGTH_BYTES = 65_536;
const LONGEST_BOM_BYTES = 3;

/** Decodes UTF-8, or UTF-16 with a byte order mark, strictly. Line endings become `\n`. */
export async function readTextFile(
  fileStore: FileStore,
  path: string,
  signal: AbortSignal,
): Promise<Outcome<string, 'import_empty' | 'text_binary' | 'text_encoding'>> {
  const encoding = getBOMEncoding(await fileStore.readBytes(path, 0, LONGEST_BOM_BYTES)) ?? 'utf-8';
  const decoder = new TextDecoder(encoding, { fatal: true });
  const yieldToEventLoop = createYielder();
  const pieces: string[] = [];
  let hasText = false;
  let isAfterCarriageReturn = false;
  let hasMoreBytes = true;
  for (let offsetBytes = 0; hasMoreBytes; offsetBytes += READ_LENGTH_BYTES) {
    throwIfAborted(signal);
    const bytes = await fileStore.readBytes(path, offsetBytes, READ_LENGTH_BYTES);
    hasMoreBytes = bytes.length === READ_LENGTH_BYTES;
    let text: string;
    try {
      text = decoder.decode(bytes, { stream: hasMoreBytes });
    } catch {
      return fail(encoding === 'utf-8' && bytes.includes(0) ? 'text_binary' : 'text_encoding');
    }
    // NUL is valid in both encodings, but only binary data and other encodings produce it.
    if (text.includes('\0')) return fail('text_binary');
    pieces.push((isAfterCarriageReturn ? text.replace(/^\n/, '') : text).replace(/\r\n?/g, '\n'));
    isAfterCarriageReturn = text.endsWith('\r');
    hasText ||= /\S/.test(text);
    await yieldToEventLoop();
  }
  if (!hasText) return fail('import_empty');
  // Joining copies the whole text in one step.
  await waitForNextTurn();
  const body = pieces.join('');
  await yieldToEventLoop();
  return succeed(body);
}

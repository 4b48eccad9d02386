import fc from 'fast-check';

import { splitChunks } from './splitChunks';

const piece = fc.oneof(
  fc.lorem({ mode: 'sentences' }),
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(
    ' ',
    '\n',
    '\n\n',
    '线粒体产生能量。'.repeat(30),
    'x'.repeat(1500),
    '😀'.repeat(401),
    ' '.repeat(2000),
  ),
);
const anyPage = fc.array(piece, { maxLength: 20 }).map((pieces) => pieces.join(''));
const anyDocument = fc.array(anyPage, { minLength: 1, maxLength: 4 }).map((pages) => {
  const body = pages.join('');
  const anchors = pages.map((_, index) => ({
    offset: pages.slice(0, index).join('').length,
    pageNumber: index + 1,
  }));
  return { pages, body, chunks: [...splitChunks(body, anchors)] };
});

const removeSpaces = (text) => text.replace(/\s/g, '');
const listTexts = (body) => [...splitChunks(body, [])].map(({ text }) => text);

test('no chunk is empty or over 1,200 characters', () => {
  fc.assert(
    fc.property(anyDocument, ({ chunks }) =>
      chunks.every(({ text }) => text.trim() !== '' && text.length <= 1200),
    ),
  );
});

test('a chunk is the body between its offsets', () => {
  fc.assert(
    fc.property(anyDocument, ({ body, chunks }) =>
      chunks.every(({ text, startOffset, endOffset }) => body.slice(startOffset, endOffset) === text),
    ),
  );
});

test('the chunks of a page hold all of its text once, and no other text', () => {
  fc.assert(
    fc.property(anyDocument, ({ pages, chunks }) => {
      const joinPage = (_, index) =>
        chunks.flatMap((chunk) => (chunk.pageNumber === index + 1 ? chunk.text : [])).join('');
      expect(pages.map(joinPage).map(removeSpaces)).toEqual(pages.map(removeSpaces));
    }),
  );
});

test('no chunk splits a surrogate pair', () => {
  fc.assert(fc.property(anyDocument, ({ chunks }) => chunks.every(({ text }) => text.isWellFormed())));
});

test('a long paragraph is cut at a sentence end near its middle', () => {
  const half = 'The cell makes energy from sugar. '.repeat(20).trim();

  expect(listTexts(`${half} ${half}`)).toEqual([half, half]);
});

test('a heading joins the paragraph after it', () => {
  const paragraph = 'The cell makes energy from sugar. '.repeat(6).trim();

  expect(listTexts(`Cells\n\n${paragraph}\n\nPlants\n\n${paragraph}`)).toEqual([
    `Cells\n\n${paragraph}`,
    `Plants\n\n${paragraph}`,
  ]);
});

test('a chunk starts at the time of the anchor in effect', () => {
  const paragraph = 'The cell makes energy from sugar. '.repeat(6);
  const anchors = [
    { offset: 0, startMs: 500 },
    { offset: 34, startMs: 3000 },
    { offset: paragraph.length + 2, startMs: 20_000 },
  ];

  const chunks = [...splitChunks(`${paragraph}\n\n${paragraph}`, anchors)];

  expect(chunks.map(({ startMs }) => startMs)).toEqual([500, 20_000]);
});

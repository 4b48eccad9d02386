import fc from 'fast-check';

import { splitTextBlocks } from './splitTextBlocks';

const bodies = fc
  .array(fc.constantFrom('word ', '. ', '\n', '记忆。', '🧠'.repeat(400), 'x'.repeat(699)), { maxLength: 30 })
  .map((parts) => parts.join(''));

test('keeps every visible character, in order', async () => {
  await fc.assert(
    fc.asyncProperty(bodies, async (body) => {
      const blocks = await splitTextBlocks({ body, anchors: [] });
      const text = blocks.map((block) => body.slice(block.offset, block.offset + block.text.length)).join('');
      expect(text.replace(/\s/g, '')).toBe(body.replace(/\s/g, ''));
    }),
  );
});

test('gives a block the first anchor inside it', async () => {
  const anchors = [
    { offset: 0, startMs: 0 },
    { offset: 5, startMs: 1_000 },
    { offset: 11, startMs: 2_000 },
  ];

  const blocks = await splitTextBlocks({ body: 'One. Two.\n\nThree.', anchors });

  expect(blocks.map(({ anchor }) => anchor.startMs)).toEqual([0, 2_000]);
});

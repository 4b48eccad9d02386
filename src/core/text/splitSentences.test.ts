import fc from 'fast-check';

import { splitSentences } from './splitSentences';

const listSentences = (text, maxLength?) =>
  splitSentences(text, maxLength).map(({ start, end }) => text.slice(start, end));

test.each([
  ['English', ['It rained.', 'Did it stop?', '"Yes!"', 'It did.']],
  ['titles and initials', ['Dr. J. Smith met Mrs. Lee.', 'They talked.']],
  ['decimals and abbreviations', ['It costs 3.50, e.g. in Bonn.', 'That is cheap.']],
  ['German ordinals', ['Er kam am 3. Oktober an.', 'Dann ging er.']],
  ['Russian', ['Шёл дождь.', 'Он прекратился.']],
  ['Korean', ['비가 왔습니다.', '그쳤습니까?']],
  ['Hindi', ['बारिश हुई।', 'वह रुक गई।']],
  ['Arabic', ['هل أمطرت؟', 'نعم.']],
])('splits %s', (_name, sentences) => {
  expect(listSentences(sentences.join(' '))).toEqual(sentences);
});

test('splits Chinese and Japanese, which have no space after a sentence', () => {
  expect(listSentences('下雨了。他说：“停了！”雨です。')).toEqual(['下雨了。', '他说：“停了！”', '雨です。']);
});

test('keeps a sentence that wraps over lines', () => {
  const text = 'The committee met on Tuesday and wrote to\nBerlin about the plan.';

  expect(listSentences(text)).toEqual([text]);
});

test('splits at headings and list items', () => {
  expect(listSentences('# Shopping\n- milk\n- eggs')).toEqual(['# Shopping', '- milk', '- eggs']);
});

test('cuts a sentence over maxLength at a space', () => {
  expect(listSentences('ฝนตกหนัก ถนนลื่นมาก', 12)).toEqual(['ฝนตกหนัก', 'ถนนลื่นมาก']);
});

test('puts every character other than white space in exactly one sentence', () => {
  const piece = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('. ', '。', '\n', '\n\n', ' A'));
  fc.assert(
    fc.property(fc.array(piece), fc.integer({ min: 2, max: 50 }), (pieces, maxLength) => {
      const text = pieces.join('');
      expect(listSentences(text, maxLength).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});

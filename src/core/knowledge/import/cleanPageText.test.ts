import { cleanPageText } from './cleanPageText';

test.each([
  ['expands ligatures', 'eﬃcient ﬁnal ﬂow', 'efficient final flow'],
  ['keeps superscripts', '10² m', '10² m'],
  ['joins a hyphenated word', 'Gedächt- \r\nnis', 'Gedächtnis'],
  ['joins a word at a soft hyphen', 'mem\u00AD\nory', 'memory'],
  ['keeps the hyphen before a capital', 'Anglo-\nSaxon', 'Anglo-Saxon'],
  ['keeps the hyphen of a known compound', 'Long-term or long-\nterm', 'Long-term or long-term'],
  ['keeps the hyphen of a number range', 'pages 10-\n12', 'pages 10- 12'],
  ['joins wrapped lines', 'The group that slept\nrecalled more.', 'The group that slept recalled more.'],
  ['joins wrapped Chinese lines without a space', '睡眠有助于记\n忆的巩固。', '睡眠有助于记忆的巩固。'],
  ['keeps a heading on its line', 'Method\nWe tested forty people.', 'Method\nWe tested forty people.'],
  ['keeps list items on their lines', '• first item\n• second item', '• first item\n• second item'],
  ['drops unmapped glyphs', 'a\u0000\uF0B7\uFFFDb', 'ab'],
])('%s', (_title, pageText, expectedText) => {
  expect(cleanPageText(pageText)).toBe(expectedText);
});

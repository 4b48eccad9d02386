import { formatTranscript } from './formatTranscript';

function createParagraph(text, fields = {}) {
  const times = { startMs: 3_723_045, endMs: 3_730_000 };
  return {
    id: text,
    text,
    ...times,
    segments: [{ offset: 0, ...times }],
    edited: false,
    isUnclear: false,
    ...fields,
  };
}

function formatParagraphs(format, ...paragraphs) {
  return formatTranscript(format, { title: 'Lecture 7', paragraphs, unclearLabel: 'Unclear' });
}

test('text has the title and each paragraph after its time', async () => {
  expect(await formatParagraphs('text', createParagraph('Sleep helps.'))).toBe(
    'Lecture 7\n\n[01:02:03] Sleep helps.\n',
  );
});

test('Markdown escapes syntax in what was said', async () => {
  expect(await formatParagraphs('markdown', createParagraph('2 * 3\n# <b>'))).toBe(
    '# Lecture 7\n\n**01:02:03** 2 \\* 3 \\# \\<b\\>\n',
  );
});

test('SRT has one numbered cue per segment', async () => {
  const segments = [
    { offset: 0, startMs: 500, endMs: 1_900 },
    { offset: 5, startMs: 62_005, endMs: 64_000 },
  ];

  expect(await formatParagraphs('srt', createParagraph('One. Two.', { segments }))).toBe(
    '1\n00:00:00,500 --> 00:00:01,900\nOne.\n\n2\n00:01:02,005 --> 00:01:04,000\nTwo.\n',
  );
});

test('a blank line typed into a paragraph does not end its SRT cue', async () => {
  expect(await formatParagraphs('srt', createParagraph('One\n\ntwo'))).toContain('\nOne two\n');
});

test.each(['text', 'srt'])('%s labels an unclear passage', async (format) => {
  expect(await formatParagraphs(format, createParagraph('', { isUnclear: true, segments: [] }))).toContain(
    '[Unclear]',
  );
});

test('an emptied paragraph is left out', async () => {
  expect(await formatParagraphs('text', createParagraph(''))).toBe('Lecture 7\n');
});

import { createFileName } from './createFileName';

test.each([
  ['Lecture 7: Memory and sleep', 'Lecture 7 Memory and sleep.txt'],
  ['../../content.db', 'content.db.txt'],
  ['Q1/Q2\n"review"?', 'Q1 Q2 review.txt'],
  ['会議メモ', '会議メモ.txt'],
  ['...', 'recording.txt'],
  ['😀'.repeat(200), `${'😀'.repeat(60)}.txt`],
])('names the export of %j %j', (title, expectedName) => {
  expect(createFileName(title, 'txt')).toBe(expectedName);
});

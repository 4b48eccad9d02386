import { asksForWholeSummary, mentionsTitle } from './summaryRequest';

test.each([
  'Summarize this source',
  'Give me a short summary',
  "What's this about?",
  'What are the key points?',
  'Resume esta fuente',
  'Hazme un resumen',
  'Résume cette source',
  'Fais-moi un résumé',
  'Fasse diese Quelle zusammen',
  'Eine Zusammenfassung, bitte',
  'この資料を要約して',
  'この資料について要約してください',
  '이 자료를 요약해 줘',
  '总结这份资料',
  'Summarize “Notes about sleep”',
])('recognizes %j', (question) => {
  expect(asksForWholeSummary(question, 'Notes about sleep')).toBe(true);
});

test.each([
  'What is the budget?',
  'What is summary judgment?',
  'When do classes resume?',
  'Summarize what it says about naps',
  'Summarize chapter 3',
  'Fasse zusammen, was über Schlaf gesagt wird',
  '睡眠について要約して',
  '总结第三章',
])('leaves %j to retrieval', (question) => {
  expect(asksForWholeSummary(question, 'Lecture')).toBe(false);
});

test.each([
  ['Summarize lecture 7', 'Lecture 7: Memory and sleep', true],
  ['Summarize lecture 70', 'Lecture 7: Memory and sleep', false],
  ['「記憶と睡眠」を要約して', '記憶と睡眠', true],
  ['Summarize it', '???', false],
])('whether %j names the title %j is %s', (question, title, expected) => {
  expect(mentionsTitle(question, title)).toBe(expected);
});

test('does not take the words of a title for a request', () => {
  expect(asksForWholeSummary('Who attended the weekly recap?', 'Weekly recap')).toBe(false);
});

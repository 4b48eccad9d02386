import { extractTopics } from './extractTopics';

test.each([
  [
    'English',
    'Spaced practice beats cramming. With spaced practice, they would remember. They would.',
    'Spaced practice',
  ],
  [
    'German',
    'Das Gedächtnis braucht Schlaf, weil das Gedächtnis nachts arbeitet, weil es muss.',
    'Gedächtnis',
  ],
  ['Russian', 'Память улучшается во сне, потому что память требует отдыха.', 'Память'],
  ['Chinese', '海马体在夜间回放经历。我们知道，海马体的作用很大，我们同意。', '海马体'],
  ['Japanese', '長期記憶は睡眠で強くなります。長期記憶を調べました。', '長期記憶'],
  ['Korean', '기억은 수면 중에 강화된다. 기억을 연구한다.', '기억'],
  ['Hindi', 'स्मृति नींद में मजबूत होती है। स्मृति का अध्ययन करें।', 'स्मृति'],
])('finds the repeated phrase of a text in %s', async (_language, body, expectedTopic) => {
  expect(await extractTopics('', body)).toEqual([expectedTopic]);
});

test("takes a short note's topic from its title", async () => {
  expect(await extractTopics('Budget', 'The budget is 960 euros.')).toEqual(['Budget']);
});

test('gives one topic for the forms of a word', async () => {
  expect(await extractTopics('', 'A session, a session; two sessions, two sessions.')).toHaveLength(1);
});

test('takes no fragment of a Chinese word', async () => {
  expect(await extractTopics('', '诺曼人来了。诺曼人走了。诺曼人很多。诺曼，诺曼，诺曼，诺曼。')).toEqual([
    '诺曼',
  ]);
});

test('takes no topic from web addresses', async () => {
  expect(await extractTopics('', 'https://example.org/a https://example.org/b')).toEqual([]);
});

test('reads the end of a long body', async () => {
  const body = 'It is so. '.repeat(50_000) + 'Hippocampus. '.repeat(5_000);

  expect(await extractTopics('', body)).toEqual(['Hippocampus']);
});

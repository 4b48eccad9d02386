import type { Passage } from '../search/Passage';
import { fitPrompt } from './fitPrompt';

const createPassage = (text: string) => ({ sourceTitle: 'Title', text: text.repeat(1000) }) as Passage;
const createEngine = (contextTokenCount: number) => ({
  contextTokenCount,
  countTokens: async (text: string) => text.match(/[甲乙丙丁]/g)?.length ?? 0,
});
const CONTENT = {
  task: 'answer' as const,
  question: 'Why?',
  passages: [createPassage('甲'), createPassage('乙')],
  history: [
    { question: 'Old?', answer: '丙'.repeat(500) },
    { question: 'New?', answer: '丁'.repeat(500) },
  ],
};

test('drops the oldest turn first', async () => {
  expect(await fitPrompt(createEngine(3000), CONTENT, 200)).toEqual({
    ...CONTENT,
    history: [CONTENT.history[1]],
  });
});

test('drops the last passage once no turn is left', async () => {
  expect(await fitPrompt(createEngine(2000), CONTENT, 200)).toMatchObject({
    history: [],
    passages: [CONTENT.passages[0]],
  });
});

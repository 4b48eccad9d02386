import { screen } from '@testing-library/react-native';

import { renderWorkspace } from '../support/workspace';

async function generateHighlights() {
  const app = await renderWorkspace();
  await app.openTab('Highlights');
  await app.pressButton('Generate highlights');
  const cards = await screen.findAllByRole('button', { name: /^Play from/ });
  return { ...app, cards, highlights: await app.services.highlights.list(app.recordingId) };
}

test('check 7: each highlight is an exact substring of its paragraph', async () => {
  const { services, recordingId, highlights } = await generateHighlights();
  const paragraphs = await services.transcripts.listParagraphs(recordingId);

  const paragraphTexts = highlights.map(
    ({ paragraphId }) => paragraphs.find(({ id }) => id === paragraphId).text,
  );

  expect(paragraphTexts).toEqual(highlights.map(({ quote }) => expect.stringContaining(quote)));
});

test('check 7: tapping a highlight seeks to its timestamp', async () => {
  const { adapters, user, cards, highlights, pressButton, waitUntilIdle } = await generateHighlights();
  await pressButton('Forward 10 seconds');
  await pressButton('Forward 10 seconds');

  await user.press(cards.at(-1));
  await waitUntilIdle();

  expect(adapters.audioPlayer.getState().positionMs).toBe(highlights.at(-1).startMs);
});

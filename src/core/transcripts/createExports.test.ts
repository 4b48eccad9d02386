import { createTestServices } from '../../../test/support/createTestServices';
import { seedTranscribedRecording } from '../../../test/support/recordings';

async function createTranscript() {
  const testServices = await createTestServices({ hasModels: false });
  const seed = await seedTranscribedRecording(testServices, {
    title: 'Q1/Q2: review',
    paragraphs: ['Grüße, 世界.'],
  });
  return {
    ...seed,
    transcripts: testServices.services.transcripts,
    sharedFiles: testServices.adapters.shareSheet.sharedFiles,
  };
}

test.each([
  ['text', 'Q1 Q2 review.txt', 'text/plain'],
  ['markdown', 'Q1 Q2 review.md', 'text/markdown'],
  ['srt', 'Q1 Q2 review.srt', 'application/x-subrip'],
])('shares %s as %s', async (format, fileName, mimeType) => {
  const { transcripts, recordingId, sharedFiles } = await createTranscript();

  await transcripts.shareTranscript(recordingId, { format, unclearLabel: 'Unclear' });

  expect(sharedFiles).toMatchObject([{ fileName, mimeType }]);
});

test('a shorter second export holds nothing of the first', async () => {
  const { transcripts, recordingId, paragraphs, sharedFiles } = await createTranscript();
  const options = { format: 'text', unclearLabel: 'Unclear' };
  await transcripts.shareTranscript(recordingId, options);
  await transcripts.saveEdits(recordingId, { [paragraphs[0].id]: '世界' });

  await transcripts.shareTranscript(recordingId, options);

  expect(Buffer.from(sharedFiles[1].bytes).toString()).toBe('Q1/Q2: review\n\n[00:00:00] 世界\n');
});

test('shares the audio under the title', async () => {
  const { transcripts, recordingId, sharedFiles } = await createTranscript();

  await transcripts.shareAudio(recordingId);

  expect(sharedFiles).toMatchObject([{ fileName: 'Q1 Q2 review.wav', mimeType: 'audio/wav' }]);
});

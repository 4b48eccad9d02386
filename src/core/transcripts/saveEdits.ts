import { listParagraphs, updateParagraph } from '../recordings/paragraphStore';
import { findRecording } from '../recordings/recordingStore';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { createYielder } from '../runtime/yielder';
import { removeNulCharacters } from '../text/normalizeText';
import { deleteDraft, type ParagraphEdits } from './draftStore';
import { remapSegments } from './remapSegments';

/** About eight times the length of a transcribed paragraph. The text of `paragraph_too_long` states it. */
export const MAX_PARAGRAPH_LENGTH = 5_000;

/** Saves all of `edits` and deletes the draft, or changes nothing. No time is ever changed. */
export async function saveEdits(
  { db, changes }: CoreContext,
  recordingId: string,
  edits: ParagraphEdits,
): Promise<Outcome<undefined, 'paragraph_too_long' | 'transcription_unfinished'>> {
  if (Object.values(edits).some((text) => text.length > MAX_PARAGRAPH_LENGTH))
    return fail('paragraph_too_long');
  const yieldToEventLoop = createYielder();

  const isSaved = await db.transaction().execute(async (transaction) => {
    if ((await findRecording(transaction, recordingId))?.transcriptStatus !== 'done') return false;
    for (const paragraph of await listParagraphs(transaction, recordingId)) {
      const text = removeNulCharacters(edits[paragraph.id] ?? paragraph.text).trim();
      if (text === paragraph.text.trim()) continue;
      const segments = remapSegments(paragraph.segments, paragraph.text, text);
      await updateParagraph(transaction, paragraph.id, { text, segments, edited: true, isUnclear: false });
      await yieldToEventLoop();
    }
    await deleteDraft(transaction, recordingId);
    return true;
  });

  if (!isSaved) return fail('transcription_unfinished');
  changes.emit({ topic: 'transcript', id: recordingId });
  return succeed();
}

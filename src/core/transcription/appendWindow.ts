import type { IdGenerator } from '../../ports/IdGenerator';
import type { ContentDatabase } from '../database/ContentDatabase';
import { insertParagraphs, toParagraph, updateParagraph } from '../recordings/paragraphStore';
import type { WindowRecognition } from '../speech/recognizeWindow';
import type { JobRow } from './jobStore';
import { buildParagraphs, type ParagraphDraft } from './paragraphBuilder';
import { listTimedSentences } from './timedSentences';
import type { SpeechWindow } from './windowPacker';

interface RecognizedWindow {
  job: JobRow;
  speechWindow: SpeechWindow;
  recognition: WindowRecognition;
}

function findLastParagraph(transaction: ContentDatabase, { recordingId, revision }: JobRow) {
  return transaction
    .selectFrom('paragraphs')
    .selectAll()
    .where('recordingId', '=', recordingId)
    .where('revision', '=', revision)
    .orderBy('index', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Writes a window's text: it continues the last paragraph, unless that one is unclear or edited. */
export async function appendWindow(
  transaction: ContentDatabase,
  idGenerator: IdGenerator,
  { job, speechWindow, recognition }: RecognizedWindow,
): Promise<void> {
  const lastRow = await findLastParagraph(transaction, job);
  const sentences = listTimedSentences(recognition.segments, speechWindow.ranges);
  let drafts: ParagraphDraft[];
  if (recognition.isUnclear) {
    const { startMs, endMs } = speechWindow;
    drafts = [{ text: '', startMs, endMs, segments: [{ offset: 0, startMs, endMs }] }];
  } else if (lastRow && !lastRow.isUnclear && !lastRow.edited) {
    drafts = buildParagraphs(sentences, toParagraph(lastRow));
    const { text, endMs, segments } = drafts.shift()!;
    await updateParagraph(transaction, lastRow.id, { text, endMs, segments });
  } else {
    drafts = buildParagraphs(sentences);
  }

  const firstIndex = lastRow ? lastRow.index + 1 : 0;
  await insertParagraphs(
    transaction,
    drafts.map((draft, draftIndex) => ({
      ...draft,
      id: idGenerator.createId(),
      recordingId: job.recordingId,
      revision: job.revision,
      index: firstIndex + draftIndex,
      isUnclear: recognition.isUnclear,
    })),
  );
}

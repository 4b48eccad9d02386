import type { KnowledgeService } from '../knowledge/createKnowledgeService';
import { listParagraphs } from '../recordings/paragraphStore';
import { findRecording } from '../recordings/recordingStore';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { buildSnapshot } from './buildSnapshot';

export type KnowledgeStatus = 'not_added' | 'added' | 'out_of_date';

/** The knowledge base holds a snapshot of a transcript, which changes only when the user asks. */
export function createKnowledgeLink({ db }: CoreContext, knowledge: KnowledgeService) {
  return {
    async getKnowledgeStatus(recordingId: string): Promise<KnowledgeStatus> {
      const sourceId = (await findRecording(db, recordingId))?.addedSourceId;
      const sourceText = sourceId ? await knowledge.getSourceText(sourceId) : null;
      if (!sourceText) return 'not_added';
      const { body } = buildSnapshot(await listParagraphs(db, recordingId));
      return body === sourceText.body ? 'added' : 'out_of_date';
    },

    /** Creates the source, or updates it. An update keeps the title and, if omitted, the category of the source. */
    async addToKnowledgeBase(
      recordingId: string,
      categoryId?: string,
    ): Promise<Outcome<{ sourceId: string }, 'transcription_unfinished' | 'transcript_empty'>> {
      const recording = await findRecording(db, recordingId);
      if (recording?.transcriptStatus !== 'done') return fail('transcription_unfinished');
      const snapshot = buildSnapshot(await listParagraphs(db, recordingId));
      if (snapshot.body === '') return fail('transcript_empty');
      const source = recording.addedSourceId ? await knowledge.getSource(recording.addedSourceId) : null;
      const { title } = source ?? recording;
      return succeed(await knowledge.saveRecordingSource({ recordingId, title, categoryId, ...snapshot }));
    },
  };
}

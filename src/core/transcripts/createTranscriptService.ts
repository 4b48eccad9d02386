import type { KnowledgeService } from '../knowledge/createKnowledgeService';
import { listParagraphs } from '../recordings/paragraphStore';
import type { CoreContext } from '../runtime/CoreContext';
import { createExports } from './createExports';
import { createKnowledgeLink } from './createKnowledgeLink';
import { deleteDraft, readDraft, writeDraft, type ParagraphEdits } from './draftStore';
import { saveEdits } from './saveEdits';

export function createTranscriptService(
  context: CoreContext,
  { knowledge }: { knowledge: KnowledgeService },
) {
  const { db } = context;
  return {
    /** `revision` defaults to that of the transcript. */
    listParagraphs: (recordingId: string, revision?: number) => listParagraphs(db, recordingId, revision),
    getDraft: (recordingId: string) => readDraft(db, recordingId),
    /** Merges `edits` into the draft. */
    saveDraft: (recordingId: string, edits: ParagraphEdits) => writeDraft(db, recordingId, edits),
    discardDraft: (recordingId: string) => deleteDraft(db, recordingId),
    saveEdits: (recordingId: string, edits: ParagraphEdits) => saveEdits(context, recordingId, edits),
    ...createKnowledgeLink(context, knowledge),
    ...createExports(context),
  };
}

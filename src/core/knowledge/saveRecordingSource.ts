import type { SourceText } from './bodyQueries';
import { resolveCategoryId } from './categories';
import type { KnowledgeContext } from './KnowledgeContext';
import { normalizeTitle } from './names';
import { insertSource, replaceSourceContent } from './sourceStore';
import { extractTopics } from './topics/extractTopics';

export interface RecordingSnapshot extends SourceText {
  recordingId: string;
  title: string;
  /** If omitted, an existing source keeps its category. */
  categoryId?: string;
}

/** Creates the recording's source, or updates the one that it has. */
export async function saveRecordingSource(
  { adapters, db, changes, publishSource }: KnowledgeContext,
  { recordingId, categoryId, body, anchors, ...snapshot }: RecordingSnapshot,
): Promise<{ sourceId: string }> {
  const title = normalizeTitle(snapshot.title);
  const content = { body, anchors, topics: await extractTopics(title, body) };
  const sourceId = await db.transaction().execute(async (transaction) => {
    const now = adapters.clock.now();
    const { addedSourceId } = await transaction
      .selectFrom('recordings')
      .select('addedSourceId')
      .where('id', '=', recordingId)
      .executeTakeFirstOrThrow(() => new Error(`recordingId (${recordingId}) does not exist`));
    if (addedSourceId !== null) {
      const newCategoryId = categoryId && (await resolveCategoryId(transaction, categoryId));
      const fields = { title, categoryId: newCategoryId, updatedAt: now };
      await replaceSourceContent(transaction, addedSourceId, fields, content);
      return addedSourceId;
    }
    const id = adapters.idGenerator.createId();
    await insertSource(
      transaction,
      { id, kind: 'recording', title, categoryId, recordingId, createdAt: now },
      content,
    );
    await transaction
      .updateTable('recordings')
      .set({ addedSourceId: id })
      .where('id', '=', recordingId)
      .execute();
    return id;
  });
  changes.emit({ topic: 'recordings', id: recordingId });
  await publishSource(sourceId);
  return { sourceId };
}

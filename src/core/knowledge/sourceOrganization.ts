import { selectValues } from '../database/selectValues';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { eraseDeletedContent } from '../runtime/writeAheadLog';
import { createYielder } from '../runtime/yielder';
import { toSingleLine } from '../text/normalizeText';
import { resolveCategoryId } from './categories';
import { deleteDiscardedFiles } from './discardedFiles';
import type { KnowledgeContext } from './KnowledgeContext';
import { MAX_TITLE_LENGTH, MAX_TOPIC_LENGTH, MAX_TOPICS_PER_SOURCE } from './limits';
import { replaceTopics } from './sourceStore';

/** Renaming, tagging, moving and deleting sources of any kind. */
export function createSourceOrganization(context: KnowledgeContext) {
  const { adapters, db, changes, publishSource } = context;

  return {
    async renameSource(sourceId: string, input: string): Promise<Outcome<undefined, 'source_title_invalid'>> {
      const title = toSingleLine(input);
      if (title === '' || title.length > MAX_TITLE_LENGTH) return fail('source_title_invalid');
      await db
        .updateTable('sources')
        .set({ title, indexStatus: 'pending', updatedAt: adapters.clock.now() })
        .where('id', '=', sourceId)
        .execute();
      await publishSource(sourceId);
      return succeed();
    },

    /** From then on, a change of the body leaves the topics alone. */
    async setTopics(sourceId: string, inputs: string[]): Promise<Outcome<undefined, 'topics_invalid'>> {
      const labels = inputs.map(toSingleLine).filter((label) => label !== '');
      if (labels.length > MAX_TOPICS_PER_SOURCE || labels.some((label) => label.length > MAX_TOPIC_LENGTH)) {
        return fail('topics_invalid');
      }
      await db.transaction().execute(async (transaction) => {
        await transaction
          .updateTable('sources')
          .set({ hasEditedTopics: 1 })
          .where('id', '=', sourceId)
          .execute();
        await replaceTopics(transaction, sourceId, labels);
      });
      changes.emit({ topic: 'sources', id: sourceId });
      return succeed();
    },

    async moveSources(sourceIds: readonly string[], categoryId: string): Promise<void> {
      await db.transaction().execute(async (transaction) => {
        await transaction
          .updateTable('sources')
          .set({ categoryId: await resolveCategoryId(transaction, categoryId) })
          .where('id', 'in', selectValues(sourceIds))
          .execute();
      });
      changes.emit({ topic: 'sources' });
      changes.emit({ topic: 'categories' });
    },

    async deleteSources(sourceIds: readonly string[]): Promise<void> {
      const yieldToEventLoop = createYielder();
      // One statement for each source: deleting a large source's chunks holds the only connection.
      for (const sourceId of sourceIds) {
        const row = await db
          .deleteFrom('sources')
          .where('id', '=', sourceId)
          .returning('recordingId')
          .executeTakeFirst();
        changes.emit({ topic: 'sources', id: sourceId });
        if (row?.recordingId) changes.emit({ topic: 'recordings', id: row.recordingId });
        await yieldToEventLoop();
      }
      changes.emit({ topic: 'categories' });
      changes.emit({ topic: 'imports' });
      await deleteDiscardedFiles(context);
      eraseDeletedContent(context);
    },
  };
}

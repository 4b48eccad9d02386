import { TextEncoder } from '@exodus/bytes/encoding-lite.js';

import type { TextStatus } from '../database/tables/knowledge';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { TEMPORARY_DIRECTORY } from '../runtime/storagePaths';
import { hasStorageFor } from '../runtime/storageReserve';
import { removeNulCharacters } from '../text/normalizeText';
import { deleteDraft, type Draft } from './drafts';
import { estimateIndexedBytes } from './import/importRules';
import type { KnowledgeContext } from './KnowledgeContext';
import { MAX_BODY_LENGTH } from './limits';
import { isWebUrl } from './links';
import { deriveTitleFromBody, normalizeTitle } from './names';
import { findSourceIdByContentHash, getSource } from './sourceQueries';
import { hasEditableBody } from './sourceRules';
import { insertSource, replaceSourceContent, type SourceContent } from './sourceStore';
import { extractTopics } from './topics/extractTopics';

type TextFailureCode = 'text_empty' | 'text_too_large';

interface PreparedText {
  title: string;
  textStatus: TextStatus;
  content: SourceContent;
}

function getTextStatus(body: string): TextStatus {
  if (body.trim() === '') return 'none';
  return isWebUrl(body.trim()) ? 'link_only' : 'exact';
}

async function prepareText(draft: Draft): Promise<Outcome<PreparedText, TextFailureCode>> {
  if (draft.body.length > MAX_BODY_LENGTH) return fail('text_too_large');
  const body = removeNulCharacters(draft.body).replace(/\r\n?/g, '\n');
  const title = normalizeTitle(draft.title) || deriveTitleFromBody(body);
  if (title === '') return fail('text_empty');
  const topics = await extractTopics(draft.title, body);
  return succeed({ title, textStatus: getTextStatus(body), content: { body, anchors: [], topics } });
}

/** Sources whose text is typed, pasted or shared. A blank title is taken from the body's first line. */
export function createTextSourceOperations(context: KnowledgeContext) {
  const { adapters, db, publishSource } = context;

  async function computeTextHash(text: string): Promise<string> {
    const path = `${TEMPORARY_DIRECTORY}/${adapters.idGenerator.createId()}.txt`;
    try {
      await adapters.fileStore.writeBytes(path, 0, new TextEncoder().encode(text));
      return await adapters.fileStore.computeSha256(path);
    } finally {
      await adapters.fileStore.delete(path);
    }
  }

  /** `isFromEditor` deletes the editor's draft in the same transaction. */
  async function insertTextSource(
    { content, ...fields }: PreparedText,
    options: { kind: 'note' | 'text'; categoryId?: string; contentHash?: string; isFromEditor?: boolean },
  ): Promise<{ sourceId: string; isDuplicate: boolean }> {
    const { isFromEditor, ...columns } = options;
    const result = await db.transaction().execute(async (transaction) => {
      if (isFromEditor)
        await deleteDraft(transaction, { newKind: columns.kind, categoryId: columns.categoryId });
      const existingId =
        columns.contentHash && (await findSourceIdByContentHash(transaction, columns.contentHash));
      if (existingId) return { sourceId: existingId, isDuplicate: true };
      const row = {
        ...fields,
        ...columns,
        id: adapters.idGenerator.createId(),
        createdAt: adapters.clock.now(),
      };
      await insertSource(transaction, row, content);
      return { sourceId: row.id, isDuplicate: false };
    });
    if (!result.isDuplicate) await publishSource(result.sourceId);
    return result;
  }

  return {
    async createNote({
      title,
      body,
      ...options
    }: Draft & { categoryId?: string; isFromEditor?: boolean }): Promise<
      Outcome<{ sourceId: string }, TextFailureCode>
    > {
      const prepared = await prepareText({ title, body });
      if (!prepared.ok) return prepared;
      const { sourceId } = await insertTextSource(prepared.value, { ...options, kind: 'note' });
      return succeed({ sourceId });
    },

    /** A URL is stored as text and never fetched. Text that is already stored gives the existing source. */
    async importText({
      text,
      title = '',
      ...options
    }: {
      text: string;
      title?: string;
      categoryId?: string;
      isFromEditor?: boolean;
    }): Promise<
      Outcome<{ sourceId: string; isDuplicate: boolean }, TextFailureCode | 'insufficient_storage'>
    > {
      if (text.trim() === '') return fail('text_empty');
      const prepared = await prepareText({ title, body: text });
      if (!prepared.ok) return prepared;
      if (!(await hasStorageFor(adapters.fileStore, estimateIndexedBytes(text.length)))) {
        return fail('insufficient_storage');
      }
      const contentHash = await computeTextHash(text);
      return succeed(await insertTextSource(prepared.value, { ...options, kind: 'text', contentHash }));
    },

    /** Saves an edit of a note, a text or an image's text, and deletes its draft. */
    async updateSourceText(
      sourceId: string,
      draft: Draft,
    ): Promise<Outcome<{ sourceId: string }, TextFailureCode | 'source_deleted'>> {
      const source = await getSource(db, sourceId);
      if (!source) return fail('source_deleted');
      if (!hasEditableBody(source)) {
        throw new TypeError(`sourceId (${sourceId}) has kind ${source.kind}, whose body is not editable`);
      }
      const prepared = await prepareText(draft);
      if (!prepared.ok) return prepared;
      const { content, ...fields } = prepared.value;
      // An edited text no longer equals the imported one. An image's file is unchanged.
      const contentHash = source.kind === 'image' ? undefined : null;
      const isSaved = await db.transaction().execute(async (transaction) => {
        await deleteDraft(transaction, { sourceId });
        const updatedAt = adapters.clock.now();
        return replaceSourceContent(transaction, sourceId, { ...fields, contentHash, updatedAt }, content);
      });
      if (!isSaved) return fail('source_deleted');
      await publishSource(sourceId);
      return succeed({ sourceId });
    },
  };
}

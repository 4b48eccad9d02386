import type { ModelService } from '../models/createModelService';
import type { InferenceScheduler } from '../models/InferenceScheduler';
import { isAbortError } from '../runtime/abort';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed } from '../runtime/outcome';
import type { SearchService } from '../search/createSearchService';
import { getSourceText, isTooLongToEdit, listPageRangesWithoutText } from './bodyQueries';
import { createCategoryOperations } from './categories';
import { createImageTextReader } from './createImageTextReader';
import { deleteDraft, getDraft, saveDraft, type Draft, type DraftTarget } from './drafts';
import { createImportQueue } from './import/createImportQueue';
import { withPdfDocument } from './import/readPdfFile';
import type { KnowledgeContext } from './KnowledgeContext';
import { saveRecordingSource, type RecordingSnapshot } from './saveRecordingSource';
import { createSourceOrganization } from './sourceOrganization';
import {
  countSources,
  getSource,
  listSourceIds,
  listSources,
  listSourceSummaries,
  listTopics,
  type SourceCursor,
  type SourceFilter,
} from './sourceQueries';
import { createTextSourceOperations } from './textSources';

export type KnowledgeService = ReturnType<typeof createKnowledgeService>;

interface Dependencies {
  models: ModelService;
  inference: InferenceScheduler;
  search: SearchService;
}

export function createKnowledgeService(coreContext: CoreContext, { search, ...dependencies }: Dependencies) {
  const { adapters, db, changes } = coreContext;
  const context: KnowledgeContext = {
    ...coreContext,
    async publishSource(sourceId) {
      changes.emit({ topic: 'sources', id: sourceId });
      changes.emit({ topic: 'categories' });
      // The source is stored and its index job is durable, so a failure here must not look like a failed save.
      await search.indexSource(sourceId).catch((error: unknown) => {
        if (!isAbortError(error)) adapters.errorReporter.report(error, `index source ${sourceId}`);
      });
    },
  };
  // Held in memory only, so that no password reaches the database or a backup.
  const pdfPasswords = new Map<string, string>();
  const { resumeImports, ...importQueue } = createImportQueue(context, pdfPasswords);
  const { startImageTextReader, retryImageText } = createImageTextReader(context, dependencies);

  return {
    ...createCategoryOperations(context),
    ...createTextSourceOperations(context),
    ...createSourceOrganization(context),
    ...importQueue,
    retryImageText,
    saveRecordingSource: (snapshot: RecordingSnapshot) => saveRecordingSource(context, snapshot),

    getSource: (sourceId: string) => getSource(db, sourceId),
    getSourceText: (sourceId: string) => getSourceText(db, sourceId),
    listSources: (filter: SourceFilter = { kind: 'all' }, cursor: SourceCursor | null = null) =>
      listSources(db, filter, cursor),
    listSourceIds: (filter: SourceFilter) => listSourceIds(db, filter),
    listSourceSummaries: (sourceIds: readonly string[]) => listSourceSummaries(db, sourceIds),
    listPageRangesWithoutText: (sourceId: string) => listPageRangesWithoutText(db, sourceId),
    countSources: (filter: SourceFilter) => countSources(db, filter),
    isTooLongToEdit: (sourceId: string) => isTooLongToEdit(db, sourceId),
    listTopics: (limit: number) => listTopics(db, limit),

    getDraft: (target: DraftTarget) => getDraft(db, target),
    saveDraft: (target: DraftTarget, draft: Draft) => saveDraft(db, target, draft),
    deleteDraft: (target: DraftTarget) => deleteDraft(db, target),

    /** Returns the password that opened the PDF since launch. */
    getPdfPassword: (sourceId: string): string | null => pdfPasswords.get(sourceId) ?? null,

    async unlockPdf(sourceId: string, password: string) {
      const path = (await getSource(db, sourceId))?.filePath;
      if (!path) return fail('source_deleted');
      return withPdfDocument<undefined, never>(adapters.pdfTextExtractor, { path, password }, async () => {
        pdfPasswords.set(sourceId, password);
        return succeed();
      });
    },

    async start(): Promise<void> {
      await resumeImports();
      startImageTextReader();
    },
  };
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { createExcerpt } from '../../core/knowledge/createExcerpt';
import type { DraftTarget } from '../../core/knowledge/drafts';
import type { Source, SourceCursor, SourceFilter } from '../../core/knowledge/sourceQueries';
import { splitTextBlocks } from '../../core/knowledge/splitTextBlocks';
import type { TextRange } from '../../core/text/TextRange';
import { useAdapters, useServices } from '../services';
import { usePagedQuery } from './usePagedQuery';

const TOPIC_STRIP_LENGTH = 20;

export const SEARCH_RESULT_LIMIT = 30;

export function useCategories() {
  const { knowledge } = useServices();
  return useQuery({ queryKey: ['categories', 'list'], queryFn: knowledge.listCategories });
}

export function useTopics() {
  const { knowledge } = useServices();
  return useQuery({
    queryKey: ['sources', 'topics'],
    queryFn: () => knowledge.listTopics(TOPIC_STRIP_LENGTH),
  });
}

export function useSources(filter: SourceFilter) {
  const { knowledge } = useServices();
  return usePagedQuery({
    queryKey: ['sources', 'list', filter],
    loadPage: (cursor: SourceCursor | null) => knowledge.listSources(filter, cursor),
    getItems: (page) => page.sources,
  });
}

export function useSource(sourceId: string) {
  const { knowledge } = useServices();
  return useQuery({
    queryKey: ['sources', 'detail', sourceId],
    queryFn: () => knowledge.getSource(sourceId),
  });
}

/** The key holds the source's version and no change topic, so that other changes never reload a long body. */
export function useTextBlocks(source: Source) {
  const { knowledge } = useServices();
  return useQuery({
    queryKey: ['textBlocks', source.id, source.bodyVersion],
    queryFn: async () =>
      splitTextBlocks((await knowledge.getSourceText(source.id)) ?? { body: '', anchors: [] }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

export function usePageRangesWithoutText(sourceId: string) {
  const { knowledge } = useServices();
  return useQuery({
    queryKey: ['pageRangesWithoutText', sourceId],
    queryFn: () => knowledge.listPageRangesWithoutText(sourceId),
  });
}

/** Loads once: the editor owns the text from then on. `saved` is null if the source was deleted. */
export function useEditorContent(target: DraftTarget) {
  const { knowledge } = useServices();

  async function getSavedContent() {
    if ('newKind' in target) return { title: '', body: '' };
    const source = await knowledge.getSource(target.sourceId);
    const text = await knowledge.getSourceText(target.sourceId);
    return source && text && { title: source.title, body: text.body };
  }

  return useQuery({
    queryKey: ['editorContent', target],
    queryFn: async () => ({ saved: await getSavedContent(), draft: await knowledge.getDraft(target) }),
  });
}

export function useImports() {
  const { knowledge } = useServices();
  return useQuery({ queryKey: ['imports', 'list'], queryFn: knowledge.listImports });
}

export function useSourceSearch(query: string) {
  const { knowledge, search } = useServices();
  return useQuery({
    queryKey: ['sources', 'search', query],
    async queryFn() {
      const matches = await search.searchSources({
        query,
        scope: { kind: 'all' },
        limit: SEARCH_RESULT_LIMIT,
      });
      const sources = await knowledge.listSourceSummaries(matches.map(({ sourceId }) => sourceId));
      return matches.flatMap((match) => {
        const source = sources.find(({ id }) => id === match.sourceId);
        return source ? [{ source, match }] : [];
      });
    },
    placeholderData: keepPreviousData,
  });
}

export function useRelatedSources(sourceId: string) {
  const { knowledge, search } = useServices();
  return useQuery({
    queryKey: ['sources', 'related', sourceId],
    async queryFn() {
      const relatedSources = await search.listRelatedSources(sourceId);
      return knowledge.listSourceSummaries(relatedSources.map((related) => related.sourceId));
    },
  });
}

export function useSourceCount(filter: SourceFilter) {
  const { knowledge } = useServices();
  return useQuery({ queryKey: ['sources', 'count', filter], queryFn: () => knowledge.countSources(filter) });
}

export function useExcerpt(sourceId: string, { start, end }: TextRange) {
  const { knowledge } = useServices();
  return useQuery({
    queryKey: ['excerpt', sourceId, start, end],
    async queryFn() {
      const body = (await knowledge.getSourceText(sourceId))?.body ?? '';
      return createExcerpt(body, { start, end });
    },
  });
}

export function useFileUri(filePath: string) {
  const { fileStore } = useAdapters();
  return useQuery({ queryKey: ['fileUri', filePath], queryFn: () => fileStore.getUri(filePath) });
}

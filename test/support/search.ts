import type { BodyAnchor } from '../../src/core/database/tables/knowledge';
import { insertSource } from '../../src/core/knowledge/sourceStore';
import type { RetrievalRequest } from '../../src/core/search/createRetriever';
import type { SearchScope } from '../../src/core/search/SearchScope';
import type { TestServices } from './createTestServices';

interface SourceFields {
  id: string;
  title?: string;
  body: string;
  anchors?: BodyAnchor[];
  categoryId?: string;
  createdAt?: number;
}

/** Commits a source and leaves it unindexed, as a kill straight after the commit would. */
export async function insertPendingSource(
  { context }: TestServices,
  { body, anchors = [], title = 'Untitled', createdAt = 0, ...fields }: SourceFields,
): Promise<void> {
  const row = { ...fields, title, createdAt, kind: 'note' } as const;
  await context.db
    .transaction()
    .execute((transaction) => insertSource(transaction, row, { body, anchors, topics: [] }));
}

export async function addSource(testServices: TestServices, fields: SourceFields): Promise<void> {
  await insertPendingSource(testServices, fields);
  await testServices.services.search.indexSource(fields.id);
}

/** Returns a body that is cut into `chunkCount` distinct chunks. */
export function createLongBody(chunkCount: number, subject = 'warehouse'): string {
  const createParagraph = (_: unknown, index: number) =>
    `The ${subject} log, entry ${index}, records that the morning shift checked the shelves and counted the crates. ` +
    'Nothing was missing, and the supervisor signed the sheet before the doors opened.';
  return Array.from({ length: chunkCount }, createParagraph).join('\n\n');
}

export function retrievePassages(
  { services }: TestServices,
  question: string,
  options: Partial<RetrievalRequest> = {},
) {
  const { signal } = new AbortController();
  return services.search.retrievePassages({
    question,
    scope: { kind: 'all' },
    tokenBudget: 1800,
    signal,
    ...options,
  });
}

export async function findSourceIds(
  { services }: TestServices,
  query: string,
  scope: SearchScope = { kind: 'all' },
): Promise<string[]> {
  const matches = await services.search.searchSources({ query, scope, limit: 20 });
  return matches.map(({ sourceId }) => sourceId);
}

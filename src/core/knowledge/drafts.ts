import type { ContentDatabase } from '../database/ContentDatabase';
import { DEFAULT_CATEGORY_ID } from './categories';

/** An existing source, or the kind and category of the source that the editor will create. */
export type DraftTarget = { sourceId: string } | { newKind: 'note' | 'text'; categoryId?: string };

export interface Draft {
  title: string;
  body: string;
}

function getDraftKey(target: DraftTarget): string {
  if ('sourceId' in target) return target.sourceId;
  return `${target.newKind}:${target.categoryId ?? DEFAULT_CATEGORY_ID}`;
}

export async function getDraft(db: ContentDatabase, target: DraftTarget): Promise<Draft | null> {
  const draft = await db
    .selectFrom('sourceDrafts')
    .select(['title', 'body'])
    .where('draftKey', '=', getDraftKey(target))
    .executeTakeFirst();
  return draft ?? null;
}

export async function saveDraft(db: ContentDatabase, target: DraftTarget, { title, body }: Draft) {
  const sourceId = 'sourceId' in target ? target.sourceId : null;
  await db
    .replaceInto('sourceDrafts')
    .values({ draftKey: getDraftKey(target), sourceId, title, body })
    .execute();
}

export async function deleteDraft(db: ContentDatabase, target: DraftTarget): Promise<void> {
  await db.deleteFrom('sourceDrafts').where('draftKey', '=', getDraftKey(target)).execute();
}

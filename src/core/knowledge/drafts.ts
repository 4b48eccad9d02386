import type { ContentDatabase } from '../database/ContentDatabase';

/** An existing source, or the kind of the source that the editor will create. */
export type DraftTarget = { sourceId: string } | { newKind: 'note' | 'text' };

export interface Draft {
  title: string;
  body: string;
}

function getDraftKey(target: DraftTarget): string {
  return 'sourceId' in target ? target.sourceId : target.newKind;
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

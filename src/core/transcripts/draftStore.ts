import type { ContentDatabase } from '../database/ContentDatabase';

/** Unsaved text by paragraph id. */
export type ParagraphEdits = Readonly<Record<string, string>>;

export async function readDraft(db: ContentDatabase, recordingId: string): Promise<ParagraphEdits> {
  const rows = await db
    .selectFrom('paragraphDrafts')
    .select(['paragraphId', 'text'])
    .where('recordingId', '=', recordingId)
    .execute();
  return Object.fromEntries(rows.map((row) => [row.paragraphId, row.text]));
}

/** One statement, so that writes land in the order of the keystrokes and before a later save. */
export async function writeDraft(
  db: ContentDatabase,
  recordingId: string,
  edits: ParagraphEdits,
): Promise<void> {
  const rows = Object.entries(edits).map(([paragraphId, text]) => ({ paragraphId, recordingId, text }));
  if (rows.length === 0) return;
  await db
    .insertInto('paragraphDrafts')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('paragraphId').doUpdateSet((builder) => ({ text: builder.ref('excluded.text') })),
    )
    .execute();
}

export async function deleteDraft(db: ContentDatabase, recordingId: string): Promise<void> {
  await db.deleteFrom('paragraphDrafts').where('recordingId', '=', recordingId).execute();
}

import { sql } from 'kysely';

import type { CoreContext } from '../runtime/CoreContext';
import { eraseDeletedContent } from '../runtime/writeAheadLog';
import type { LanguageCode } from './languages';

const PAGE_SIZE = 30;

/** Insertion order, which a change of the phone's clock cannot disturb. */
const rowId = sql<number>`rowid`;

export function createHistory(context: CoreContext) {
  const { changes, db } = context;

  return {
    /** Newest first. `cursor` is the previous page's `nextCursor`. */
    async listTranslations(cursor: number | null = null) {
      const rows = await db
        .selectFrom('translations')
        .selectAll()
        .select(rowId.as('rowId'))
        .where(rowId, '<', cursor ?? Number.MAX_SAFE_INTEGER)
        .orderBy(rowId, 'desc')
        .limit(PAGE_SIZE + 1)
        .$narrowType<{ from: LanguageCode; to: LanguageCode }>()
        .execute();
      const translations = rows.slice(0, PAGE_SIZE);
      return { translations, nextCursor: rows.length > PAGE_SIZE ? translations.at(-1)!.rowId : null };
    },
    async deleteTranslation(id: string): Promise<void> {
      await db.deleteFrom('translations').where('id', '=', id).execute();
      eraseDeletedContent(context);
      changes.emit({ topic: 'translations' });
    },
    async deleteAllTranslations(): Promise<void> {
      await db.deleteFrom('translations').execute();
      eraseDeletedContent(context);
      changes.emit({ topic: 'translations' });
    },
  };
}

import type { ContentDatabase } from '../database/ContentDatabase';

const REMINDER_SOURCE_COUNT = 20;
const REMINDER_AUDIO_MS = 2 * 3_600_000;

/** True when the source count or the audio duration added after `sinceTime` reaches its threshold. */
export async function exceedsReminderThreshold(db: ContentDatabase, sinceTime: number): Promise<boolean> {
  const sources = await db
    .selectFrom('sources')
    .select('id')
    .where('updatedAt', '>', sinceTime)
    .limit(REMINDER_SOURCE_COUNT)
    .execute();
  const { audioMs } = await db
    .selectFrom('recordings')
    .select(db.fn.sum<number | null>('durationMs').as('audioMs'))
    .where('createdAt', '>', sinceTime)
    .executeTakeFirstOrThrow();
  return sources.length === REMINDER_SOURCE_COUNT || (audioMs ?? 0) >= REMINDER_AUDIO_MS;
}

import type { ContentDatabase } from '../database/ContentDatabase';

export interface Track {
  id: string;
  title: string;
  filePath: string;
  durationMs: number;
  playbackPositionMs: number;
}

export function findTrack(db: ContentDatabase, recordingId: string): Promise<Track | undefined> {
  return db
    .selectFrom('recordings')
    .select(['id', 'title', 'filePath', 'durationMs', 'playbackPositionMs'])
    .where('id', '=', recordingId)
    .executeTakeFirst();
}

export async function saveTrackPosition(
  db: ContentDatabase,
  recordingId: string,
  playbackPositionMs: number,
): Promise<void> {
  await db.updateTable('recordings').set({ playbackPositionMs }).where('id', '=', recordingId).execute();
}

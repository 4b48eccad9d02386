import type { FileStore } from '../../ports/FileStore';
import type { ContentDatabase } from '../database/ContentDatabase';
import { listParagraphs } from '../recordings/paragraphStore';
import { throwIfAborted } from '../runtime/abort';
import { createYielder } from '../runtime/yielder';
import { foldText } from '../text/foldText';
import { formatTranscript } from '../transcripts/formatTranscript';
import { writeTextFile } from './writeTextFile';

const PAGE_SIZE = 200;
const MAX_SLUG_LENGTH = 40;

/** File names are ASCII, so the number makes a name unique and the first line holds the full title. */
function getTextFileName(fileNumber: number, title: string): string {
  const slug = foldText(title)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH);
  return `${`${String(fileNumber).padStart(5, '0')}-${slug}`.replace(/-+/g, '-').replace(/-$/, '')}.txt`;
}

async function readSourceText(db: ContentDatabase, sourceId: string, title: string): Promise<string> {
  const row = await db
    .selectFrom('sourceBodies')
    .select('body')
    .where('sourceId', '=', sourceId)
    .executeTakeFirst();
  return `${title}\n\n${row?.body ?? ''}\n`;
}

async function readTranscriptText(db: ContentDatabase, recordingId: string, title: string): Promise<string> {
  return formatTranscript('text', {
    title,
    paragraphs: await listParagraphs(db, recordingId),
    unclearLabel: '?',
  });
}

const TEXT_KINDS = [
  { table: 'sources', directoryName: 'sources', readText: readSourceText },
  { table: 'recordings', directoryName: 'transcripts', readText: readTranscriptText },
] as const;

/** Writes every source and transcript as a text file that can be read without this app. */
export async function writeReadableText(
  db: ContentDatabase,
  fileStore: FileStore,
  { outputDirectory, signal }: { outputDirectory: string; signal: AbortSignal },
): Promise<void> {
  const yieldToEventLoop = createYielder();
  for (const { table, directoryName, readText } of TEXT_KINDS) {
    const query = db.selectFrom(table).select(['id', 'title']).orderBy('id').limit(PAGE_SIZE);
    let fileNumber = 0;
    let rows = await query.execute();
    while (rows.length > 0) {
      for (const { id, title } of rows) {
        throwIfAborted(signal);
        const path = `${outputDirectory}/${directoryName}/${getTextFileName(++fileNumber, title)}`;
        await writeTextFile(fileStore, path, await readText(db, id, title));
        await yieldToEventLoop();
      }
      rows = await query.where('id', '>', rows.at(-1)?.id ?? '').execute();
    }
  }
}

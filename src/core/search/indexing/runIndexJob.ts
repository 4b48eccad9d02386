import type { ContentDatabase } from '../../database/ContentDatabase';
import type { BodyAnchor } from '../../database/tables/knowledge';
import { throwIfAborted } from '../../runtime/abort';
import type { CoreContext } from '../../runtime/CoreContext';
import { createYielder } from '../../runtime/yielder';
import { analyzeChunk, analyzeLine } from './analyzeChunk';
import { insertChunks, readStoredChunks, updateChunkPositions } from './chunkStore';
import { planChunkChanges } from './planChunkChanges';
import { splitChunks } from './splitChunks';

const CHUNKS_PER_TRANSACTION = 32;

type Write = (transaction: ContentDatabase) => Promise<unknown>;
type Job = NonNullable<Awaited<ReturnType<typeof readJob>>>;

function readJob(db: ContentDatabase, sourceId: string) {
  return db
    .selectFrom('indexJobs')
    .innerJoin('sources', 'sources.id', 'indexJobs.sourceId')
    .leftJoin('sourceBodies', 'sourceBodies.sourceId', 'indexJobs.sourceId')
    .select(['indexJobs.id', 'indexJobs.sourceId', 'title', 'body', 'anchors'])
    .where('indexJobs.sourceId', '=', sourceId)
    .executeTakeFirst();
}

function* splitBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let index = 0; index < items.length; index += CHUNKS_PER_TRANSACTION) {
    yield items.slice(index, index + CHUNKS_PER_TRANSACTION);
  }
}

async function completeJob(transaction: ContentDatabase, { id, sourceId, title }: Job): Promise<void> {
  await transaction.deleteFrom('sourceTitles').where('sourceId', '=', sourceId).execute();
  await transaction
    .insertInto('sourceTitles')
    .values({ sourceId, terms: analyzeLine(title) })
    .execute();
  await transaction.deleteFrom('indexJobs').where('id', '=', id).execute();
  await transaction
    .updateTable('sources')
    .set({ indexStatus: 'keywords' })
    .where('id', '=', sourceId)
    .execute();
}

/** Returns false if an edit or a deletion removed the job before it was complete. */
async function applyJob({ db, tasks }: CoreContext, job: Job): Promise<boolean> {
  const yieldToEventLoop = createYielder();

  async function commitIfJobIsCurrent(write: Write): Promise<boolean> {
    await yieldToEventLoop();
    throwIfAborted(tasks.shutdownSignal);
    return db.transaction().execute(async (transaction) => {
      const current = await transaction
        .selectFrom('indexJobs')
        .select('id')
        .where('id', '=', job.id)
        .execute();
      if (current.length > 0) await write(transaction);
      return current.length > 0;
    });
  }

  const { addedRows, movedChunks, removedIds } = await planChunkChanges(
    await readStoredChunks(db, job.sourceId, yieldToEventLoop),
    splitChunks(job.body ?? '', JSON.parse(job.anchors ?? '[]') as BodyAnchor[]),
    yieldToEventLoop,
  );
  for (const ids of splitBatches(removedIds)) {
    const deleteChunks: Write = (transaction) =>
      transaction.deleteFrom('chunks').where('id', 'in', ids).execute();
    if (!(await commitIfJobIsCurrent(deleteChunks))) return false;
  }
  for (const chunks of splitBatches(movedChunks)) {
    if (!(await commitIfJobIsCurrent((transaction) => updateChunkPositions(transaction, chunks))))
      return false;
  }
  for (const rows of splitBatches(addedRows)) {
    const chunks: Parameters<typeof insertChunks>[2][number][] = [];
    for (const row of rows) {
      chunks.push({ row, terms: analyzeChunk(row.text) });
      await yieldToEventLoop();
    }
    if (!(await commitIfJobIsCurrent((transaction) => insertChunks(transaction, job.sourceId, chunks))))
      return false;
  }
  return commitIfJobIsCurrent((transaction) => completeJob(transaction, job));
}

/** Brings a source's chunks and title up to date in short transactions. Starts again if it is edited meanwhile. */
export async function runIndexJob(context: CoreContext, sourceId: string): Promise<void> {
  for (;;) {
    const job = await readJob(context.db, sourceId);
    if (!job || (await applyJob(context, job))) return;
  }
}

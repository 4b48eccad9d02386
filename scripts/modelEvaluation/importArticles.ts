import type { Services } from '../../src/core/createServices';
import type { Article } from '../retrieval/readSquadFile';

/** Returns the ids of the new sources. */
export async function importArticles(
  { knowledge }: Services,
  articles: readonly Article[],
): Promise<string[]> {
  const sourceIds: string[] = [];
  for (const { title, body } of articles) {
    const outcome = await knowledge.createNote({ title, body });
    if (!outcome.ok) throw new Error(`The article with title (${title}) was refused: ${outcome.code}`);
    sourceIds.push(outcome.value.sourceId);
  }
  return sourceIds;
}

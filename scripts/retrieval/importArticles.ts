import { getOutcomeValue } from '../../dev/getOutcomeValue';
import type { Services } from '../../src/core/createServices';
import type { Article } from './readSquadFile';

/** Returns the ids of the new sources. */
export async function importArticles(
  { knowledge }: Services,
  articles: readonly Article[],
): Promise<string[]> {
  const sourceIds: string[] = [];
  for (const { title, body } of articles) {
    sourceIds.push(getOutcomeValue(await knowledge.createNote({ title, body })).sourceId);
  }
  return sourceIds;
}

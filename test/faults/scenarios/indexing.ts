import { installModels } from '../../../dev/samples/installModels';
import { findIdByTitle } from '../app/actions';
import type { Scenario } from '../Scenario';

const TITLE = 'Lab journal';

/** Enough text for several index transactions and several embedding batches. */
function createJournal(firstDay: number, lastDay: number): string {
  const describeDay = (day: number) =>
    `On day ${day}, group ${day % 7} recalled ${(day * 37) % 100} words. `.repeat(12).trim();
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => describeDay(firstDay + index)).join(
    '\n\n',
  );
}

export const indexing: Scenario = {
  name: 'indexing',
  prepare: (app) => installModels(app, ['language']),
  steps: [
    {
      name: 'save a long note',
      run: ({ services }) => services.knowledge.createNote({ title: TITLE, body: createJournal(1, 80) }),
    },
    {
      name: 'remove, move and add chunks',
      run: async (app) =>
        app.services.knowledge.updateSourceText(await findIdByTitle(app, 'sources', TITLE), {
          title: TITLE,
          body: createJournal(21, 100),
        }),
    },
    {
      name: 'rename the note',
      run: async (app) =>
        app.services.knowledge.renameSource(await findIdByTitle(app, 'sources', TITLE), 'Results'),
    },
  ],
};

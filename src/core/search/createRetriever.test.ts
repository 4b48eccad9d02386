import fc from 'fast-check';

import { createTestServices } from '../../../test/support/createTestServices';
import { addSource, createLongBody, retrievePassages } from '../../../test/support/search';
import { estimateTokenCount } from '../text/estimateTokenCount';

const NOTES = [
  { id: 'budget', title: 'Kickoff', body: 'The budget is 40,000 euros. Maria signs the invoices.' },
  { id: 'dentist', title: 'Errands', body: 'Dentist on Tuesday at nine. Bring the insurance card.' },
  { id: 'curie', title: 'Physics', body: 'Marie Curie discovered radium. She was born in Warsaw.' },
];

async function createLibrary({ hasModels = false, fillerChunkCount = 0, notes = NOTES } = {}) {
  const app = await createTestServices({ hasModels });
  for (const note of notes) await addSource(app, note);
  await addSource(app, { id: 'filler', body: createLongBody(fillerChunkCount) });
  await app.waitUntilIdle();
  return app;
}

const listSourceIds = ({ passages }) => passages.map(({ sourceId }) => sourceId);

describe('in a small scope', () => {
  test.each([
    ['How much money can we spend?', 'budget'],
    ['When is my appointment?', 'dentist'],
    ['Who pays?', 'budget'],
    ['我什么时候看牙医？', 'dentist'],
    ['???', 'curie'],
  ])('%s reaches the model with the %s note', async (question, sourceId) => {
    const retrieval = await retrievePassages(await createLibrary(), question);

    expect(retrieval.isRelevant).toBe(true);
    expect(listSourceIds(retrieval)).toContain(sourceId);
  });

  test('a match on a function word does not crowd out the note that answers', async () => {
    const retrieval = await retrievePassages(await createLibrary(), 'What is the fee?');

    expect(listSourceIds(retrieval)).toEqual(expect.arrayContaining(['budget', 'dentist']));
  });

  test('one long source is never refused', async () => {
    const app = await createLibrary({ fillerChunkCount: 120 });

    const retrieval = await retrievePassages(app, 'Any problems?', {
      scope: { kind: 'source', sourceId: 'filler' },
    });

    expect(retrieval.isRelevant).toBe(true);
  });

  test('an empty library has nothing relevant', async () => {
    const app = await createLibrary({ notes: [] });

    expect(await retrievePassages(app, 'What is the budget?')).toMatchObject({
      isRelevant: false,
      passages: [],
    });
  });
});

describe.each([
  ['keywords alone', false],
  ['keywords and vectors', true],
])('in a large library, with %s', (_name, hasModels) => {
  const createLargeLibrary = () => createLibrary({ hasModels, fillerChunkCount: 120 });

  test('sends only the passage that clearly leads', async () => {
    const retrieval = await retrievePassages(await createLargeLibrary(), 'Who is signing invoices?');

    expect(listSourceIds(retrieval)).toEqual(['budget']);
  });

  test('refuses an unrelated question', async () => {
    const retrieval = await retrievePassages(
      await createLargeLibrary(),
      'How do the volcanoes of Iceland erupt?',
    );

    expect(retrieval.isRelevant).toBe(false);
  });

  test('finds a note by its title', async () => {
    expect(listSourceIds(await retrievePassages(await createLargeLibrary(), 'kickoff'))).toEqual(['budget']);
  });

  test('a follow-up finds the subject of the previous question', async () => {
    const options = { previousQuestion: 'Who discovered radium?' };

    const retrieval = await retrievePassages(await createLargeLibrary(), 'And when exactly?', options);

    expect(retrieval).toMatchObject({ isRelevant: true, passages: [{ sourceId: 'curie' }] });
  });

  test('a new subject outranks that of the previous question', async () => {
    const options = { previousQuestion: 'Who discovered radium?' };

    const retrieval = await retrievePassages(await createLargeLibrary(), 'Who signs the invoices?', options);

    expect(listSourceIds(retrieval)[0]).toBe('budget');
  });

  test('finds a passage in the category when better ones lie outside it', async () => {
    const app = await createLargeLibrary();
    const { categoryId } = (await app.services.knowledge.createCategory('Acme')).value;
    await addSource(app, { id: 'acme', body: 'Acme rents a warehouse.', categoryId });
    await app.waitUntilIdle();

    const retrieval = await retrievePassages(app, 'Which shift counted the warehouse crates?', {
      scope: { kind: 'category', categoryId },
    });

    expect(listSourceIds(retrieval)).toEqual(['acme']);
  });
});

test('vectors find a passage that shares no word with the question', async () => {
  const app = await createLibrary({ hasModels: true, fillerChunkCount: 120 });
  app.adapters.embedder.addSynonym('谁发现了镭', 'Marie Curie discovered radium');

  const retrieval = await retrievePassages(app, '谁发现了镭？');

  expect(retrieval).toMatchObject({ isRelevant: true, passages: [{ sourceId: 'curie' }] });
});

test('a keyword miss is not refused while embedding is incomplete', async () => {
  const app = await createLibrary({ hasModels: true, fillerChunkCount: 120 });
  app.adapters.deviceInfo.setBatteryLow(true);
  await addSource(app, { id: 'new', body: 'Lava flows.' });

  expect((await retrievePassages(app, 'How do the volcanoes of Iceland erupt?')).isRelevant).toBe(true);
});

test('keywords answer when the embedder fails', async () => {
  const app = await createLibrary({ hasModels: true });
  app.adapters.embedder.failNextEmbedding();

  const retrieval = await retrievePassages(app, 'Who discovered radium?');

  expect(listSourceIds(retrieval)[0]).toBe('curie');
  expect(app.adapters.errorReporter.takeErrors()).toHaveLength(1);
});

test('a deleted source is not retrieved from the loaded vector index', async () => {
  const app = await createLibrary({ hasModels: true });
  await retrievePassages(app, 'Who discovered radium?');

  await app.services.knowledge.deleteSources(['curie']);

  expect(listSourceIds(await retrievePassages(app, 'Who discovered radium?'))).not.toContain('curie');
});

test.each([30, 150])('the passages fit a budget of %d tokens', async (tokenBudget) => {
  const app = await createLibrary({ fillerChunkCount: 20 });

  const { passages } = await retrievePassages(app, 'Who counted the crates?', { tokenBudget });

  expect(passages).not.toEqual([]);
  expect(estimateTokenCount(passages.map(({ text }) => text).join(''))).toBeLessThanOrEqual(tokenBudget);
});

test('rejects when the signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const retrieving = retrievePassages(await createLibrary(), 'budget', { signal: controller.signal });

  await expect(retrieving).rejects.toMatchObject({ name: 'AbortError' });
});

test('any question makes a valid keyword query', async () => {
  const app = await createLibrary();
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('"', '*', ' OR ', 'NEAR(', '\0', '能', 'the '),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(piece),
      async (pieces) => (await retrievePassages(app, pieces.join(''))).isRelevant,
    ),
  );
});

import { createCategory } from '../../../test/support/chat';
import { createTestServices } from '../../../test/support/createTestServices';
import { addSource, createLongBody, findSourceIds } from '../../../test/support/search';

const createServicesWithoutModels = () => createTestServices({ hasModels: false });

test.each([
  ['a prefix', 'Mitochondria make energy.', 'mitoch'],
  ['one letter', 'Mitochondria make energy.', 'e'],
  ['a word without its accent', 'La réunion est lundi.', 'REUNION'],
  ['a Chinese word', '线粒体产生能量。', '产生'],
  ['the last Chinese character', '线粒体产生能量。', '量'],
  ['a Japanese word', '明日の会議は十時です。', '会議'],
  ['a Korean word without its particle', '회의는 월요일입니다.', '회의'],
  ['a Thai word', 'การประชุมเริ่มวันจันทร์', 'ประชุม'],
  ['an Arabic word without its article', 'ذهبت إلى المدرسة', 'مدرسة'],
  ['a Hindi word', 'बैठक सोमवार को है।', 'सोमवार'],
])('finds a source by %s', async (_name, body, query) => {
  const app = await createServicesWithoutModels();
  await addSource(app, { id: 'expected', body });
  await addSource(app, { id: 'other', body: 'Bananas.' });

  expect(await findSourceIds(app, query)).toEqual(['expected']);
});

test('finds a source that has no text by its title', async () => {
  const app = await createServicesWithoutModels();
  await addSource(app, { id: 'scan', title: 'Lease agreement', body: '' });

  expect(await findSourceIds(app, 'lease')).toEqual(['scan']);
});

test.each([
  ['quarterly', ['note']],
  ['draft', []],
])('after a rename, %s finds %j', async (query, expectedIds) => {
  const app = await createServicesWithoutModels();
  await addSource(app, { id: 'note', title: 'Draft', body: 'Sales rose.' });

  await app.services.knowledge.renameSource('note', 'Quarterly figures');

  expect(await findSourceIds(app, query)).toEqual(expectedIds);
});

test('lists a title match before body matches', async () => {
  const app = await createServicesWithoutModels();
  await addSource(app, { id: 'title', title: 'Warehouse', body: 'Keys are at the desk.' });
  await addSource(app, { id: 'body', body: createLongBody(5) });

  expect(await findSourceIds(app, 'wareh')).toEqual(['title', 'body']);
});

test('searches only the category in scope', async () => {
  const app = await createServicesWithoutModels();
  const { categoryId } = (await app.services.knowledge.createCategory('Acme')).value;
  await addSource(app, { id: 'inside', body: 'The budget.', categoryId });
  await addSource(app, { id: 'outside', body: 'The budget.' });

  expect(await findSourceIds(app, 'budget', { kind: 'category', categoryId })).toEqual(['inside']);
});

test('gives the page and the offset of the match', async () => {
  const app = await createServicesWithoutModels();
  const anchors = [
    { offset: 0, pageNumber: 1 },
    { offset: 9, pageNumber: 7 },
  ];
  await addSource(app, { id: 'book', body: 'Preface. A zebra grazes.', anchors });

  const matches = await app.services.search.searchSources({
    query: 'zebra',
    scope: { kind: 'all' },
    limit: 5,
  });

  expect(matches).toMatchObject([
    { snippet: 'A zebra grazes.', startOffset: 11, endOffset: 16, pageNumber: 7 },
  ]);
});

test('relates the sources that share distinctive terms', async () => {
  const app = await createServicesWithoutModels();
  await addSource(app, {
    id: 'lecture',
    body: 'Mitochondria produce energy through cellular respiration of glucose.',
  });
  await addSource(app, {
    id: 'notes',
    body: 'Respiration: glucose enters the mitochondria, and energy leaves.',
  });
  await addSource(app, { id: 'travel', body: 'The train goes through the mountains to Zurich.' });

  expect(await app.services.search.listRelatedSources('lecture')).toEqual([{ sourceId: 'notes' }]);
});

test('relates no source from another category', async () => {
  const app = await createServicesWithoutModels();
  const body = 'Mitochondria produce energy through cellular respiration of glucose.';
  await addSource(app, { id: 'lecture', body });
  await addSource(app, { id: 'notes', body });
  await addSource(app, { id: 'report', body, categoryId: await createCategory(app, 'Acme') });

  expect(await app.services.search.listRelatedSources('lecture')).toEqual([{ sourceId: 'notes' }]);
});

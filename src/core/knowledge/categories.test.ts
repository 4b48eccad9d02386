import { createTestServices } from '../../../test/support/createTestServices';
import { seedNote } from '../../../test/support/sources';

async function startWithCategory(name = 'Thesis') {
  const session = await createTestServices({ hasModels: false });
  const { knowledge } = session.services;
  return { session, knowledge, categoryId: (await knowledge.createCategory(name)).value.categoryId };
}

test.each([
  ['Thesis', ' THESIS '],
  ['Учёба', 'УЧЁБА'],
  ['Straße', 'STRASSE'],
  ['Οδός', 'ΟΔΌΣ'],
  ['Café', 'cafe\u0301'],
])('treats %s and %s as the same name', async (name, otherName) => {
  const { knowledge } = await startWithCategory(name);

  expect(await knowledge.createCategory(otherName)).toMatchObject({ code: 'category_name_taken' });
});

test("refuses the default category's translated name", async () => {
  const { knowledge } = await startWithCategory();

  expect(await knowledge.createCategory('allgemein', 'Allgemein')).toMatchObject({
    code: 'category_name_taken',
  });
});

test.each([' ', 'x'.repeat(61)])('refuses the name "%s"', async (name) => {
  const { knowledge } = await startWithCategory();

  expect(await knowledge.createCategory(name)).toMatchObject({ code: 'category_name_invalid' });
});

test('lets a category change only the case of its own name', async () => {
  const { knowledge, categoryId } = await startWithCategory('thesis');

  expect(await knowledge.renameCategory(categoryId, 'Thesis')).toMatchObject({ ok: true });
});

test('stops translating the default category once it is renamed', async () => {
  const { knowledge } = await startWithCategory();

  await knowledge.renameCategory('general', 'Inbox');

  expect((await knowledge.listCategories())[0]).toMatchObject({ name: 'Inbox', hasDefaultName: false });
});

test('reorders categories', async () => {
  const { knowledge, categoryId } = await startWithCategory();

  await knowledge.moveCategory(categoryId, -1);

  expect(await knowledge.listCategories()).toMatchObject([{ name: 'Thesis' }, { name: 'General' }]);
});

test('counts sources through a move and a deletion', async () => {
  const { session, knowledge, categoryId } = await startWithCategory();
  const [first, second] = await Promise.all([seedNote(session), seedNote(session), seedNote(session)]);

  await knowledge.moveSources([first, second], categoryId);
  await knowledge.deleteSources([first]);

  expect(await knowledge.listCategories()).toMatchObject([{ sourceCount: 1 }, { sourceCount: 1 }]);
});

test("moves a deleted category's sources to the default one", async () => {
  const { session, knowledge, categoryId } = await startWithCategory();
  await seedNote(session, { categoryId });

  await knowledge.deleteCategory(categoryId);

  expect(await knowledge.listCategories()).toMatchObject([{ id: 'general', sourceCount: 1 }]);
});

test('never deletes the default category', async () => {
  const { knowledge } = await startWithCategory();

  await expect(knowledge.deleteCategory('general')).rejects.toThrow(RangeError);
});

test('moves more sources than a statement has parameters', async () => {
  const { session, knowledge, categoryId } = await startWithCategory();
  const sourceId = await seedNote(session, { title: 'Plan', body: 'Chapter one.' });
  const deletedIds = Array.from({ length: 33_000 }, (_, index) => `deleted-${index}`);

  await knowledge.moveSources([...deletedIds, sourceId], categoryId);

  expect(await knowledge.getSource(sourceId)).toMatchObject({ categoryId });
});

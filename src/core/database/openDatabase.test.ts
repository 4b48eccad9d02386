import { sql } from 'kysely';

import { createTestAdapters } from '../../../test/support/createTestServices';
import { NewerDatabaseError, openDatabase } from './openDatabase';

const CREATE_NOTES = ['CREATE TABLE notes (id INTEGER PRIMARY KEY, content BLOB)'];
const ADD_TITLE = ['ALTER TABLE notes ADD COLUMN title TEXT'];

function createOpener() {
  const { openSqlConnection } = createTestAdapters();
  return async (migrations) => openDatabase(await openSqlConnection('test.db'), migrations);
}

test('keeps stored rows when it applies a later migration', async () => {
  const open = createOpener();
  const firstVersion = await open([CREATE_NOTES]);
  await firstVersion
    .insertInto('notes')
    .values({ id: 1, content: Uint8Array.of(1, 2) })
    .execute();
  await firstVersion.destroy();

  const secondVersion = await open([CREATE_NOTES, ADD_TITLE]);

  expect(await secondVersion.selectFrom('notes').selectAll().execute()).toEqual([
    { id: 1, content: Uint8Array.of(1, 2), title: null },
  ]);
});

test('rolls back every statement of a failed migration', async () => {
  const open = createOpener();
  await expect(open([[...CREATE_NOTES, 'NOT SQL']])).rejects.toMatchObject({
    message: expect.stringContaining('syntax error'),
  });

  const db = await open([]);

  expect((await sql`SELECT name FROM sqlite_schema`.execute(db)).rows).toEqual([]);
});

test('refuses a database from a later version', async () => {
  const open = createOpener();
  await (await open([CREATE_NOTES, ADD_TITLE])).destroy();

  await expect(open([CREATE_NOTES])).rejects.toThrow(NewerDatabaseError);
});

test('reports the cause when SQLite rolls back on a full disk', async () => {
  const db = await createOpener()([CREATE_NOTES]);
  await sql`PRAGMA max_page_count = 4`.execute(db);

  const write = db.transaction().execute((transaction) =>
    transaction
      .insertInto('notes')
      .values({ content: new Uint8Array(100_000) })
      .execute(),
  );

  await expect(write).rejects.toMatchObject({ message: 'database or disk is full' });
});

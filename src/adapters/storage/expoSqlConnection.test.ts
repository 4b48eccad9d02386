import { createExpoSqlOpener } from './expoSqlConnection';

async function openConnection() {
  const database = { runAsync: jest.fn(async () => ({ changes: 2, lastInsertRowId: 7 })) };
  const dependencies = {
    openDatabase: jest.fn(async () => database),
    resolvePath: (path) => `/documents/${path}`,
    createParentDirectory: jest.fn(),
  };
  return {
    ...dependencies,
    database,
    connection: await createExpoSqlOpener(dependencies)('library/content.db'),
  };
}

test('opens an uncached connection that can be closed after FTS5 use', async () => {
  const { openDatabase } = await openConnection();

  expect(openDatabase).toHaveBeenCalledWith(
    'content.db',
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    '/documents/library',
  );
});

test('passes a single blob in an array, so that it is not read as named parameters', async () => {
  const { connection, database } = await openConnection();

  await connection.execute('INSERT INTO blobs VALUES (?)', [Uint8Array.of(1)]);

  expect(database.runAsync).toHaveBeenCalledWith('INSERT INTO blobs VALUES (?)', [Uint8Array.of(1)]);
});

test('creates the directory of an export, which SQLite does not', async () => {
  const { connection, createParentDirectory } = await openConnection();

  await connection.exportTo('temporary/backup/content.db');

  expect(createParentDirectory).toHaveBeenLastCalledWith('temporary/backup/content.db');
});

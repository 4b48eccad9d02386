import type { openDatabaseAsync } from 'expo-sqlite';

import type { OpenSqlConnection, SqlRow } from '../../ports/SqlConnection';

interface Dependencies {
  openDatabase: typeof openDatabaseAsync;
  resolvePath: (relativePath: string) => string;
  createParentDirectory: (relativePath: string) => void;
}

export function createExpoSqlOpener({
  openDatabase,
  resolvePath,
  createParentDirectory,
}: Dependencies): OpenSqlConnection {
  return async (path) => {
    const absolutePath = resolvePath(path);
    const separatorIndex = absolutePath.lastIndexOf('/');
    createParentDirectory(path);
    const database = await openDatabase(
      absolutePath.slice(separatorIndex + 1),
      {
        // A cached connection would outlive the replacement of the library at the same path.
        useNewConnection: true,
        // Closing crashes after FTS5 use with the default (expo/expo#38168). Remove when that is fixed.
        finalizeUnusedStatementsBeforeClosing: false,
      },
      absolutePath.slice(0, separatorIndex),
    );

    return {
      query: (sql, parameters) => database.getAllAsync<SqlRow>(sql, [...parameters]),
      execute: async (sql, parameters) => ({
        changeCount: (await database.runAsync(sql, [...parameters])).changes,
      }),
      async exportTo(destinationPath) {
        createParentDirectory(destinationPath);
        await database.runAsync('VACUUM INTO ?', [resolvePath(destinationPath)]);
      },
      close: () => database.closeAsync(),
    };
  };
}

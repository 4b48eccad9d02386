import { screen } from '@testing-library/react-native';

import { CONTENT_DATABASE_PATH } from '../../src/core/runtime/storagePaths';
import { createTestAdapters } from '../support/createTestServices';
import { mountApp, renderApp } from '../support/renderApp';

test('opens on the Knowledge tab after the first launch', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Knowledge' })).toBeSelected();
});

test('asks for an update when a newer version wrote the library', async () => {
  const adapters = createTestAdapters();
  const connection = await adapters.openSqlConnection(CONTENT_DATABASE_PATH);
  await connection.execute('PRAGMA user_version = 999', []);
  await connection.close();

  await mountApp(adapters);

  expect(await screen.findByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
  expect(adapters.errorReporter.takeErrors()).toHaveLength(1);
});

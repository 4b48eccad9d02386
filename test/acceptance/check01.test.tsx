import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('check 1: a fresh install shows the empty-state prompt and no items on the Knowledge tab', async () => {
  const { services, openTab } = await renderApp({ hasModels: false });

  await openTab('Knowledge');

  expect(await screen.findByRole('heading', { name: 'Add your first source.' })).toBeOnTheScreen();
  expect(screen.queryByText('Recent')).not.toBeOnTheScreen();
  expect((await services.knowledge.listSources()).sources).toEqual([]);
});

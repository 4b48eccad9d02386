import { act, screen } from '@testing-library/react-native';

import { createFakeDeviceInfo } from '../../dev/fakes/deviceState';
import { createTestAdapters } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';

const createNote = ({ services }) =>
  services.knowledge.createNote({ title: 'Budget', body: '40,000 euros.' });

async function selectLanguage({ pressButton, user }, languageName) {
  await pressButton('Settings');
  await pressButton(/^Language/);
  await user.press(await screen.findByRole('radio', { name: languageName }));
}

test('translates the open screens and the default category without a restart', async () => {
  const app = await renderApp({ hasModels: false, arrange: createNote });

  await selectLanguage(app, 'Deutsch');
  await app.pressButton('Zurück');

  expect(await screen.findByRole('tab', { name: 'Aufnahmen' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Allgemein, 1 Quelle' })).toBeOnTheScreen();
});

test('formats sizes in the selected language', async () => {
  const app = await renderApp({ hasModels: false });

  await selectLanguage(app, 'Français');
  await app.pressButton(/^Modèles/);

  expect(await screen.findByText('Libre : 43,2 Go')).toBeOnTheScreen();
});

test('formats dates in the selected language', async () => {
  const app = await renderApp({ hasModels: false });
  app.adapters.purchaseGateway.grantExpiredPass();
  await act(() => app.services.billing.restorePurchases());

  await selectLanguage(app, '日本語');

  expect(await screen.findByText(/^\d{4}年\d+月\d+日に終了$/)).toBeOnTheScreen();
});

test.each([
  ['es-MX', 'Grabaciones'],
  ['zh-Hant-TW', '录音'],
  ['pt-BR', 'Recordings'],
])('starts a phone set to %s with the tab %s', async (locale, tabName) => {
  const adapters = { ...createTestAdapters(), deviceInfo: createFakeDeviceInfo({ locales: [locale] }) };

  await renderApp({ adapters, hasModels: false });

  expect(await screen.findByRole('tab', { name: tabName })).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { findComposer, openNewChat } from '../support/chatScreen';
import { renderApp } from '../support/renderApp';

test('check 11: the free limits return when the clock passes the expiry of a month pass', async () => {
  const app = await renderApp({
    arrange: ({ services }) => services.billing.purchasePass('month'),
  });
  const { adapters, services } = app;
  await openNewChat(app);
  await findComposer();
  expect(screen.queryByText(/left today/)).toBeNull();

  await act(() => adapters.clock.advance(services.billing.getEntitlement().expiresAt - adapters.clock.now()));

  expect(await screen.findByText('10 of 10 left today')).toBeOnTheScreen();
  expect(services.billing.canTranscribe(600_001)).toBe(false);
});

import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('check 11: the free limits return when the clock passes the expiry of a month pass', async () => {
  const { adapters, services, openTab, pressButton } = await renderApp({
    arrange: ({ services }) => services.billing.purchasePass('month'),
  });
  await openTab('Chat');
  await pressButton('New chat');
  await screen.findByLabelText('Ask your knowledge base');
  expect(screen.queryByText(/left today/)).toBeNull();

  await act(() => adapters.clock.advance(services.billing.getEntitlement().expiresAt - adapters.clock.now()));

  expect(await screen.findByText('10 of 10 left today')).toBeOnTheScreen();
  expect(services.billing.canTranscribe(600_001)).toBe(false);
});

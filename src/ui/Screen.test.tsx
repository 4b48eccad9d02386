import { fireEvent, render, screen } from '@testing-library/react-native';
import { NavigationHeader } from './NavigationHeader';
import { Screen } from './Screen';
import { Text } from './Text';
import { UiProvider } from './UiProvider';

const labels = { back: 'Back', close: 'Close', cancel: 'Cancel', clear: 'Clear', loading: 'Loading' };

function renderPage() {
  return render(
    <UiProvider scheme="light" labels={labels}>
      <Screen scroll header={<NavigationHeader scrolledTitle="Settings" onBack={jest.fn()} />}>
        <Text>Content</Text>
      </Screen>
    </UiProvider>,
  );
}

function scrollTo(y) {
  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  return fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y } } });
}

test('the header shows scrolledTitle once the heading has scrolled away', async () => {
  await renderPage();

  await scrollTo(100);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the header hides scrolledTitle at the top of the content', async () => {
  await renderPage();
  await scrollTo(100);

  await scrollTo(0);

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

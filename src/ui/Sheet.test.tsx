import { render, screen } from '@testing-library/react-native';

import { IsCoveredContext } from './coveredContext';
import { Sheet } from './Sheet';
import { UiProvider } from './UiProvider';

const labels = { back: 'Back', close: 'Close', cancel: 'Cancel', clear: 'Clear', loading: 'Loading' };

function VisibleSheet({ isCovered }) {
  return (
    <UiProvider scheme="light" labels={labels}>
      <IsCoveredContext value={isCovered}>
        <Sheet visible title="Lecture" onClose={jest.fn()} />
      </IsCoveredContext>
    </UiProvider>
  );
}

const queryTitle = () => screen.queryByRole('heading', { name: 'Lecture' });

test('does not open while the screens are covered', async () => {
  await render(<VisibleSheet isCovered />);

  expect(queryTitle()).toBeNull();
});

test('opens once the screens are uncovered', async () => {
  await render(<VisibleSheet isCovered />);

  await screen.rerender(<VisibleSheet isCovered={false} />);

  expect(queryTitle()).toBeOnTheScreen();
});

test('stays mounted when it is covered after opening', async () => {
  await render(<VisibleSheet isCovered={false} />);

  await screen.rerender(<VisibleSheet isCovered />);

  expect(queryTitle()).toBeOnTheScreen();
});

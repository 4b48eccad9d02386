import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';
import { Screen } from './Screen';
import { SwipeableRow } from './SwipeableRow';
import { SwitchRow } from './SwitchRow';
import { TextPromptSheet } from './TextPromptSheet';
import { UiProvider } from './UiProvider';
import { useToast } from './useToast';

const labels = { back: 'Back', close: 'Close', cancel: 'Cancel', clear: 'Clear', loading: 'Loading' };

function renderUi(element) {
  return render(
    <GestureHandlerRootView>
      <UiProvider scheme="light" labels={labels}>
        <Screen scroll>{element}</Screen>
      </UiProvider>
    </GestureHandlerRootView>,
  );
}

function OpenSheet({ component: SheetComponent, ...props }) {
  const [visible, setVisible] = useState(true);
  return <SheetComponent title="Lecture" visible={visible} onClose={() => setVisible(false)} {...props} />;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('ActionSheet', () => {
  test('does not run the action while the sheet is visible', async () => {
    const onPress = jest.fn();
    await renderUi(
      <ActionSheet
        visible
        title="Lecture"
        onClose={jest.fn()}
        actions={[{ label: 'Rename', icon: Pencil, onPress }]}
      />,
    );

    await pressButton('Rename');

    expect(onPress).not.toHaveBeenCalled();
  });

  test('runs the action once after the sheet has closed', async () => {
    const onPress = jest.fn();
    await renderUi(
      <OpenSheet component={ActionSheet} actions={[{ label: 'Rename', icon: Pencil, onPress }]} />,
    );

    await pressButton('Rename');

    expect(screen.queryByText('Lecture')).toBeNull();
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

test.each(['Cancel', 'Close'])('ConfirmSheet runs no action when dismissed with %s', async (name) => {
  const onPress = jest.fn();
  await renderUi(<OpenSheet component={ConfirmSheet} actions={[{ label: 'Delete', onPress }]} />);

  await pressButton(name);

  expect(screen.queryByText('Lecture')).toBeNull();
  expect(onPress).not.toHaveBeenCalled();
});

describe('OptionSheet', () => {
  const options = [
    { value: 'en', label: 'English' },
    { value: 'es', label: 'Español' },
  ];

  test('reports the selected value', async () => {
    const onSelect = jest.fn();
    await renderUi(<OpenSheet component={OptionSheet} options={options} onSelect={onSelect} />);

    await userEvent.press(screen.getByRole('radio', { name: 'Español' }));

    expect(onSelect).toHaveBeenCalledWith('es');
  });

  test('filters without regard to case or diacritics', async () => {
    await renderUi(
      <OpenSheet
        component={OptionSheet}
        options={options}
        search={{ label: 'Search', emptyMessage: 'None' }}
      />,
    );

    await userEvent.paste(screen.getByRole('searchbox'), 'ESPANOL');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Español');
  });
});

test('TextPromptSheet keeps edited text when the backdrop is pressed', async () => {
  await renderUi(<OpenSheet component={TextPromptSheet} label="Title" submitLabel="Save" />);
  await userEvent.paste(screen.getByLabelText('Title'), 'Seminar');

  await pressButton('Close');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Seminar');
});

test('SwipeableRow offers deletion as an accessibility action of its row', async () => {
  const onDelete = jest.fn();
  await renderUi(
    <SwipeableRow deleteLabel="Delete" onDelete={onDelete}>
      <ListRow title="Lecture" onPress={jest.fn()} />
    </SwipeableRow>,
  );

  await fireEvent(screen.getByRole('button', { name: 'Lecture' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(onDelete).toHaveBeenCalledTimes(1);
});

test('SwitchRow reports the opposite value when pressed', async () => {
  const onValueChange = jest.fn();
  await renderUi(<SwitchRow title="App lock" value={false} onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'App lock' }));

  expect(onValueChange).toHaveBeenCalledWith(true);
});

test('a toast is announced to screen readers', async () => {
  function SaveButton() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />;
  }
  await renderUi(<SaveButton />);

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

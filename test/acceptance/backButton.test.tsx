import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { renderWorkspace } from '../support/workspace';

const describeOnAndroid = Platform.select({ android: describe, default: describe.skip });

function pressBackButton() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describeOnAndroid("Android's back button in the workspace", () => {
  test.each(['Find in transcript', 'Edit transcript'])(
    'leaves "%s" and keeps the recording open',
    async (mode) => {
      const { pressButton } = await renderWorkspace();
      await pressButton(mode);

      await pressBackButton();

      expect(await screen.findByRole('tab', { name: 'Transcript' })).toBeOnTheScreen();
    },
  );

  test('asks before it discards an edit', async () => {
    const { pressButton } = await renderWorkspace();
    await pressButton('Edit transcript');
    await fireEvent.changeText(screen.getByLabelText('Paragraph at 0:00'), 'Changed.');

    await pressBackButton();

    expect(await screen.findByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
  });
});

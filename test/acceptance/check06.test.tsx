import { fireEvent, screen } from '@testing-library/react-native';

import { openLecture, renderWorkspace } from '../support/workspace';

test('check 6: a saved edit persists after reopening, with the same timestamps', async () => {
  const app = await renderWorkspace();
  const listTimes = () =>
    app.context.db.selectFrom('paragraphs').select(['startMs', 'endMs']).orderBy('index').execute();
  const timesBefore = await listTimes();

  await app.pressButton('Edit transcript');
  await fireEvent.changeText(screen.getByLabelText('Paragraph at 0:10'), 'The hippocampus replays the day.');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await openLecture(app);

  expect(
    await screen.findByRole('button', { name: '0:10. The hippocampus replays the day.' }),
  ).toHaveTextContent(/Edited/);
  expect(await listTimes()).toEqual(timesBefore);
});

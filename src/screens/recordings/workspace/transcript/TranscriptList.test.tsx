import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { atom, createStore, Provider } from 'jotai';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../../../i18n/createI18n';
import { TranscriptList } from './TranscriptList';

// The sizes of FlashList's own Jest set-up. Without sizes, every row fits the viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const PARAGRAPH_DURATION_MS = 20_000;
const THREE_HOURS_MS = 3 * 3_600_000;

async function renderThreeHourTranscript(props = {}) {
  const renderedIndexes = new Set();
  const paragraphs = Array.from({ length: THREE_HOURS_MS / PARAGRAPH_DURATION_MS }, (_, index) => ({
    id: `paragraph-${index}`,
    startMs: index * PARAGRAPH_DURATION_MS,
    text: `Paragraph ${index}.`,
    // Only a row that renders reads this flag.
    get edited() {
      renderedIndexes.add(index);
      return false;
    },
  }));
  const store = createStore();
  const positionMsAtom = atom(0);
  await render(
    <Provider store={store}>
      <I18nextProvider i18n={createI18n('en')}>
        <TranscriptList
          isPlaying
          paragraphs={paragraphs}
          positionMsAtom={positionMsAtom}
          onSeek={() => {}}
          {...props}
        />
      </I18nextProvider>
    </Provider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  /** Returns the indexes of the paragraphs that the update rendered. */
  async function updatePosition(positionMs) {
    renderedIndexes.clear();
    await act(() => store.set(positionMsAtom, positionMs));
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    return [...renderedIndexes].sort();
  }

  return { updatePosition };
}

function dragList() {
  const [scrollView] = screen.container.queryAll((element) => element.type === 'RCTScrollView');
  return fireEvent(scrollView, 'scrollBeginDrag');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('mounts only the paragraphs near the viewport', async () => {
  await renderThreeHourTranscript();

  expect(screen.getAllByRole('button').length).toBeLessThan(30);
});

test('a position update inside a paragraph renders no paragraph', async () => {
  const { updatePosition } = await renderThreeHourTranscript();

  expect(await updatePosition(250)).toEqual([]);
});

test('a position update in a 3-hour transcript renders only the two paragraphs that change', async () => {
  const { updatePosition } = await renderThreeHourTranscript();

  expect(await updatePosition(PARAGRAPH_DURATION_MS)).toEqual([0, 1]);
});

test('a drag offers the way back to playback', async () => {
  await renderThreeHourTranscript();

  await dragList();

  expect(screen.getByRole('button', { name: 'Back to playback' })).toBeOnTheScreen();
});

test('a seek to a distant paragraph resumes following', async () => {
  const { updatePosition } = await renderThreeHourTranscript();
  await dragList();

  await updatePosition(5 * PARAGRAPH_DURATION_MS);

  expect(screen.queryByRole('button', { name: 'Back to playback' })).not.toBeOnTheScreen();
});

test('the return to the start at the end of the audio does not resume following', async () => {
  const { updatePosition } = await renderThreeHourTranscript();
  await updatePosition(5 * PARAGRAPH_DURATION_MS);
  await dragList();

  await updatePosition(0);

  expect(screen.getByRole('button', { name: 'Back to playback' })).toBeOnTheScreen();
});

test('typing offers the way back to playback', async () => {
  await renderThreeHourTranscript({ onChangeText: () => {} });

  await fireEvent.changeText(screen.getByLabelText('Paragraph at 0:20'), 'Changed.');

  expect(screen.getByRole('button', { name: 'Back to playback' })).toBeOnTheScreen();
});

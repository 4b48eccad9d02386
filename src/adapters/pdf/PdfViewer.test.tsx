import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createPdfViewer } from './PdfViewer';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} } }));

const PdfViewer = createPdfViewer((path) => `file:///Application%20Support/${path}`);

async function renderViewer() {
  // React Native's Jest set-up replaces this function; the real one returns a { uri } source unchanged.
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation((source) => source);
  const handlers = { onPageChange: jest.fn(), onLinkPress: jest.fn(), onError: jest.fn() };
  await render(
    <PdfViewer path="a.pdf" password={null} initialPageNumber={7} backgroundColor="white" {...handlers} />,
  );
  const [nativeView] = screen.container.queryAll((instance) => instance.type === 'RNPDFPdfView');
  const sendMessage = (message) => fireEvent(nativeView, 'change', { nativeEvent: { message } });
  return { ...handlers, nativeView, sendMessage };
}

test('gives the native view a decoded path, the first page to show and a string password', async () => {
  const { nativeView } = await renderViewer();

  expect(nativeView.props).toMatchObject({ path: '/Application Support/a.pdf', page: 7, password: '' });
});

test('reports the visible page without the page count', async () => {
  const { onPageChange, sendMessage } = await renderViewer();

  await sendMessage('pageChanged|8|20');

  expect(onPageChange.mock.calls).toEqual([[8]]);
});

test('hands a pressed link to the app', async () => {
  const { onLinkPress, sendMessage } = await renderViewer();

  await sendMessage('linkPressed|https://example.org/paper');

  expect(onLinkPress).toHaveBeenCalledWith('https://example.org/paper');
});

test('reports a native error', async () => {
  const { onError, sendMessage } = await renderViewer();

  await sendMessage('error|Load pdf failed');

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});

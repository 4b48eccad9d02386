import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePagedQuery } from './usePagedQuery';

const PAGES = [
  { letters: ['a', 'b'], nextCursor: 1 },
  { letters: ['c'], nextCursor: null },
];

async function renderFirstPage() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const loadPage = jest.fn(async (cursor) => PAGES[cursor ?? 0]);
  const { result } = await renderHook(
    () => usePagedQuery({ queryKey: ['letters'], loadPage, getItems: (page) => page.letters }),
    { wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> },
  );
  await waitFor(() => expect(result.current.data).toEqual(['a', 'b']));
  return { result, loadPage, queryClient };
}

test('appends the next page on request', async () => {
  const { result } = await renderFirstPage();

  await act(() => result.current.loadNextPage());

  await waitFor(() => expect(result.current.data).toEqual(['a', 'b', 'c']));
});

test('loads a page whose first fetch a change event cancelled', async () => {
  const { result, loadPage, queryClient } = await renderFirstPage();
  loadPage.mockReturnValueOnce(new Promise(() => {}));
  await act(() => result.current.loadNextPage());

  await act(async () => {
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
  });

  await waitFor(() => expect(result.current.data).toEqual(['a', 'b', 'c']));
});

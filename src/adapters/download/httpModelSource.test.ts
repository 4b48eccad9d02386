import { createHttpModelSource } from './httpModelSource';

/** Requests bytes 10 to 13 from a server whose body ends normally after `chunks`. */
function requestRange({ status = 206, chunks = [[1, 2, 3, 4]], serverUrl = 'https://models.test' } = {}) {
  const results = [
    ...chunks.map((bytes) => ({ done: false, value: Uint8Array.from(bytes) })),
    { done: true },
  ];
  const fetch = jest.fn(async () => ({
    status,
    headers: new Map([['Content-Range', 'bytes 10-13/100']]),
    body: { getReader: () => ({ read: async () => results.shift() }) },
  }));
  const receivedBytes = [];
  const result = createHttpModelSource({ fetch, manifest: {}, serverUrl }).fetchRange({
    url: 'model.bin',
    offsetBytes: 10,
    lengthBytes: 4,
    onData: (bytes) => receivedBytes.push(...bytes),
    signal: new AbortController().signal,
  });
  return { fetch, receivedBytes, result };
}

test.each(['https://models.test/v1', 'https://models.test/v1/'])(
  'resolves url against %s',
  async (serverUrl) => {
    const { fetch, result } = requestRange({ serverUrl });

    await result;

    expect(fetch.mock.calls[0][0]).toBe('https://models.test/v1/model.bin');
  },
);

test('rejects a truncated body that ends without an error, as on Android', async () => {
  const { result } = requestRange({ chunks: [[1, 2]] });

  await expect(result).rejects.toThrow('receivedBytes (2) differs from lengthBytes (4)');
});

test('delivers no byte past the range', async () => {
  const { result, receivedBytes } = requestRange({
    chunks: [
      [1, 2],
      [3, 4, 5],
    ],
  });

  await Promise.allSettled([result]);

  expect(receivedBytes).toEqual([1, 2]);
});

test('cancels the transfer of a response that is not a range', async () => {
  const { fetch, result } = requestRange({ status: 200 });

  await Promise.allSettled([result]);

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

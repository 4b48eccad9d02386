import type { ModelSource, RangeRequest } from '../../ports/ModelSource';

type RangeResponse = Pick<Response, 'status' | 'headers' | 'body'>;

interface HttpModelSourceOptions {
  /** Must stream response bodies: `expo/fetch` on a phone. */
  fetch: (
    url: string,
    init: { headers: Record<string, string>; credentials: 'omit'; signal: AbortSignal },
  ) => Promise<RangeResponse>;
  manifest: unknown;
  /** The address that the manifest's `url` values are relative to. */
  serverUrl: string;
}

async function readRange(response: RangeResponse, { url, offsetBytes, lengthBytes, onData }: RangeRequest) {
  const contentRange = response.headers.get('Content-Range');
  const expectedPrefix = `bytes ${offsetBytes}-${offsetBytes + lengthBytes - 1}/`;
  // A server or a captive portal that ignores the range answers 200 with other bytes.
  if (response.status !== 206 || !contentRange?.startsWith(expectedPrefix) || !response.body) {
    throw new Error(
      `Expected status 206 and Content-Range "${expectedPrefix}" for url (${url}), ` +
        `but received ${response.status} and "${contentRange}"`,
    );
  }
  const reader = response.body.getReader();
  let receivedBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    receivedBytes += chunk.value.length;
    if (receivedBytes > lengthBytes) break;
    onData(chunk.value);
  }
  // Android ends a truncated body without an error.
  if (receivedBytes !== lengthBytes) {
    throw new Error(
      `receivedBytes (${receivedBytes}) differs from lengthBytes (${lengthBytes}) for url (${url})`,
    );
  }
}

export function createHttpModelSource({ fetch, manifest, serverUrl }: HttpModelSourceOptions): ModelSource {
  return {
    getManifest: () => manifest,
    async fetchRange(request) {
      const { url, offsetBytes, lengthBytes, signal } = request;
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      if (signal.aborted) abortRequest();
      signal.addEventListener('abort', abortRequest);
      try {
        const response = await fetch(`${serverUrl.replace(/\/$/, '')}/${url}`, {
          headers: {
            Range: `bytes=${offsetBytes}-${offsetBytes + lengthBytes - 1}`,
            'Accept-Encoding': 'identity',
            // Keeps a second copy of the model out of the system's HTTP cache.
            'Cache-Control': 'no-store',
          },
          credentials: 'omit',
          signal: controller.signal,
        });
        await readRange(response, request);
      } catch (error) {
        // expo/fetch keeps buffering the body of a rejected response, which can be the whole file.
        abortRequest();
        throw error;
      } finally {
        signal.removeEventListener('abort', abortRequest);
      }
    },
  };
}

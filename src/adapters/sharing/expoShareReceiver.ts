import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { AppState, Linking } from 'react-native';

import type { ShareBatch, SharedItem, ShareReceiver } from '../../ports/ShareReceiver';
import { describeExternalFile } from '../files/describeExternalFile';
import { OPENED_FILES_DIRECTORY } from '../files/expoFileStore';

const isContentUri = (uri: string) => uri.startsWith('content://');

function isFilePayload({ shareType, mimeType, value }: SharePayload): boolean {
  // Android labels a text file in a multiple share as text, with its URI as the value.
  if (shareType === 'text') return mimeType !== undefined && /^content:\/\/\S+$/.test(value);
  return shareType !== 'url';
}

async function describePayloads(payloads: SharePayload[]): Promise<SharedItem[]> {
  // Only resolving gives the name of an Android file. It would fetch a shared URL, so it runs for files alone.
  const needsNames = payloads.every((payload) => isFilePayload(payload) && isContentUri(payload.value));
  // Resolving rejects once the sender's grant has ended. The import then reports the file as unreadable.
  const resolvedPayloads = needsNames ? await getResolvedSharedPayloadsAsync().catch(() => []) : [];
  return payloads.map((payload, index) => {
    if (!isFilePayload(payload)) return { kind: 'text', text: payload.value };
    const name = resolvedPayloads[index]?.originalName;
    return { kind: 'file', file: describeExternalFile(payload.value, { name, mimeType: payload.mimeType }) };
  });
}

async function getShareSheetBatch(): Promise<ShareBatch | null> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  const listValues = (list: SharePayload[]) => list.map(({ value }) => value).join('\n');
  return {
    items: await describePayloads(payloads),
    async acknowledge() {
      // A newer share replaces the payloads, and must not be cleared unread.
      if (listValues(getSharedPayloads()) === listValues(payloads)) clearSharedPayloads();
    },
  };
}

/** "Open in" on iOS. The directory is the durable record of what is pending. */
function getOpenedCopyBatch(): ShareBatch | null {
  const directory = new Directory(Paths.document, OPENED_FILES_DIRECTORY);
  const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
  if (files.length === 0) return null;
  return {
    items: files.map(({ uri }) => ({ kind: 'file', file: describeExternalFile(uri) })),
    acknowledge: async () => files.filter((file) => file.exists).forEach((file) => file.delete()),
  };
}

export function createExpoShareReceiver(): ShareReceiver {
  // "Open with" on Android arrives as a link to a content URI.
  const openedUris = new Set<string>();
  const rememberUri = (uri: string | null) => void (uri !== null && isContentUri(uri) && openedUris.add(uri));
  Linking.addEventListener('url', ({ url }) => rememberUri(url));
  let lastInitialUri: string | null = null;

  /** Android can create a new activity in a running process, which sends no `url` event. */
  async function rememberInitialUri(): Promise<void> {
    const uri = await Linking.getInitialURL();
    if (uri !== lastInitialUri) rememberUri(uri);
    lastInitialUri = uri;
  }

  function getOpenedUriBatch(): ShareBatch | null {
    const [uri] = openedUris;
    if (uri === undefined) return null;
    return {
      items: [{ kind: 'file', file: describeExternalFile(uri) }],
      acknowledge: async () => void openedUris.delete(uri),
    };
  }

  return {
    async getPendingBatch() {
      await rememberInitialUri();
      return (await getShareSheetBatch()) ?? getOpenedCopyBatch() ?? getOpenedUriBatch();
    },
    subscribe(listener) {
      const subscriptions = [
        Linking.addEventListener('url', () => listener()),
        AppState.addEventListener('change', (status) => status === 'active' && listener()),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

import { atom } from 'jotai/vanilla';

import type { ExternalFile } from '../../ports/FileStore';
import type { SharedItem } from '../../ports/ShareReceiver';
import type { KnowledgeService } from '../knowledge/createKnowledgeService';
import type { RecordingService } from '../recordings/createRecordingService';
import type { CoreContext } from '../runtime/CoreContext';
import { createWorker } from '../runtime/worker';

const MEDIA_TYPE = /^(audio\/|video\/|application\/ogg)/i;
const MEDIA_NAME = /\.(3gp|aac|aiff?|amr|caf|flac|m4[abv]|mkv|mov|mp[34]|og[ag]|opus|wav|webm|wma)$/i;

type TextFailure = Extract<Awaited<ReturnType<KnowledgeService['importText']>>, { ok: false }>;

/** Where the user sees what another app shared. The two lists show progress and failures per file. */
export type ShareDestination =
  | { kind: 'recording'; recordingId: string }
  | { kind: 'source'; sourceId: string }
  | { kind: 'recordingList' }
  | { kind: 'sourceList' }
  | { kind: 'failure'; code: TextFailure['code'] };

interface Dependencies {
  knowledge: KnowledgeService;
  recordings: RecordingService;
}

function isMediaFile({ mimeType, name }: ExternalFile): boolean {
  return MEDIA_TYPE.test(mimeType ?? '') || MEDIA_NAME.test(name);
}

export function createShareInbox(
  { adapters, store, tasks }: CoreContext,
  { knowledge, recordings }: Dependencies,
) {
  /** The interface sets it back to null once it has navigated. */
  const destinationAtom = atom<ShareDestination | null>(null);

  async function importText(text: string): Promise<void> {
    const outcome = await knowledge.importText({ text });
    store.set(
      destinationAtom,
      outcome.ok
        ? { kind: 'source', sourceId: outcome.value.sourceId }
        : { kind: 'failure', code: outcome.code },
    );
  }

  async function importDocuments(files: ExternalFile[]): Promise<void> {
    store.set(destinationAtom, { kind: 'sourceList' });
    await knowledge.clearSuccessfulImports();
    await knowledge.importFiles(files);
  }

  async function importMedia(files: ExternalFile[]): Promise<void> {
    store.set(destinationAtom, { kind: 'recordingList' });
    // A batch is delivered again after a kill before its acknowledgement. Sources are matched by content.
    const keyedFiles = files.map((file) => ({
      ...file,
      importKey: JSON.stringify([file.uri, file.name, file.sizeBytes]),
    }));
    const [result] = await recordings.importFiles(keyedFiles, 'shared');
    if (files.length === 1 && result?.ok)
      store.set(destinationAtom, { kind: 'recording', recordingId: result.value });
  }

  async function importItems(items: SharedItem[]): Promise<void> {
    const texts = items.flatMap((item) => (item.kind === 'text' ? item.text : []));
    const files = items.flatMap((item) => (item.kind === 'file' ? item.file : []));
    const mediaFiles = files.filter(isMediaFile);
    const documents = files.filter((file) => !isMediaFile(file));
    if (texts.length > 0) await importText(texts.join('\n\n'));
    if (documents.length > 0) await importDocuments(documents);
    if (mediaFiles.length > 0) await importMedia(mediaFiles);
  }

  const worker = createWorker(tasks, 'import shared items', async () => {
    const batch = await adapters.shareReceiver.getPendingBatch();
    if (!batch) return false;
    await importItems(batch.items);
    await batch.acknowledge();
    return true;
  });

  return {
    destinationAtom,
    async start(): Promise<void> {
      tasks.onShutdown(adapters.shareReceiver.subscribe(worker.wake));
      worker.wake();
    },
  };
}

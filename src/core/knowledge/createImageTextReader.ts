import type { Completion } from '../../ports/LanguageModel';
import type { TextStatus } from '../database/tables/knowledge';
import type { ModelService } from '../models/createModelService';
import {
  InferenceInterruptedError,
  ModelMissingError,
  type InferenceScheduler,
} from '../models/InferenceScheduler';
import { AbortError, isAbortError } from '../runtime/abort';
import { resetCrashCount, runWithCrashGuard } from '../runtime/crashGuard';
import { TEMPORARY_DIRECTORY } from '../runtime/storagePaths';
import { createWorker } from '../runtime/worker';
import { IMAGE_TEXT_INSTRUCTION, NO_TEXT_REPLY } from './imageTextPrompt';
import type { KnowledgeContext } from './KnowledgeContext';
import { replaceSourceContent } from './sourceStore';
import { extractTopics } from './topics/extractTopics';

/** The projector makes one token of 32 × 32 pixels, so an image takes at most 1,600 tokens. */
const MODEL_IMAGE_SIDE_PIXELS = 1_280;
const MAX_OUTPUT_TOKEN_COUNT = 1_536;
const CRASH_GUARD_KEY = 'imageText';

interface RecognizedText {
  body: string;
  textStatus: TextStatus;
}

function interpretCompletion({ text, finishReason }: Completion): RecognizedText {
  if (finishReason === 'aborted') throw new AbortError();
  const body = text.trim();
  if (finishReason !== 'stop') return { body, textStatus: body ? 'recognized_partly' : 'recognition_failed' };
  return body === '' || body.startsWith(NO_TEXT_REPLY)
    ? { body: '', textStatus: 'none' }
    : { body, textStatus: 'recognized' };
}

/** Reads the text of images whose `textStatus` is `recognition_pending`, newest first, while the model is ready. */
export function createImageTextReader(
  context: KnowledgeContext,
  { models, inference }: { models: ModelService; inference: InferenceScheduler },
) {
  const { adapters, db, changes, tasks } = context;
  const worker = createWorker(tasks, 'image text recognition', readNextImage);

  async function recognizeText(filePath: string): Promise<RecognizedText> {
    const imagePath = `${TEMPORARY_DIRECTORY}/${adapters.idGenerator.createId()}.jpg`;
    try {
      await adapters.imageConverter.convertToJpeg(filePath, imagePath, MODEL_IMAGE_SIDE_PIXELS);
      const completion = await inference.withVisionModel(
        { priority: 'background', signal: tasks.shutdownSignal },
        (engine, signal) =>
          engine.complete({
            messages: [{ role: 'user', text: IMAGE_TEXT_INSTRUCTION, imagePath }],
            maxTokenCount: MAX_OUTPUT_TOKEN_COUNT,
            temperature: 0,
            signal,
          }),
      );
      return interpretCompletion(completion);
    } finally {
      await adapters.fileStore.delete(imagePath);
    }
  }

  function selectPendingImages(database = db) {
    return database
      .selectFrom('sources')
      .select(['id', 'title', 'filePath'])
      .where('textStatus', '=', 'recognition_pending')
      .$narrowType<{ filePath: string }>();
  }

  async function storeText(sourceId: string, title: string, { body, textStatus }: RecognizedText) {
    const content = { body, anchors: [], topics: await extractTopics(title, body) };
    const isStored = await db.transaction().execute(async (transaction) => {
      // Text that the user typed during recognition takes precedence.
      const isPending = await selectPendingImages(transaction).where('id', '=', sourceId).executeTakeFirst();
      return isPending && replaceSourceContent(transaction, sourceId, { textStatus }, content);
    });
    if (isStored) await context.publishSource(sourceId);
  }

  async function readNextImage(): Promise<boolean> {
    if (!models.isSetReady('imageText')) return false;
    const image = await selectPendingImages().orderBy('createdAt', 'desc').limit(1).executeTakeFirst();
    if (!image) return false;
    let text: RecognizedText;
    try {
      text = await runWithCrashGuard(adapters, CRASH_GUARD_KEY, () => recognizeText(image.filePath));
    } catch (error) {
      if (error instanceof InferenceInterruptedError) return true;
      if (error instanceof ModelMissingError || isAbortError(error)) return false;
      adapters.errorReporter.report(error, 'image text recognition');
      text = { body: '', textStatus: 'recognition_failed' };
    }
    await storeText(image.id, image.title, text);
    return true;
  }

  return {
    startImageTextReader(): void {
      tasks.onShutdown(
        changes.subscribe(({ topic }) => {
          if (topic === 'models' || topic === 'sources') worker.wake();
        }),
      );
      worker.wake();
    },

    async retryImageText(sourceId: string): Promise<void> {
      resetCrashCount(adapters, CRASH_GUARD_KEY);
      await db
        .updateTable('sources')
        .set({ textStatus: 'recognition_pending' })
        .where('id', '=', sourceId)
        .where('textStatus', '=', 'recognition_failed')
        .execute();
      changes.emit({ topic: 'sources', id: sourceId });
    },
  };
}

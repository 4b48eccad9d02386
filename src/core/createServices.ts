import { createBackupService } from './backup/createBackupService';
import { createBillingService } from './billing/createBillingService';
import { createChatService } from './chat/createChatService';
import { createHighlightService } from './highlights/createHighlightService';
import { createKnowledgeService } from './knowledge/createKnowledgeService';
import { createInferenceScheduler } from './models/createInferenceScheduler';
import { createModelService } from './models/createModelService';
import { createPlaybackService } from './playback/createPlaybackService';
import { createRecordingService } from './recordings/createRecordingService';
import type { CoreContext } from './runtime/CoreContext';
import { createYielder } from './runtime/yielder';
import { createSearchService } from './search/createSearchService';
import { createShareInbox } from './sharing/createShareInbox';
import { createTranscriptionService } from './transcription/createTranscriptionService';
import { createTranscriptService } from './transcripts/createTranscriptService';
import { createTranslationService } from './translation/createTranslationService';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Builds the services on `context` and resumes their durable work. */
export async function createServices(context: CoreContext) {
  const yieldToEventLoop = createYielder();
  const billing = createBillingService(context);
  const models = createModelService(context);
  await yieldToEventLoop();
  const inference = createInferenceScheduler(context, { models });
  const search = createSearchService(context, { models, inference });
  const knowledge = createKnowledgeService(context, { models, inference, search });
  const recordings = createRecordingService(context, { knowledge });
  await yieldToEventLoop();
  const playback = createPlaybackService(context, { recordings });
  const transcripts = createTranscriptService(context, { knowledge });
  const transcription = createTranscriptionService(context, { billing, models, inference });
  const highlights = createHighlightService(context, { models, inference });
  const chat = createChatService(context, { billing, models, inference, search, knowledge });
  const translation = createTranslationService(context, { billing, models, inference, recordings });
  const backup = createBackupService(context, { recordings });
  const shareInbox = createShareInbox(context, { knowledge, recordings });

  // A service starts after the services that it depends on.
  for (const service of [billing, models, search, knowledge, recordings, transcription, chat, shareInbox]) {
    await yieldToEventLoop();
    await service.start();
  }

  return {
    backup,
    billing,
    chat,
    highlights,
    knowledge,
    models,
    playback,
    recordings,
    search,
    shareInbox,
    transcription,
    transcripts,
    translation,
  };
}

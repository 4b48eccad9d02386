import type { Migration } from '../openDatabase';
import { billingSchema } from './initial/billing';
import { chatSchema } from './initial/chat';
import { highlightsSchema } from './initial/highlights';
import { knowledgeSchema } from './initial/knowledge';
import { modelsSchema } from './initial/models';
import { recordingsSchema } from './initial/recordings';
import { searchSchema } from './initial/search';
import { transcriptionSchema } from './initial/transcription';
import { transcriptsSchema } from './initial/transcripts';
import { translationSchema } from './initial/translation';

// The entry at index N produces format version N + 1. Never edit a released entry: append one.

export const CONTENT_MIGRATIONS: readonly Migration[] = [
  [
    ...knowledgeSchema,
    ...searchSchema,
    ...recordingsSchema,
    ...transcriptionSchema,
    ...transcriptsSchema,
    ...highlightsSchema,
    ...chatSchema,
    ...translationSchema,
  ],
];

export const DEVICE_MIGRATIONS: readonly Migration[] = [[...billingSchema, ...modelsSchema]];

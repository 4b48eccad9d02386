import { findIdByTitle } from '../app/actions';
import type { App } from '../app/launchApp';
import { seedLibrary, TITLES } from '../app/seedLibrary';
import type { Scenario } from '../Scenario';

const NEW_NOTE = { title: 'Schedule', body: 'The first session is on Monday.' };
const EDITED_NOTE = { title: TITLES.note, body: 'The budget rose to 45,000 euros.' };

const findNoteId = (app: App) => findIdByTitle(app, 'sources', TITLES.note);
const findRecordingId = (app: App) => findIdByTitle(app, 'recordings', TITLES.recording);

async function editTranscript(app: App, methodName: 'saveDraft' | 'saveEdits') {
  const { transcripts } = app.services;
  const recordingId = await findRecordingId(app);
  const [paragraph] = await transcripts.listParagraphs(recordingId);
  return transcripts[methodName](recordingId, { [paragraph!.id]: 'The participants slept nine hours.' });
}

export const editing: Scenario = {
  name: 'editing',
  prepare: seedLibrary,
  steps: [
    {
      name: 'draft a note',
      run: ({ services }) => services.knowledge.saveDraft({ newKind: 'note' }, NEW_NOTE),
    },
    {
      name: 'save the note',
      run: ({ services }) => services.knowledge.createNote({ ...NEW_NOTE, isFromEditor: true }),
    },
    {
      name: 'draft an edit',
      run: async (app) => app.services.knowledge.saveDraft({ sourceId: await findNoteId(app) }, EDITED_NOTE),
    },
    {
      name: 'save the edit',
      run: async (app) => app.services.knowledge.updateSourceText(await findNoteId(app), EDITED_NOTE),
    },
    { name: 'draft a transcript edit', run: (app) => editTranscript(app, 'saveDraft') },
    { name: 'save the transcript edit', run: (app) => editTranscript(app, 'saveEdits') },
    {
      name: "update the transcript's source",
      run: async (app) => app.services.transcripts.addToKnowledgeBase(await findRecordingId(app)),
    },
    {
      name: 'rename the recording',
      run: async (app) => app.services.recordings.renameRecording(await findRecordingId(app), 'Pilot'),
    },
  ],
};

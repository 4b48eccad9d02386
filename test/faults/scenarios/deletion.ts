import { findIdByTitle } from '../app/actions';
import type { App } from '../app/launchApp';
import { seedLibrary, TITLES } from '../app/seedLibrary';
import type { Scenario } from '../Scenario';

async function deleteSource(app: App, title: string): Promise<void> {
  await app.services.knowledge.deleteSources([await findIdByTitle(app, 'sources', title)]);
}

export const deletion: Scenario = {
  name: 'deletion',
  prepare: seedLibrary,
  steps: [
    { name: 'delete a PDF', run: (app) => deleteSource(app, TITLES.pdf) },
    { name: 'delete a cited note', run: (app) => deleteSource(app, TITLES.note) },
    {
      name: 'delete a recording',
      run: async (app) =>
        app.services.recordings.deleteRecording(await findIdByTitle(app, 'recordings', TITLES.recording), {
          deleteSource: false,
        }),
    },
    { name: "delete the recording's source", run: (app) => deleteSource(app, TITLES.recording) },
  ],
};

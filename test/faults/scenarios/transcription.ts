import { installModels } from '../../../dev/samples/installModels';
import { findIdByTitle, getValue, importAudio } from '../app/actions';
import { copyAndPickFile } from '../app/externalFiles';
import type { App } from '../app/launchApp';
import type { Scenario } from '../Scenario';

const findLectureId = (app: App) => findIdByTitle(app, 'recordings', 'lecture');

export const transcription: Scenario = {
  name: 'transcription',
  async prepare(app) {
    await installModels(app);
    getValue(await importAudio(app, await copyAndPickFile(app, 'dev/samples/lecture/lecture.wav')));
  },
  steps: [
    { name: 'transcribe', run: async (app) => app.services.transcription.enqueue(await findLectureId(app)) },
    {
      name: 'pick highlights',
      run: async (app) => app.services.highlights.generate(await findLectureId(app)),
    },
    {
      name: 'transcribe again',
      run: async (app) => app.services.transcription.enqueue(await findLectureId(app), { language: 'en' }),
    },
  ],
};

import { createAdtsFrames } from '../../../dev/fakes/adtsFrames';
import { findIdByTitle, getValue, importAudio, restoreBackup, saveBackup } from '../app/actions';
import { writeAndPickFile } from '../app/externalFiles';
import { seedLibrary, TITLES } from '../app/seedLibrary';
import type { Scenario } from '../Scenario';

export const restore: Scenario = {
  name: 'restore',
  // The library and the backup each hold a file that the other lacks, so that any mixture shows.
  async prepare(app) {
    await seedLibrary(app);
    getValue(await saveBackup(app));
    await app.services.knowledge.deleteSources([await findIdByTitle(app, 'sources', TITLES.pdf)]);
    getValue(await importAudio(app, await writeAndPickFile(app, 'Memo.aac', createAdtsFrames(100))));
  },
  steps: [{ name: 'restore', run: restoreBackup, reopensSession: true }],
};

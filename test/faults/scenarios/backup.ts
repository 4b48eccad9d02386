import { restoreBackup, saveBackup } from '../app/actions';
import { seedLibrary } from '../app/seedLibrary';
import type { Scenario } from '../Scenario';

/** The last two steps show that an acknowledged backup is complete. */
export const backup: Scenario = {
  name: 'backup',
  prepare: seedLibrary,
  steps: [
    { name: 'back up', run: saveBackup },
    {
      name: 'add a note',
      run: ({ services }) =>
        services.knowledge.createNote({ title: 'Later', body: 'This is not in the backup.' }),
      isUndisturbed: true,
    },
    { name: 'restore', run: restoreBackup, reopensSession: true, isUndisturbed: true },
  ],
};

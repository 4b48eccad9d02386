import { getValue } from '../app/actions';
import { seedLibrary } from '../app/seedLibrary';
import type { Scenario } from '../Scenario';

/** The purchase and the models must outlive the library. Reopening also creates a database, as a first launch does. */
export const erase: Scenario = {
  name: 'erase',
  async prepare(app) {
    await seedLibrary(app);
    getValue(await app.services.billing.purchasePass('month'));
  },
  steps: [
    { name: 'erase', run: ({ services }) => services.backup.replaceLibrary('empty'), reopensSession: true },
  ],
};

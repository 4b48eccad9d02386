import { installModels } from '../../../dev/samples/installModels';
import type { ExternalFile } from '../../../src/ports/FileStore';
import { copyAndPickFile, writeAndPickFile } from '../app/externalFiles';
import type { App } from '../app/launchApp';
import type { Scenario } from '../Scenario';

const importFile = (app: App, file: ExternalFile) => app.services.knowledge.importFiles([file]);

export const sourceImport: Scenario = {
  name: 'sourceImport',
  prepare: (app) => installModels(app, ['language', 'imageText']),
  steps: [
    {
      name: 'import a text file',
      run: async (app) =>
        importFile(app, await writeAndPickFile(app, 'Plan.md', 'The study starts in March.')),
    },
    {
      name: 'import a PDF',
      run: async (app) => importFile(app, await copyAndPickFile(app, 'dev/samples/documents/paper.pdf')),
    },
    {
      name: 'import an image',
      run: async (app) => importFile(app, await copyAndPickFile(app, 'dev/samples/documents/whiteboard.jpg')),
    },
    {
      name: 'import pasted text',
      run: ({ services }) => services.knowledge.importText({ text: 'Naps improve recall.' }),
    },
  ],
};

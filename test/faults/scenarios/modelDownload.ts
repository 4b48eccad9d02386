import type { Scenario } from '../Scenario';

export const modelDownload: Scenario = {
  name: 'modelDownload',
  // The note is embedded once its model arrives.
  prepare: ({ services }) =>
    services.knowledge.createNote({ title: 'Plan', body: 'The study starts in March.' }),
  steps: [
    { name: 'download the speech set', run: ({ services }) => services.models.downloadSets(['speech']) },
    { name: 'download the language set', run: ({ services }) => services.models.downloadSets(['language']) },
    { name: 'delete the speech set', run: ({ services }) => services.models.deleteSet('speech') },
  ],
};

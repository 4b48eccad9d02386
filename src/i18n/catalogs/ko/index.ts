import type { Catalog, Translation } from '../../Catalog';
import { chat, chatFailures } from './chat';
import { common, commonFailures } from './common';
import { knowledge, knowledgeFailures } from './knowledge';
import { languageNames } from './languageNames';
import { models, modelsFailures } from './models';
import { paywall, paywallFailures } from './paywall';
import { recordings, recordingsFailures } from './recordings';
import { settings, settingsFailures } from './settings';
import { translate, translateFailures } from './translate';
import { workspace, workspaceFailures } from './workspace';

export const ko: Translation<Catalog, 'ko'> = {
  chat,
  common,
  knowledge,
  languageNames,
  models,
  paywall,
  recordings,
  settings,
  translate,
  workspace,
  failures: {
    ...chatFailures,
    ...commonFailures,
    ...knowledgeFailures,
    ...modelsFailures,
    ...paywallFailures,
    ...recordingsFailures,
    ...settingsFailures,
    ...translateFailures,
    ...workspaceFailures,
  },
};

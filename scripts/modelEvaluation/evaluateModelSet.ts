import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createFakeDeviceInfo } from '../../dev/fakes/deviceState';
import { createEnginesForDirectory } from '../../dev/node/modelDirectory';
import { readSpeechClips } from '../../dev/node/speechClips';
import { withTemporarySession } from '../../dev/node/withTemporarySession';
import { installModels } from '../../dev/samples/installModels';
import {
  listModelSets,
  MODEL_CATALOG,
  type ModelSetId,
  REQUIRED_SET_IDS,
  selectModels,
} from '../../src/core/models/modelCatalog';
import type { Session } from '../../src/core/openSession';
import { readSquadFile } from '../retrieval/readSquadFile';
import { evaluateAnswers } from './evaluateAnswers';
import { evaluateRelevance } from './evaluateRelevance';
import { evaluateSpeech } from './evaluateSpeech';
import { evaluateTranslation } from './evaluateTranslation';
import { sampleEvenly } from './sampling';

interface EvaluationOptions {
  modelDirectory: string;
  dataDirectory: string;
  /** The most clips, articles, questions or sentences per measure and language. */
  limit: number;
  /** Selects the models as it does on a phone. */
  totalMemoryBytes: number;
}

function checkModelFiles({ modelDirectory, totalMemoryBytes }: EvaluationOptions): string[] {
  const modelIds = listModelSets(selectModels(totalMemoryBytes))
    .filter(({ id }) => REQUIRED_SET_IDS.includes(id))
    .flatMap((set) => set.modelIds);
  const missingFileNames = modelIds
    .map((modelId) => MODEL_CATALOG[modelId].fileName)
    .filter((fileName) => !existsSync(path.join(modelDirectory, fileName)));
  if (missingFileNames.length > 0) {
    throw new Error(`modelDirectory (${modelDirectory}) lacks ${missingFileNames.join(', ')}`);
  }
  return modelIds;
}

/** Runs `operation` on the real services and engines, with Pro active so that no quota applies. */
function withEngines<Result>(
  { modelDirectory, totalMemoryBytes }: EvaluationOptions,
  setIds: ModelSetId[],
  operation: (session: Session) => Promise<Result>,
): Promise<Result> {
  return withTemporarySession(
    async (session, adapters) => {
      Object.assign(adapters, createEnginesForDirectory(modelDirectory, session.services.models));
      await installModels(session, setIds);
      adapters.purchaseGateway.grantPermanent();
      await session.services.billing.restorePurchases();
      return operation(session);
    },
    { deviceInfo: createFakeDeviceInfo({ totalMemoryBytes }) },
  );
}

async function evaluateQuestions(options: EvaluationOptions) {
  const { dataDirectory, limit } = options;
  const directory = path.join(dataDirectory, 'xquad');
  const resultsByFile: Record<string, unknown> = {};
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    // Relevance needs one article in the library and one outside it.
    const articles = sampleEvenly(await readSquadFile(path.join(directory, fileName)), Math.max(2, limit));
    resultsByFile[fileName] = {
      ...(await withEngines(options, ['language'], (session) => evaluateAnswers(session, articles, limit))),
      relevance: await withEngines(options, [], (session) => evaluateRelevance(session, articles, limit)),
    };
  }
  return resultsByFile;
}

export async function evaluateModelSet(options: EvaluationOptions) {
  const modelIds = checkModelFiles(options);
  const clips = sampleEvenly(readSpeechClips(options.dataDirectory), options.limit);
  return {
    modelIds,
    speech: await withEngines(options, ['speech'], (session) => evaluateSpeech(session, clips)),
    questions: await evaluateQuestions(options),
    translation: await withEngines(options, ['language'], ({ services }) =>
      evaluateTranslation(services, options.dataDirectory, options.limit),
    ),
  };
}

import type { Scenario } from '../Scenario';
import { audioImport } from './audioImport';
import { backup } from './backup';
import { deletion } from './deletion';
import { editing } from './editing';
import { erase } from './erase';
import { indexing } from './indexing';
import { modelDownload } from './modelDownload';
import { purchase } from './purchase';
import { recording } from './recording';
import { restore } from './restore';
import { sourceImport } from './sourceImport';
import { transcription } from './transcription';

const SCENARIOS = [
  transcription,
  sourceImport,
  indexing,
  audioImport,
  recording,
  editing,
  deletion,
  modelDownload,
  purchase,
  backup,
  restore,
  erase,
];

export const SCENARIO_NAMES = SCENARIOS.map(({ name }) => name);

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (!scenario) throw new Error(`Scenario (${name}) is none of ${SCENARIO_NAMES.join(', ')}`);
  return scenario;
}

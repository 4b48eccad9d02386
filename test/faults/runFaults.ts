import { parseArgs } from 'node:util';

import type { TrialResult } from './runScenario';
import { runScenarios, summarizeResults } from './runScenarios';
import { getScenario, SCENARIO_NAMES } from './scenarios/getScenario';

// Usage: npm run test:faults -- [--seed N] [--kills N] [--errors N] [--scenario NAME]...

const MAX_PRINTED_VIOLATION_COUNT = 8;

function parseInteger(optionName: string, text: string): number {
  if (!/^\d+$/.test(text)) throw new Error(`--${optionName} (${text}) must be a non-negative integer`);
  return Number(text);
}

function printResults(scenarioName: string, results: TrialResult[]): void {
  console.log(scenarioName, JSON.stringify(summarizeResults(results)));
  for (const { description, violations } of results.filter((result) => result.violations.length > 0)) {
    console.log(`  VIOLATION ${description}`);
    violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach((violation) => console.log(`    ${violation}`));
  }
}

async function runFaults(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      kills: { type: 'string', default: '240' },
      errors: { type: 'string', default: '240' },
      scenario: { type: 'string', multiple: true, default: SCENARIO_NAMES },
    },
  });
  const scenarioNames = values.scenario.map((name) => getScenario(name).name);
  const seed = parseInteger('seed', values.seed);
  const results = await runScenarios({
    scenarioNames,
    seed,
    killCount: Math.ceil(parseInteger('kills', values.kills) / scenarioNames.length),
    errorCount: Math.ceil(parseInteger('errors', values.errors) / scenarioNames.length),
    onScenarioEnd: printResults,
  });
  const summary = summarizeResults(results);
  console.log(JSON.stringify({ seed, ...summary }));
  process.exitCode = summary.violationCount > 0 ? 1 : 0;
}

void runFaults();

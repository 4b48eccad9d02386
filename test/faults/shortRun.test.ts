import { runScenarios, summarizeResults } from './runScenarios';
import { SCENARIO_NAMES } from './scenarios/getScenario';

const TIMEOUT_MS = 600_000;

test(
  'every scenario recovers from a kill and from injected errors',
  async () => {
    const results = await runScenarios({
      scenarioNames: SCENARIO_NAMES,
      seed: 1,
      killCount: 1,
      errorCount: 3,
    });

    expect(results.filter(({ violations }) => violations.length > 0)).toEqual([]);
    expect(summarizeResults(results).killCount).toBeGreaterThan(SCENARIO_NAMES.length / 2);
  },
  TIMEOUT_MS,
);

import { parseArgs } from 'node:util';

import { evaluateModelSet } from './modelEvaluation/evaluateModelSet';

const USAGE = 'Usage: npm run eval:models -- MODEL_DIRECTORY DATA_DIRECTORY [--limit COUNT] [--small]';
const SMALL_PHONE_MEMORY_BYTES = 4_000_000_000;
const LARGE_PHONE_MEMORY_BYTES = 8_000_000_000;

function roundNumbers(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(4)) : value;
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { limit: { type: 'string', default: '100' }, small: { type: 'boolean', default: false } },
  });
  const [modelDirectory, dataDirectory] = positionals;
  const limit = Number(values.limit);
  if (!modelDirectory || !dataDirectory || !Number.isInteger(limit) || limit < 1) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }
  const totalMemoryBytes = values.small ? SMALL_PHONE_MEMORY_BYTES : LARGE_PHONE_MEMORY_BYTES;
  const results = await evaluateModelSet({ modelDirectory, dataDirectory, limit, totalMemoryBytes });
  console.log(JSON.stringify(results, roundNumbers));
}

runCommand().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});

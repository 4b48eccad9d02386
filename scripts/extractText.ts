import path from 'node:path';
import { parseArgs } from 'node:util';

import { describeExternalFile } from '../dev/node/nodeFileStore';
import { withTemporarySession } from '../dev/node/withTemporarySession';
import { type Session } from '../src/core/openSession';
import { en } from '../src/i18n/catalogs/en';

async function extractText(
  { context, services: { knowledge } }: Session,
  filePath: string,
  password?: string,
) {
  const [importId = ''] = await knowledge.importFiles([await describeExternalFile(filePath)]);
  await context.tasks.waitUntilIdle();
  if (password !== undefined) await knowledge.retryImport(importId, password);
  await context.tasks.waitUntilIdle();

  const [result] = await knowledge.listImports();
  if (result?.failureCode) throw new Error(en.failures[result.failureCode]);
  for (const { first, last } of await knowledge.listPageRangesWithoutText(importId)) {
    console.error(`No readable text on ${first === last ? `page ${first}` : `pages ${first}–${last}`}.`);
  }
  return (await knowledge.getSourceText(importId))?.body ?? '';
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { password: { type: 'string' } },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1)
    throw new Error('Usage: npm run extract:text -- FILE [--password PASSWORD]');

  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(String(process.env.INIT_CWD ?? ''), filePath);
  console.log(await withTemporarySession((session) => extractText(session, absolutePath, values.password)));
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

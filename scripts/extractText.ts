import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createNodeAdapters } from '../dev/node/createNodeAdapters';
import { describeExternalFile } from '../dev/node/nodeFileStore';
import { openSession, type Session } from '../src/core/openSession';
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

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { password: { type: 'string' } },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1)
    throw new Error('Usage: npm run extract:text -- FILE [--password PASSWORD]');

  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'extract-text-'));
  const session = await openSession(createNodeAdapters(rootDirectory));
  try {
    // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
    console.log(
      await extractText(session, path.resolve(String(process.env.INIT_CWD ?? ''), filePath), values.password),
    );
  } finally {
    await session.close();
    await rm(rootDirectory, { recursive: true });
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

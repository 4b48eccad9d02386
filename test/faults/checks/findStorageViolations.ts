import { sql, type Kysely } from 'kysely';

import { MODEL_IDS } from '../../../src/core/models/modelCatalog';
import type { Session } from '../../../src/core/openSession';
import { CONTENT_DATABASE_PATH, DEVICE_DATABASE_PATH } from '../../../src/core/runtime/storagePaths';
import type { FileStore } from '../../../src/ports/FileStore';

const DATABASE_PATHS = [CONTENT_DATABASE_PATH, DEVICE_DATABASE_PATH].flatMap((path) => [
  path,
  `${path}-wal`,
  `${path}-shm`,
]);

/** Lists every file of the app but the two open databases. */
export async function listDataFiles(fileStore: FileStore): Promise<string[]> {
  return (await fileStore.listFiles('.')).filter((path) => !DATABASE_PATHS.includes(path));
}

/** `PRAGMA integrity_check` does not compare a full-text index with its external content table. */
async function findIndexViolations<Tables>(db: Kysely<Tables>): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM pragma_table_list WHERE type = 'virtual'
  `.execute(db);
  const violations: string[] = [];
  for (const { name } of rows) {
    await sql`INSERT INTO ${sql.table(name)} (${sql.ref(name)}, rank) VALUES ('integrity-check', 1)`
      .execute(db)
      .catch(() => violations.push(`Index (${name}) differs from its content`));
  }
  return violations;
}

async function findDatabaseViolations<Tables>(db: Kysely<Tables>): Promise<string[]> {
  const integrity = await sql<{ integrity_check: string }>`PRAGMA integrity_check`.execute(db);
  const foreignKeys = await sql<{ table: string; parent: string }>`PRAGMA foreign_key_check`.execute(db);
  return [
    ...integrity.rows.map((row) => row.integrity_check).filter((message) => message !== 'ok'),
    ...foreignKeys.rows.map(({ table, parent }) => `A row of ${table} refers to a missing row of ${parent}`),
    ...(await findIndexViolations(db)),
  ];
}

async function listReferencedPaths({ db }: Session['context']): Promise<string[]> {
  const sources = await db.selectFrom('sources').select('filePath').execute();
  const recordings = await db.selectFrom('recordings').select('filePath').execute();
  return [...sources, ...recordings].flatMap(({ filePath }) => filePath ?? []);
}

async function findFileViolations({ context, services }: Session): Promise<string[]> {
  const assets = await context.deviceDb.selectFrom('modelAssets').select('id').execute();
  const modelIds = MODEL_IDS.filter((modelId) => assets.some(({ id }) => id === modelId));
  const expectedPaths = [
    ...(await listReferencedPaths(context)),
    ...modelIds.map(services.models.getModelPath),
  ];
  const paths = await listDataFiles(context.adapters.fileStore);
  return [
    ...paths.filter((path) => !expectedPaths.includes(path)).map((path) => `File (${path}) is orphaned`),
    ...expectedPaths.filter((path) => !paths.includes(path)).map((path) => `File (${path}) is missing`),
  ];
}

/** Checks both databases, and that files and rows agree. Call when no job is pending. */
export async function findStorageViolations(session: Session): Promise<string[]> {
  return [
    ...(await findDatabaseViolations(session.context.db)),
    ...(await findDatabaseViolations(session.context.deviceDb)),
    ...(await findFileViolations(session)),
  ];
}

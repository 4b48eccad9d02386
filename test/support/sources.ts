import { getOutcomeValue } from '../../dev/getOutcomeValue';
import type { ExternalFile } from '../../src/ports/FileStore';
import type { TestServices } from './createTestServices';
import { createPdfBytes } from './pdfFiles';
import { createExternalFile } from './temporaryFiles';

export async function createPdfFile(
  pageTexts: readonly (string | null)[],
  name = 'Paper.pdf',
): Promise<ExternalFile> {
  return createExternalFile(name, await createPdfBytes(pageTexts));
}

/** The fake converter reads only the JPEG signature. */
export function createImageFile(name = 'Whiteboard.jpg'): Promise<ExternalFile> {
  return createExternalFile(name, new Uint8Array([0xff, 0xd8, 0xff, 0xe0]));
}

/** Imports `file` and returns its result. The `id` of a successful import is also its source's. */
export async function importSourceFile(
  { services: { knowledge }, waitUntilIdle }: TestServices,
  file: ExternalFile,
  categoryId?: string,
) {
  const [importId] = await knowledge.importFiles([file], categoryId);
  await waitUntilIdle();
  const result = (await knowledge.listImports()).find(({ id }) => id === importId);
  if (!result) throw new Error(`importId (${importId}) is not listed`);
  return result;
}

/** Returns the id of the new note. */
export async function seedNote(
  { services }: TestServices,
  {
    title = 'Note',
    body = 'Some text.',
    categoryId,
  }: { title?: string; body?: string; categoryId?: string } = {},
): Promise<string> {
  return getOutcomeValue(await services.knowledge.createNote({ title, body, categoryId })).sourceId;
}

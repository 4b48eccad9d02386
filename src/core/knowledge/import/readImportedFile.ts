import type { Adapters } from '../../../ports/Adapters';
import type { ImportFailureCode, ImportKind, TextStatus } from '../../database/tables/knowledge';
import { fail, succeed, type Outcome } from '../../runtime/outcome';
import { isStorageFullError } from '../../runtime/storageReserve';
import type { SourceText } from '../bodyQueries';
import { getImportPaths } from './importRules';
import { readPdfFile, type PdfReadOptions } from './readPdfFile';
import { readTextFile } from './readTextFile';

/** Keeps the small print of a photographed A4 page legible. */
const STORED_IMAGE_SIDE_PIXELS = 2_560;

type ReadResult = Outcome<SourceText & { textStatus: TextStatus; pageCount?: number }, ImportFailureCode>;

async function convertImage(adapters: Adapters, copyPath: string, jpegPath: string): Promise<ReadResult> {
  // An interrupted attempt can have left part of the JPEG.
  await adapters.fileStore.delete(jpegPath);
  try {
    await adapters.imageConverter.convertToJpeg(copyPath, jpegPath, STORED_IMAGE_SIDE_PIXELS);
  } catch (error) {
    return fail(isStorageFullError(error) ? 'insufficient_storage' : 'image_damaged');
  }
  return succeed({ body: '', anchors: [], textStatus: 'recognition_pending' });
}

/** Reads the text of an import's file, and writes the file that its source keeps. */
export async function readImportedFile(
  adapters: Adapters,
  job: { id: string; kind: ImportKind },
  options: PdfReadOptions,
): Promise<ReadResult> {
  const { copyPath, sourcePath } = getImportPaths(job);
  if (sourcePath === null) {
    const text = await readTextFile(adapters.fileStore, copyPath, options.signal);
    return text.ok ? succeed({ body: text.value, anchors: [], textStatus: 'exact' }) : text;
  }
  if (job.kind === 'image') return convertImage(adapters, copyPath, sourcePath);
  const pdf = await readPdfFile(adapters.pdfTextExtractor, copyPath, options);
  return pdf.ok ? succeed({ ...pdf.value, textStatus: pdf.value.body === '' ? 'none' : 'exact' }) : pdf;
}

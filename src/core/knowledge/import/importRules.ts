import type { ExternalFile } from '../../../ports/FileStore';
import type { ImportFailureCode, ImportKind } from '../../database/tables/knowledge';
import { SOURCES_DIRECTORY } from '../../runtime/storagePaths';
import { MAX_FILE_BYTES } from '../limits';

/** The body, its chunks, the keyword index, the embeddings and the write-ahead log's copy of them. */
const INDEXED_BYTES_PER_CHARACTER = 16;
const MAX_CONVERTED_IMAGE_BYTES = 10_000_000;

const IMAGE_NAME = /\.(jpe?g|png|heic|heif|webp|gif|bmp|tiff?|avif)$/i;
const TEXT_NAME = /\.(txt|text|md|markdown|mdown|rst|org|tex|csv|tsv|srt|vtt|log)$/i;
/** Text formats that are mostly markup, which would be stored as if it were the user's text. */
const MARKUP_TYPE = /rtf|html|svg/;
const MARKUP_NAME = /\.(rtf|x?html?|svg)$/i;

/** Returns null for a file type that cannot be imported. */
export function getImportKind({ name, mimeType }: ExternalFile): ImportKind | null {
  const type = mimeType?.toLowerCase() ?? 'application/octet-stream';
  if (MARKUP_TYPE.test(type) || MARKUP_NAME.test(name)) return null;
  if (type === 'application/pdf' || /\.pdf$/i.test(name)) return 'pdf';
  if (type.startsWith('image/') || IMAGE_NAME.test(name)) return 'image';
  if (type.startsWith('text/') || TEXT_NAME.test(name)) return 'text';
  return type === 'application/octet-stream' && !name.includes('.') ? 'text' : null;
}

export function findSizeFailure(kind: ImportKind, sizeBytes: number): ImportFailureCode | null {
  return sizeBytes > MAX_FILE_BYTES[kind] ? `${kind}_too_large` : null;
}

export function estimateIndexedBytes(bodyLength: number): number {
  return bodyLength * INDEXED_BYTES_PER_CHARACTER;
}

/** The length of a PDF's text is unknown until it is extracted, and is checked then. */
export function estimatePeakBytes(kind: ImportKind, sizeBytes: number): number {
  const derivedBytes = { text: estimateIndexedBytes(sizeBytes), pdf: 0, image: MAX_CONVERTED_IMAGE_BYTES };
  return sizeBytes + derivedBytes[kind];
}

/** `copyPath` holds the imported file. `sourcePath` is the file that the source keeps, if any. */
export function getImportPaths({ id, kind }: { id: string; kind: ImportKind }) {
  const basePath = `${SOURCES_DIRECTORY}/${id}`;
  return {
    text: { copyPath: `${basePath}.import`, sourcePath: null },
    pdf: { copyPath: `${basePath}.pdf`, sourcePath: `${basePath}.pdf` },
    image: { copyPath: `${basePath}.import`, sourcePath: `${basePath}.jpg` },
  }[kind];
}

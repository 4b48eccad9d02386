import { File } from 'expo-file-system';

import type { ExternalFile } from '../../ports/FileStore';

interface KnownFields {
  name?: string | null;
  mimeType?: string | null;
  sizeBytes?: number | null;
}

/** Completes the fields that a picker or a sharing app left out. An unreadable file has the size 0. */
export function describeExternalFile(
  uri: string,
  { name, mimeType, sizeBytes }: KnownFields = {},
): ExternalFile {
  const file = new File(uri);
  const isReadable = file.exists;
  return {
    uri,
    name: name || file.name,
    mimeType: mimeType || (isReadable && file.type) || null,
    sizeBytes: isReadable ? sizeBytes || file.size : 0,
  };
}

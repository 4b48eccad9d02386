import { type } from 'arktype';

// An archive holds manifest.json, library/ as it is on the phone, and text/, which a restore ignores.

export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';

export const manifestSchema = type({
  formatVersion: 'number.integer',
  appVersion: 'string',
  createdAt: 'number',
  files: type({
    // The pattern keeps a backup from naming any file outside the library.
    path: /^library\/(content\.db|(recordings|sources)\/\w[\w.-]*)$/,
    sha256: 'string',
  }).array(),
});

export type BackupManifest = typeof manifestSchema.infer;

export interface CheckedBackup {
  /** Holds the verified library, ready to be staged. */
  libraryDirectory: string;
  createdAt: number;
  sourceCount: number;
  recordingCount: number;
}

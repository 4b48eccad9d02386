// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type BackupService = ReturnType<typeof createBackupService>;

export function createBackupService(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}

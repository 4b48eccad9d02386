// SKELETON: the owner replaces this file.
import type { ZipArchiver } from '../../src/ports/ZipArchiver';

export function createFakeZipArchiver(_options?: object) {
  return {} as ZipArchiver;
}

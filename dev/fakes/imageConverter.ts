// SKELETON: the owner replaces this file.
import type { ImageConverter } from '../../src/ports/ImageConverter';

export function createFakeImageConverter(_options?: object) {
  return {} as ImageConverter;
}

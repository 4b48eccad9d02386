// SKELETON: the owner replaces this file.
import type { Embedder } from '../../src/ports/Embedder';

export function createFakeEmbedder(_options?: object) {
  return {} as Embedder;
}

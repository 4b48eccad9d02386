// SKELETON: the owner replaces this file.
import type { PurchaseGateway } from '../../src/ports/PurchaseGateway';

export function createFakePurchaseGateway(_options?: object) {
  return {} as PurchaseGateway;
}

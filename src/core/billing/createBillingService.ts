// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type BillingService = ReturnType<typeof createBillingService>;

export function createBillingService(_context: CoreContext) {
  return { async start() {} };
}

import type { AppTransaction, Purchase } from 'expo-iap';

import type { PassDuration, StoreTransaction } from '../../ports/PurchaseGateway';

export interface StoreProducts {
  /** Google Play sells a product once until it is consumed, so each duration has interchangeable ids. */
  passProductIds: Record<PassDuration, string[]>;
  lifetimeProductIds: string[];
  /** The `CFBundleVersion` of the last iOS release that was a paid app, if one was. */
  lastPaidBuildNumber?: string;
}

export const PASS_DURATIONS = ['month', 'year'] as const;

function findGrant(products: StoreProducts, productId: string): StoreTransaction['grant'] | undefined {
  if (products.lifetimeProductIds.includes(productId)) return 'permanent';
  return PASS_DURATIONS.find((duration) => products.passProductIds[duration].includes(productId));
}

/** Returns null for a purchase that is not paid yet, or whose product is not configured. */
export function toTransaction(products: StoreProducts, purchase: Purchase): StoreTransaction | null {
  const grant = findGrant(products, purchase.productId);
  const isRefunded = 'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
  if (!grant || (purchase.purchaseState !== 'purchased' && !isRefunded)) return null;
  return {
    id: purchase.id,
    productId: purchase.productId,
    grant,
    purchasedAt: Math.round(purchase.transactionDate),
    isRefunded,
    isFamilyShared: 'ownershipTypeIOS' in purchase && /family/i.test(purchase.ownershipTypeIOS ?? ''),
  };
}

function isBuildAtMost(buildNumber: string, limit: string): boolean {
  const parts = buildNumber.split('.').map(Number);
  const limitParts = limit.split('.').map(Number);
  const differences = [0, 1, 2].map((index) => (parts[index] ?? 0) - (limitParts[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) <= 0;
}

/** Returns the permanent grant of a user who bought the app when it was paid. */
export function toPaidAppTransaction(
  lastPaidBuildNumber: string,
  app: AppTransaction | null,
): StoreTransaction | null {
  // Outside production, originalAppVersion is always 1.0.
  if (app?.environment.toLowerCase() !== 'production') return null;
  if (!isBuildAtMost(app.originalAppVersion, lastPaidBuildNumber)) return null;
  return {
    id: 'paid-app',
    productId: app.bundleId,
    grant: 'permanent',
    purchasedAt: Math.round(app.originalPurchaseDate),
    isRefunded: typeof app.revocationDate === 'number',
    isFamilyShared: false,
  };
}

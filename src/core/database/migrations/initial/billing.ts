export const billingSchema = [
  `CREATE TABLE storeTransactions (
    id TEXT PRIMARY KEY,
    productId TEXT NOT NULL,
    "grant" TEXT NOT NULL,
    purchasedAt INTEGER NOT NULL,
    isRefunded INTEGER NOT NULL,
    isFamilyShared INTEGER NOT NULL,
    isReleased INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE usageCounters (
    dayKey TEXT PRIMARY KEY,
    chatQuestions INTEGER NOT NULL DEFAULT 0,
    translations INTEGER NOT NULL DEFAULT 0
  )`,
];

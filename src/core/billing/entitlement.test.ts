import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { applyExpiry, extendExpiry, foldTransactions, listEndedPassIds } from './entitlement';

const createPass = (id, grant, date, fields) => ({
  id,
  productId: grant,
  grant,
  purchasedAt: Date.parse(date),
  isRefunded: false,
  isFamilyShared: false,
  ...fields,
});

const purchaseTimes = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') });
const ledgers = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    productId: fc.constantFrom('a', 'b'),
    grant: fc.constantFrom('month', 'month', 'year', 'year', 'permanent'),
    purchasedAt: fc.oneof(purchaseTimes, fc.constant(Date.parse('2027-01-31'))),
    isRefunded: fc.boolean(),
    isFamilyShared: fc.boolean(),
  }),
  { selector: ({ id }) => id },
);

test.each([
  ['2027-01-31T12:00Z', 'month', '2027-02-28T12:00Z'],
  ['2028-01-31T12:00Z', 'month', '2028-02-29T12:00Z'],
  ['2028-02-29T12:00Z', 'year', '2029-02-28T12:00Z'],
  ['2027-12-15T23:30Z', 'month', '2028-01-15T23:30Z'],
])('ends a pass bought at %s for a %s at %s', (purchaseDate, duration, expectedDate) => {
  expect(extendExpiry(null, duration, Date.parse(purchaseDate))).toBe(Date.parse(expectedDate));
});

test('always ends a month pass in the following calendar month', () => {
  fc.assert(
    fc.property(purchaseTimes, (purchasedAt) => {
      const expiryMonth = new Date(extendExpiry(null, 'month', purchasedAt)).getUTCMonth();
      expect(expiryMonth).toBe((new Date(purchasedAt).getUTCMonth() + 1) % 12);
    }),
  );
});

test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])(
  'computes the same expiries in the time zone %s',
  (timeZone) => {
    const times = fc.sample(purchaseTimes, 500);
    const script = `console.log(${JSON.stringify(times)}.map((time) => require('./entitlement').extendExpiry(null, 'month', time)).join())`;

    const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(output.trim()).toBe(times.map((time) => extendExpiry(null, 'month', time)).join());
  },
);

test('does not depend on the order of the transactions', () => {
  const reorderings = ledgers.chain((ledger) =>
    fc.tuple(fc.constant(ledger), fc.shuffledSubarray(ledger, { minLength: ledger.length })),
  );
  fc.assert(
    fc.property(reorderings, ([ledger, shuffled]) => {
      expect(foldTransactions(shuffled)).toEqual(foldTransactions(ledger));
    }),
  );
});

test('counts a duplicated transaction once', () => {
  fc.assert(
    fc.property(ledgers, (ledger) => {
      expect(foldTransactions([...ledger, ...ledger])).toEqual(foldTransactions(ledger));
    }),
  );
});

test('stacks a pass on the current expiry', () => {
  const ledger = [createPass('1', 'month', '2027-01-11'), createPass('2', 'year', '2027-01-20')];

  expect(foldTransactions(ledger).expiresAt).toBe(Date.parse('2028-02-11'));
});

test('starts a pass at its purchase when the previous one has ended', () => {
  const ledger = [createPass('1', 'month', '2027-01-11'), createPass('2', 'month', '2027-06-01')];

  expect(foldTransactions(ledger).expiresAt).toBe(Date.parse('2027-07-01'));
});

test('prefers an own permanent purchase to a family-shared one', () => {
  const ledger = [
    createPass('1', 'permanent', '2026-01-01', { isFamilyShared: true }),
    createPass('2', 'permanent', '2026-02-01'),
  ];

  expect(foldTransactions(ledger)).toMatchObject({ tier: 'pro_permanent', familyShared: false });
});

test.each([
  [-1, 'pro_timed'],
  [0, 'free'],
])('at %i ms from the expiry the tier is %s', (offsetMs, tier) => {
  const entitlement = foldTransactions([createPass('1', 'month', '2027-01-11')]);

  expect(applyExpiry(entitlement, Date.parse('2027-02-11') + offsetMs).tier).toBe(tier);
});

test('keeps the first pass of a stack open until the whole stack has ended', () => {
  const ledger = [createPass('1', 'month', '2027-01-11'), createPass('2', 'month', '2027-01-20')];

  expect(listEndedPassIds(ledger, Date.parse('2027-03-01'))).toEqual([]);
});

test('gives the same active expiry without the passes that have ended', () => {
  fc.assert(
    fc.property(ledgers, purchaseTimes, (ledger, now) => {
      const endedIds = listEndedPassIds(ledger, now);
      const getActiveUntil = (transactions) => Math.max(now, foldTransactions(transactions).expiresAt ?? 0);
      expect(getActiveUntil(ledger.filter(({ id }) => !endedIds.includes(id)))).toBe(getActiveUntil(ledger));
    }),
  );
});

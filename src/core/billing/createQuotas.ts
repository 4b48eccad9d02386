import { type } from 'arktype';
import { lightFormat } from 'date-fns/lightFormat';
import { sql } from 'kysely';

import type { CoreContext } from '../runtime/CoreContext';
import { createSettingAtom } from '../runtime/settingAtom';
import type { Tier } from './entitlement';
import { FREE_DAILY_LIMITS, type QuotaKind } from './limits';

const usageSchema = type({ dayKey: 'string', chatQuestions: 'number', translations: 'number' });

type DailyUsage = typeof usageSchema.infer;

/** Holds one use of a quota while an answer or a translation is being made. */
export interface QuotaReservation {
  /** Counts the use. Call once, after the result is stored. */
  commit(): Promise<void>;
  /** Returns the use. Has no effect after `commit`. */
  release(): void;
}

export function createQuotas({ adapters, deviceDb, store }: CoreContext, getTier: () => Tier) {
  const getDayKey = () => lightFormat(adapters.clock.now(), 'yyyy-MM-dd');
  const createEmptyUsage = (dayKey: string) => ({ dayKey, chatQuestions: 0, translations: 0 });
  const usageAtom = createSettingAtom(
    adapters.keyValueStore,
    'usage',
    usageSchema,
    createEmptyUsage(getDayKey()),
  );
  const reservations = {
    chatQuestions: new Set<QuotaReservation>(),
    translations: new Set<QuotaReservation>(),
  };

  async function getDailyUsage(): Promise<DailyUsage> {
    const dayKey = getDayKey();
    const row = await deviceDb
      .selectFrom('usageCounters')
      .selectAll()
      .where('dayKey', '=', dayKey)
      .executeTakeFirst();
    return row ?? createEmptyUsage(dayKey);
  }

  async function refreshUsage(): Promise<void> {
    store.set(usageAtom, await getDailyUsage());
  }

  async function incrementCounter(kind: QuotaKind): Promise<void> {
    await deviceDb
      .insertInto('usageCounters')
      .values({ dayKey: getDayKey(), [kind]: 1 })
      .onConflict((conflict) => conflict.column('dayKey').doUpdateSet({ [kind]: sql`${sql.ref(kind)} + 1` }))
      .execute();
  }

  /** Resolves with null when counted and reserved uses together have reached the free limit. */
  async function reserveQuota(kind: QuotaKind): Promise<QuotaReservation | null> {
    const reservation: QuotaReservation = {
      async commit() {
        await incrementCounter(kind);
        reservation.release();
        await refreshUsage();
      },
      release: () => void reservations[kind].delete(reservation),
    };
    // Reserving before the first await makes concurrent calls count each other.
    const reservedCount = reservations[kind].add(reservation).size;
    let isGranted = false;
    try {
      isGranted =
        getTier() !== 'free' || (await getDailyUsage())[kind] + reservedCount <= FREE_DAILY_LIMITS[kind];
      return isGranted ? reservation : null;
    } finally {
      if (!isGranted) reservation.release();
    }
  }

  return { usageAtom, getDailyUsage, refreshUsage, reserveQuota };
}

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FailureCode } from '../../i18n/Catalog';
import type { PassDuration } from '../../ports/PurchaseGateway';
import { useAdapters, useServices } from '../../state/services';
import { useAction } from '../../state/useAction';
import { useToast } from '../../ui/useToast';

export type PurchaseFlow = ReturnType<typeof usePurchaseFlow>;

export function usePurchaseFlow() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const offersQuery = useQuery({ queryKey: ['passOffers'], queryFn: billing.listOffers });
  const [duration, setDuration] = useState<PassDuration>('year');
  const [isExtending, setIsExtending] = useState(false);
  const [lastResult, setLastResult] = useState<FailureCode | 'pending' | null>(null);

  const purchase = useAction(async () => {
    setLastResult(null);
    const outcome = await billing.purchasePass(duration);
    if (!outcome.ok) return setLastResult(outcome.code);
    if (outcome.value === 'pending') return setLastResult('pending');
    if (outcome.value === 'cancelled') return;
    haptics.play('success');
    setIsExtending(false);
  });

  const restore = useAction(async () => {
    setLastResult(null);
    const outcome = await billing.restorePurchases();
    if (outcome.ok) showToast({ message: t('paywall.restored'), tone: 'success' });
    else setLastResult(outcome.code);
  });

  const offersOutcome = offersQuery.isFetching ? undefined : offersQuery.data;
  return {
    offers: offersOutcome?.ok ? offersOutcome.value : undefined,
    isStoreUnreachable: offersOutcome?.ok === false,
    reloadOffers: () => void offersQuery.refetch(),
    duration,
    setDuration,
    isExtending,
    startExtending: () => setIsExtending(true),
    lastResult,
    purchase,
    restore,
  };
}

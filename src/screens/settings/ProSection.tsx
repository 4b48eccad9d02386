import { useAtomValue } from 'jotai';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../state/routes';
import { useServices } from '../../state/services';
import { useAction, useShowFailure } from '../../state/useAction';
import { useFormatters } from '../../state/useFormatters';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Spinner } from '../../ui/Spinner';
import { useToast } from '../../ui/useToast';

function useProStatus(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { tier, expiresAt, familyShared } = useAtomValue(useServices().billing.entitlementAtom);
  if (tier === 'pro_permanent')
    return t(familyShared ? 'settings.pro.familyShared' : 'settings.pro.permanent');
  if (expiresAt === null) return t('settings.pro.free');
  return t(tier === 'free' ? 'settings.pro.expired' : 'settings.pro.timed', { date: formatDate(expiresAt) });
}

export function ProSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { billing } = useServices();
  const showFailure = useShowFailure();
  const showToast = useToast();
  const status = useProStatus();

  const restore = useAction(async () => {
    const outcome = await billing.restorePurchases();
    if (outcome.ok) showToast({ message: t('paywall.restored'), tone: 'success' });
    else showFailure(outcome.code);
  });

  return (
    <ListGroup>
      <ListRow
        chevron
        leading={<IconTile icon={InfinityIcon} tone="solid" />}
        title={t('settings.pro.title')}
        subtitle={status}
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        title={t('settings.pro.restore')}
        titleColor="accent"
        trailing={restore.isPending && <Spinner />}
        disabled={restore.isPending}
        onPress={() => restore.run()}
      />
    </ListGroup>
  );
}

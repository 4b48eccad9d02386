import { useAtomValue } from 'jotai';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../state/routes';
import { useServices } from '../../state/services';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsShortScreen } from '../../ui/useIsShortScreen';
import { PassPicker } from './PassPicker';
import { PaywallHeading } from './PaywallHeading';
import { PaywallNotice } from './PaywallNotice';
import { PlanComparison } from './PlanComparison';
import { usePurchaseFlow } from './usePurchaseFlow';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const entitlement = useAtomValue(useServices().billing.entitlementAtom);
  const flow = usePurchaseFlow();
  // On a short screen the passes come before the comparison, so that their prices are in view.
  const isShortScreen = useIsShortScreen();
  const price = flow.offers?.find(({ duration }) => duration === flow.duration)?.displayPrice;
  const isFree = entitlement.tier === 'free';
  const isOffering = isFree || (entitlement.tier === 'pro_timed' && flow.isExtending);

  const restoreButton = (
    <Button
      variant="plain"
      size="compact"
      label={t('paywall.restore')}
      loading={flow.restore.isPending}
      onPress={() => flow.restore.run()}
    />
  );
  const purchaseFooter = (
    <>
      <Button
        label={t(`paywall.buy.${flow.duration}`)}
        loading={flow.purchase.isPending}
        disabled={!flow.offers}
        onPress={() => flow.purchase.run()}
      />
      <Text variant="secondary" color="secondaryText" align="center" maxFontSizeMultiplier={1.4}>
        {price ? t('paywall.noRenewalWithPrice', { price }) : t('paywall.noRenewal')}
      </Text>
    </>
  );
  const activeFooter = (
    <>
      <Button label={t('common.continue')} onPress={() => navigation.goBack()} />
      {entitlement.tier === 'pro_timed' && (
        <Button variant="plain" label={t('paywall.active.extend')} onPress={flow.startExtending} />
      )}
    </>
  );

  return (
    <Screen
      scroll
      contentStyle={styles.content}
      header={<NavigationHeader leading="close" onBack={() => navigation.goBack()} actions={restoreButton} />}
      footer={isOffering ? purchaseFooter : activeFooter}
    >
      <View style={styles.heading}>
        {!isShortScreen && <IconTile icon={InfinityIcon} tone="solid" size={56} />}
        <PaywallHeading entitlement={entitlement} reason={route.params?.reason} />
      </View>
      <PaywallNotice entitlement={entitlement} flow={flow} isOffering={isOffering} />
      {!isShortScreen && <PlanComparison />}
      {isOffering && !flow.isStoreUnreachable && (
        <PassPicker
          offers={flow.offers}
          expiresAt={entitlement.expiresAt}
          selectedDuration={flow.duration}
          onSelect={flow.setDuration}
        />
      )}
      {isShortScreen && <PlanComparison />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.md },
  heading: { gap: spacing.lg, paddingHorizontal: spacing.xs },
});

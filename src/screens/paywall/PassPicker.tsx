import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { extendExpiry } from '../../core/billing/entitlement';
import type { PassDuration, PassOffer } from '../../ports/PurchaseGateway';
import { useAdapters } from '../../state/services';
import { useFormatters } from '../../state/useFormatters';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing, typography } from '../../ui/tokens';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { useIsShortScreen } from '../../ui/useIsShortScreen';

const DURATIONS = ['month', 'year'] as const;

interface PassPickerProps {
  /** Undefined while the prices load. */
  offers: PassOffer[] | undefined;
  expiresAt: number | null;
  selectedDuration: PassDuration;
  onSelect(duration: PassDuration): void;
}

export function PassPicker({ offers, expiresAt, selectedDuration, onSelect }: PassPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clock } = useAdapters();
  const { formatDate } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const isShortScreen = useIsShortScreen();

  return (
    <View role="radiogroup" style={[styles.passes, !isNarrowScreen && styles.row]}>
      {DURATIONS.map((duration) => {
        const isSelected = duration === selectedDuration;
        const price = offers?.find((offer) => offer.duration === duration)?.displayPrice;
        return (
          <Card
            key={duration}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(duration)}
            style={[
              styles.pass,
              !isNarrowScreen && styles.column,
              { borderColor: isSelected ? colors.accent : colors.border },
            ]}
          >
            <View style={styles.nameRow}>
              <Text weight="semibold" style={styles.name}>
                {t(`paywall.passes.${duration}`)}
              </Text>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accent' : 'secondaryText'}
              />
            </View>
            {price ? (
              <Text variant="title" tabular>
                {price}
              </Text>
            ) : (
              <Skeleton width={76} height={typography.title.lineHeight} />
            )}
            <Text variant={isShortScreen ? 'caption' : 'secondary'} color="secondaryText">
              {t('paywall.until', { date: formatDate(extendExpiry(expiresAt, duration, clock.now())) })}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  passes: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  pass: { padding: 14, borderWidth: 2 },
  // Growing keeps both prices on one line when only one name wraps.
  nameRow: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.sm },
  name: { flex: 1 },
});

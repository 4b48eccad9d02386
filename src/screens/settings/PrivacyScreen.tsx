import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { SettingsPage } from './SettingsPage';

const TOPICS = [
  { topic: 'device', icon: Smartphone },
  { topic: 'network', icon: Globe },
  { topic: 'purchases', icon: CreditCard },
  { topic: 'backups', icon: CloudOff },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.privacy.title')} intro={t('settings.privacy.intro')}>
      <View style={styles.cards}>
        {TOPICS.map(({ topic, icon }) => (
          <Card key={topic} style={styles.card}>
            <IconTile icon={icon} />
            <View style={styles.text}>
              <Text heading weight="semibold">
                {t(`settings.privacy.${topic}.title`)}
              </Text>
              <Text variant="secondary" color="secondaryText">
                {t(`settings.privacy.${topic}.text`)}
              </Text>
            </View>
          </Card>
        ))}
      </View>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

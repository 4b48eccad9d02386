import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../state/routes';
import { useAdapters } from '../../state/services';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { AppSection } from './AppSection';
import { DataSection } from './DataSection';
import { ProSection } from './ProSection';
import { SettingsPage } from './SettingsPage';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deviceInfo } = useAdapters();

  return (
    <SettingsPage title={t('common.settings')}>
      <ProSection />
      <AppSection />
      <DataSection />
      <SectionHeader title={t('settings.sections.about')} />
      <ListGroup>
        <ListRow
          chevron
          leading={<IconTile icon={ShieldCheck} tone="neutral" />}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          chevron
          leading={<IconTile icon={Scale} tone="neutral" />}
          title={t('settings.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
      <Text variant="caption" color="secondaryText" align="center" style={styles.version}>
        {t('settings.version', { version: deviceInfo.appVersion })}
      </Text>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: spacing.xl } });

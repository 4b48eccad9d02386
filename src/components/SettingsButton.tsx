import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../state/routes';
import { IconButton } from '../ui/IconButton';

export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Settings}
      variant="filled"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

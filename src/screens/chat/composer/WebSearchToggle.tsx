import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';

/** In a narrower window, at the default text size, the label leaves no room for the name of the scope. */
const MIN_LABELLED_WINDOW_WIDTH = 370;

export function WebSearchToggle({ isEnabled, onToggle }: { isEnabled: boolean; onToggle: () => void }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const props = { icon: Globe, label: t('chat.composer.searchWeb'), onPress: onToggle };

  if (width / fontScale >= MIN_LABELLED_WINDOW_WIDTH)
    return <Chip {...props} selected={isEnabled} style={styles.chip} />;
  return (
    <IconButton
      {...props}
      role="checkbox"
      aria-checked={isEnabled}
      size={34}
      variant={isEnabled ? 'accent' : 'filled'}
      iconSize={17}
    />
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '55%' } });

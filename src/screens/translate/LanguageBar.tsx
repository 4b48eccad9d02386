import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';
import { LanguagePicker } from './LanguagePicker';

export function LanguageBar({ disabled, onSwap }: { disabled: boolean; onSwap: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <LanguagePicker side="from" disabled={disabled} />
      <IconButton
        icon={ArrowLeftRight}
        label={t('translate.picker.swap')}
        variant="filled"
        iconSize={18}
        disabled={disabled}
        onPress={onSwap}
      />
      <LanguagePicker side="to" disabled={disabled} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs } });

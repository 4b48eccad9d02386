import type { TFunction } from 'i18next';
import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  getLanguage,
  LANGUAGE_CODES,
  type LanguageCode,
  type LanguagePair,
} from '../../core/translation/languages';
import { useServices } from '../../state/services';
import { Icon } from '../../ui/Icon';
import { OptionSheet } from '../../ui/OptionSheet';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

/** Lists recent languages first, then the others by name. */
function listOptions(t: TFunction, locale: string, recentCodes: readonly LanguageCode[]) {
  const getName = (code: LanguageCode) => t(`languageNames.${code}`);
  const collator = new Intl.Collator(locale);
  const otherCodes = LANGUAGE_CODES.filter((code) => !recentCodes.includes(code)).sort((first, second) =>
    collator.compare(getName(first), getName(second)),
  );
  return [...recentCodes, ...otherCodes].map((code) => {
    const { nativeName } = getLanguage(code);
    return {
      value: code,
      label: getName(code),
      description: nativeName === getName(code) ? undefined : nativeName,
      icon: recentCodes.includes(code) ? Clock : Globe,
    };
  });
}

/** A button with one side's language, and the sheet that changes it. */
export function LanguagePicker({ side, disabled }: { side: keyof LanguagePair; disabled: boolean }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { translation } = useServices();
  const selectedCode = useAtomValue(translation.pairAtom)[side];
  const recentCodes = useAtomValue(translation.recentLanguagesAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const options = useMemo(() => listOptions(t, i18n.language, recentCodes), [t, i18n.language, recentCodes]);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Pressable
        aria-label={t(`translate.picker.${side}Label`, { language: t(`languageNames.${selectedCode}`) })}
        disabled={disabled}
        onPress={openSheet}
        style={[styles.button, { backgroundColor: colors.surface }]}
      >
        <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
          {getLanguage(selectedCode).nativeName}
        </Text>
        <Icon icon={ChevronDown} size={16} color="secondaryText" />
      </Pressable>
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t(`translate.picker.${side}`)}
        options={options}
        selectedValue={selectedCode}
        onSelect={(code) => translation.selectLanguage(side, code)}
        search={{ label: t('common.searchLanguages'), emptyMessage: t('common.noLanguageFound') }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 44,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
  name: { flexShrink: 1 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SPEECH_LANGUAGES } from '../../../../core/speech/speechLanguages';
import { ListRow } from '../../../../ui/ListRow';
import { OptionSheet } from '../../../../ui/OptionSheet';

export function LanguageRow({
  language,
  onChange,
}: {
  language: string;
  onChange: (language: string) => void;
}) {
  const { t, i18n } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const collator = new Intl.Collator(i18n.language);
  const languageOptions = SPEECH_LANGUAGES.map(({ code, nativeName }) => {
    const translatedName = t(`languageNames.${code}`);
    return {
      value: code,
      label: translatedName,
      description: translatedName === nativeName ? undefined : nativeName,
    };
  }).sort((first, second) => collator.compare(first.label, second.label));
  const isInterfaceLanguage = ({ value }: { value: string }) => value.split('-')[0] === i18n.resolvedLanguage;
  const options = [
    {
      value: 'auto',
      label: t('workspace.transcribe.autoLanguage'),
      description: t('workspace.transcribe.autoLanguageDescription'),
    },
    {
      value: 'mixed',
      label: t('workspace.transcribe.mixedLanguages'),
      description: t('workspace.transcribe.mixedLanguagesDescription'),
    },
    ...languageOptions.filter(isInterfaceLanguage),
    ...languageOptions.filter((option) => !isInterfaceLanguage(option)),
  ];

  return (
    <>
      <ListRow
        chevron
        title={t('workspace.transcribe.language')}
        value={options.find((option) => option.value === language)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('workspace.transcribe.languageTitle')}
        options={options}
        selectedValue={language}
        onSelect={onChange}
        search={{
          label: t('common.searchLanguages'),
          emptyMessage: t('common.noLanguageFound'),
        }}
      />
    </>
  );
}

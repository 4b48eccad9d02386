import { useAtom, useAtomValue } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettingAtom } from '../../core/runtime/settingAtom';
import { INTERFACE_LANGUAGES, LANGUAGE_NAMES } from '../../i18n/languages';
import { usePreferences } from '../../state/preferences';
import { useAppNavigation } from '../../state/routes';
import { useServices } from '../../state/services';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { SectionHeader } from '../../ui/SectionHeader';

const APPEARANCES = ['system', 'light', 'dark'] as const;

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  settingAtom: SettingAtom<Value>;
  options: readonly { value: NoInfer<Value>; label: string }[];
}

function ChoiceRow<Value extends string>({ icon, title, settingAtom, options }: ChoiceRowProps<Value>) {
  const [value, setValue] = useAtom(settingAtom);
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow
        chevron
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={selectedLabel}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value>
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        selectedValue={value}
        onSelect={setValue}
      />
    </>
  );
}

export function AppSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { languageAtom, appearanceAtom } = usePreferences();
  const readySets = useAtomValue(useServices().models.readySetsAtom);
  const areModelsReady = readySets.includes('speech') && readySets.includes('language');

  return (
    <>
      <SectionHeader title={t('settings.sections.app')} />
      <ListGroup>
        <ChoiceRow
          icon={Globe}
          title={t('settings.language.title')}
          settingAtom={languageAtom}
          options={[
            { value: 'system', label: t('settings.language.system') },
            ...INTERFACE_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
        />
        <ChoiceRow
          icon={SunMoon}
          title={t('settings.appearance.title')}
          settingAtom={appearanceAtom}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        />
        <ListRow
          chevron
          leading={<IconTile icon={Download} />}
          title={t('settings.models.title')}
          subtitle={t(areModelsReady ? 'settings.models.ready' : 'settings.models.notReady')}
          onPress={() => navigation.navigate('ModelSetup')}
        />
      </ListGroup>
    </>
  );
}

import { useAtom } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '../../state/preferences';
import { useAppNavigation } from '../../state/routes';
import { useAction, useShowFailure } from '../../state/useAction';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAuthenticate } from './useAuthenticate';
import { useLastBackupText } from './useLastBackupText';
import { useReplaceLibrary } from './useReplaceLibrary';

function LockRow() {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useAtom(usePreferences().isLockEnabledAtom);
  const authenticate = useAuthenticate();
  const showFailure = useShowFailure();

  const toggle = useAction(async (shouldEnable: boolean) => {
    const result = await authenticate();
    if (result === 'unavailable' && shouldEnable) showFailure('screen_lock_missing');
    else if (result !== 'cancelled') setIsEnabled(shouldEnable);
  });

  return (
    <SwitchRow
      leading={<IconTile icon={Lock} tone="info" />}
      title={t('settings.lock.title')}
      subtitle={t('settings.lock.subtitle')}
      value={isEnabled}
      onValueChange={toggle.run}
    />
  );
}

function EraseRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const replaceLibrary = useReplaceLibrary();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon={Trash} tone="danger" />}
        title={t('settings.erase.title')}
        titleColor="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.erase.question')}
        message={t('settings.erase.message')}
        actions={[
          { label: t('settings.erase.backUpFirst'), onPress: () => navigation.navigate('Backup') },
          { label: t('settings.erase.title'), destructive: true, onPress: () => replaceLibrary('empty') },
        ]}
      />
    </>
  );
}

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lastBackupText = useLastBackupText();

  return (
    <>
      <SectionHeader title={t('settings.sections.data')} />
      <ListGroup>
        <ListRow
          chevron
          leading={<IconTile icon={Archive} tone="info" />}
          title={t('settings.backup.title')}
          subtitle={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          chevron
          leading={<IconTile icon={HardDrive} tone="info" />}
          title={t('settings.storage.title')}
          onPress={() => navigation.navigate('Storage')}
        />
        <LockRow />
        <EraseRow />
      </ListGroup>
    </>
  );
}

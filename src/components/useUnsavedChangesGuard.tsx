import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../state/routes';
import { useAction } from '../state/useAction';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface GuardOptions {
  hasChanges: boolean;
  /** Resolves with false if the changes were not saved, which keeps the user on the screen. */
  onSave(): Promise<boolean>;
  onDiscard(): Promise<void> | void;
}

/**
 * Asks before the screen is removed by a button, the back swipe or Android's back button. The screen renders
 * `guardSheet`, and passes its other ways of leaving an editor to `confirmLeave`.
 */
export function useUnsavedChangesGuard({ hasChanges, onSave, onDiscard }: GuardOptions) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [request, setRequest] = useState<{ leave: () => void } | null>(null);

  function confirmLeave(leave: () => void): void {
    if (hasChanges) setRequest({ leave });
    else leave();
  }

  usePreventRemove(hasChanges, ({ data }) => confirmLeave(() => navigation.dispatch(data.action)));

  // A share can open a screen above this one, and the pending request would then remove that screen too.
  useEffect(() => navigation.addListener('blur', () => setRequest(null)), [navigation]);

  const save = useAction(async () => {
    if (await onSave()) request?.leave();
  });
  const discard = useAction(async () => {
    await onDiscard();
    request?.leave();
  });

  const guardSheet = (
    <ConfirmSheet
      visible={request !== null}
      onClose={() => setRequest(null)}
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      actions={[
        { label: t('common.save'), onPress: save.run },
        { label: t('common.unsavedChanges.discard'), destructive: true, onPress: discard.run },
      ]}
    />
  );

  return { guardSheet, confirmLeave };
}

import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from '../../ui/Button';
import { IsCoveredContext } from '../../ui/coveredContext';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useAppLock } from './useAppLock';

/** Covers open sheets too. iOS cannot present a second modal, and Android has no window overlay. */
function TopLayer({ label, children }: { label: string; children: ReactNode }) {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

/** The screens stay mounted under the lock, so that recording, playback and drafts go on. */
export function AppLock({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { isLocked, unlock } = useAppLock();

  return (
    <>
      <View aria-hidden={isLocked} style={[styles.content, isLocked && styles.hidden]}>
        <IsCoveredContext value={isLocked}>{children}</IsCoveredContext>
      </View>
      {isLocked && (
        <TopLayer label={t('settings.lock.lockedTitle')}>
          <Screen scroll>
            <EmptyState
              icon={Lock}
              title={t('settings.lock.lockedTitle')}
              message={t('settings.lock.lockedMessage')}
              actions={<Button label={t('settings.lock.unlock')} onPress={() => unlock()} />}
            />
          </Screen>
        </TopLayer>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });

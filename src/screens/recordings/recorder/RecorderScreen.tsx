import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../state/services';
import { Button } from '../../../ui/Button';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { NavigationHeader } from '../../../ui/NavigationHeader';
import { Screen } from '../../../ui/Screen';
import { IdleRecorder } from './IdleRecorder';
import { RecorderControls } from './RecorderControls';
import { RecorderDisplay } from './RecorderDisplay';
import { useRecorderActions } from './useRecorderActions';

export function RecorderScreen() {
  const { t } = useTranslation();
  const state = useAtomValue(useServices().recordings.recorder.stateAtom);
  const { failureCode, start, stop, discard, leaveScreen, openRecording } = useRecorderActions();
  const [isDiscarding, setIsDiscarding] = useState(false);

  const header = (
    <NavigationHeader
      leading="minimize"
      leadingLabel={t(state ? 'recordings.recorder.minimize' : 'common.close')}
      onBack={leaveScreen}
      actions={
        state && (
          <Button
            label={t('common.discard')}
            variant="plain"
            size="compact"
            color="secondaryText"
            onPress={() => setIsDiscarding(true)}
          />
        )
      }
    />
  );

  return (
    <Screen scroll header={header} footer={state && <RecorderControls phase={state.phase} onStop={stop} />}>
      {state ? (
        <RecorderDisplay state={state} />
      ) : (
        <IdleRecorder failureCode={failureCode} onRetry={() => start()} onOpenRecording={openRecording} />
      )}
      <ConfirmSheet
        visible={isDiscarding && state !== null}
        title={t('recordings.recorder.discard.title')}
        message={t('recordings.recorder.discard.message')}
        actions={[{ label: t('recordings.recorder.discard.confirm'), destructive: true, onPress: discard }]}
        cancelLabel={t('recordings.recorder.discard.cancel')}
        onClose={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}

import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { LifecycleState } from '../../ports/AppLifecycle';
import { usePreferences } from '../../state/preferences';
import { useAdapters } from '../../state/services';
import { useAction } from '../../state/useAction';
import { useAuthenticate } from './useAuthenticate';

/** Locks at launch and on each move to the background, and prompts once on each return. */
export function useAppLock() {
  const { appLifecycle, authenticator, errorReporter } = useAdapters();
  const isEnabled = useAtomValue(usePreferences().isLockEnabledAtom);
  const authenticate = useAuthenticate();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const isPromptDue = useRef(isEnabled);

  // A phone without a screen lock opens the app: removing that lock already took the passcode.
  const unlock = useAction(async () => setIsLocked((await authenticate()) === 'cancelled'));

  const handleLifecycleState = useEffectEvent((state: LifecycleState) => {
    // The prompt itself makes the app inactive on iOS, and can send it to the background on Android.
    if (state === 'background' && isEnabled && !unlock.isPending) {
      Keyboard.dismiss();
      setIsLocked(true);
      isPromptDue.current = true;
    } else if (state === 'active' && isPromptDue.current) {
      isPromptDue.current = false;
      unlock.run();
    }
  });

  useEffect(() => {
    handleLifecycleState(appLifecycle.getState());
    return appLifecycle.subscribe((state) => handleLifecycleState(state));
  }, [appLifecycle]);

  useEffect(() => {
    authenticator
      .setAppSwitcherHidden(isEnabled)
      .catch((error) => errorReporter.report(error, 'hide app switcher picture'));
  }, [authenticator, errorReporter, isEnabled]);

  return { isLocked, unlock: unlock.run };
}

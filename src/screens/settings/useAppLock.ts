import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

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

  const lockIfEnabled = useEffectEvent(() => {
    // The prompt itself can send the app to the background on Android.
    if (!isEnabled || unlock.isPending) return;
    Keyboard.dismiss();
    setIsLocked(true);
    isPromptDue.current = true;
  });

  const promptIfDue = useEffectEvent(() => {
    if (!isPromptDue.current) return;
    isPromptDue.current = false;
    unlock.run();
  });

  useEffect(() => {
    if (appLifecycle.getState() === 'active') promptIfDue();
    return appLifecycle.subscribe((state) => {
      if (state === 'background') lockIfEnabled();
      if (state === 'active') promptIfDue();
    });
  }, [appLifecycle]);

  useEffect(() => {
    authenticator
      .setAppSwitcherHidden(isEnabled)
      .catch((error) => errorReporter.report(error, 'hide app switcher picture'));
  }, [authenticator, errorReporter, isEnabled]);

  return { isLocked, unlock: unlock.run };
}

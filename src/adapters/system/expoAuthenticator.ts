import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Authenticator } from '../../ports/Authenticator';

const FULL_BLUR_INTENSITY = 1;

export const expoAuthenticator: Authenticator = {
  async authenticate({ message, cancelLabel }) {
    // The error codes cannot tell a phone without a screen lock from a sensor that is busy or denied.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage: message, cancelLabel });
    return success ? 'success' : 'cancelled';
  },
  async setAppSwitcherHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // The library skips a repeated request, although a recreated activity has lost the flag. This resets it.
    await allowScreenCaptureAsync();
    // Android hides the picture only with FLAG_SECURE, which also blocks screenshots.
    if (isHidden) await preventScreenCaptureAsync();
  },
};

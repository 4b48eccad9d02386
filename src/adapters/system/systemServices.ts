import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Linking } from 'react-native';

import type { Clipboard } from '../../ports/Clipboard';
import type { Clock } from '../../ports/Clock';
import type { ErrorReporter } from '../../ports/ErrorReporter';
import type { Haptics } from '../../ports/Haptics';
import type { IdGenerator } from '../../ports/IdGenerator';
import type { KeepAwake } from '../../ports/KeepAwake';
import type { SystemAppearance } from '../../ports/SystemAppearance';
import type { UrlOpener } from '../../ports/UrlOpener';

const HAPTIC_EFFECTS = { impact: impactAsync, selection: selectionAsync, success: notificationAsync };

export const clock: Clock = {
  now: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export const idGenerator: IdGenerator = { createId: () => randomUUID() };

export const errorReporter: ErrorReporter = {
  report: (error, operationName) => console.error(`${operationName} failed`, error),
};

export const clipboard: Clipboard = {
  getText: () => getStringAsync(),
  setText: async (text) => void (await setStringAsync(text)),
};

export const haptics: Haptics = {
  play: (effect) => void HAPTIC_EFFECTS[effect]().catch((error) => errorReporter.report(error, 'haptics')),
};

export const keepAwake: KeepAwake = { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake };

export const systemAppearance: SystemAppearance = {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};

export const urlOpener: UrlOpener = {
  openUrl: async (url) => void (await Linking.openURL(url)),
  openAppSettings: () => Linking.openSettings(),
};

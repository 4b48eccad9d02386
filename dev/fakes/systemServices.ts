import type { AuthenticationResult, Authenticator } from '../../src/ports/Authenticator';
import type { Clipboard } from '../../src/ports/Clipboard';
import type { ErrorReporter } from '../../src/ports/ErrorReporter';
import type { HapticEffect, Haptics } from '../../src/ports/Haptics';
import type { KeepAwake } from '../../src/ports/KeepAwake';
import type { KeyValueStore } from '../../src/ports/KeyValueStore';
import type { SystemAppearance } from '../../src/ports/SystemAppearance';
import type { UrlOpener } from '../../src/ports/UrlOpener';

export function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    get: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    delete: (key) => void values.delete(key),
  };
}

export function createFakeClipboard(): Clipboard {
  let content = '';
  return { getText: async () => content, setText: async (text) => void (content = text) };
}

export function createFakeHaptics(): Haptics & { playedEffects: HapticEffect[] } {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: (effect) => void playedEffects.push(effect) };
}

export function createFakeKeepAwake(): KeepAwake & { activeTags: Set<string> } {
  const activeTags = new Set<string>();
  return {
    activeTags,
    activate: async (tag) => void activeTags.add(tag),
    deactivate: async (tag) => void activeTags.delete(tag),
  };
}

export function createFakeSystemAppearance(): SystemAppearance & { getColorScheme(): string } {
  let colorScheme = 'system';
  return { setColorScheme: (scheme) => void (colorScheme = scheme), getColorScheme: () => colorScheme };
}

export function createFakeUrlOpener(): UrlOpener & { openedUrls: string[] } {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openAppSettings: async () => void openedUrls.push('app-settings:'),
  };
}

export function createFakeAuthenticator() {
  let result: AuthenticationResult = 'success';
  let isAppSwitcherHidden = false;
  const authenticator: Authenticator = {
    authenticate: async () => result,
    setAppSwitcherHidden: async (isHidden) => void (isAppSwitcherHidden = isHidden),
  };
  return {
    ...authenticator,
    setResult: (nextResult: AuthenticationResult) => void (result = nextResult),
    isAppSwitcherHidden: () => isAppSwitcherHidden,
  };
}

export function createFakeErrorReporter(): ErrorReporter & { takeErrors(): unknown[] } {
  const errors: unknown[] = [];
  return { report: (error) => void errors.push(error), takeErrors: () => errors.splice(0) };
}

import { createStore, Provider as StoreProvider } from 'jotai';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Session } from '../core/openSession';
import type { Adapters } from '../ports/Adapters';
import { AppLock } from '../screens/settings/AppLock';
import { createPreferences, PreferencesContext } from '../state/preferences';
import { AdaptersContext } from '../state/services';
import { useBundledFonts } from '../ui/fonts';
import { LanguageProvider } from './LanguageProvider';
import { RootNavigator } from './RootNavigator';
import { SessionProvider } from './SessionProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProps {
  adapters: Adapters;
  /** Called each time the services have started. */
  onSessionOpen?: (session: Session) => void;
  /** Called when the first screen, or the reason that there is none, is ready to show. */
  onReady?: () => void;
}

export function App({ adapters, onSessionOpen, onReady }: AppProps) {
  const [store] = useState(createStore);
  const [preferences] = useState(() => createPreferences(adapters.keyValueStore));
  const areFontsLoaded = useBundledFonts();

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <AdaptersContext value={adapters}>
              <PreferencesContext value={preferences}>
                <LanguageProvider>
                  <ThemeProvider>
                    {areFontsLoaded && (
                      <AppLock>
                        <SessionProvider onSessionOpen={onSessionOpen} onReady={onReady}>
                          <RootNavigator />
                        </SessionProvider>
                      </AppLock>
                    )}
                  </ThemeProvider>
                </LanguageProvider>
              </PreferencesContext>
            </AdaptersContext>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

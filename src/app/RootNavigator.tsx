import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';

import { ConversationScreen } from '../screens/chat/ConversationScreen';
import { CategoriesScreen } from '../screens/knowledge/CategoriesScreen';
import { NoteEditorScreen } from '../screens/knowledge/NoteEditorScreen';
import { SourceDetailScreen } from '../screens/knowledge/SourceDetailScreen';
import { SourceListScreen } from '../screens/knowledge/SourceListScreen';
import { ModelSetupScreen } from '../screens/models/ModelSetupScreen';
import { WelcomeScreen } from '../screens/models/WelcomeScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { RecorderScreen } from '../screens/recordings/recorder/RecorderScreen';
import { WorkspaceScreen } from '../screens/recordings/workspace/WorkspaceScreen';
import { BackupScreen } from '../screens/settings/BackupScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StorageScreen } from '../screens/settings/StorageScreen';
import { TranslationHistoryScreen } from '../screens/translate/TranslationHistoryScreen';
import { usePreferences } from '../state/preferences';
import type { RootRoutes } from '../state/routes';
import { useTheme } from '../ui/theme';
import { ShareRouter } from './ShareRouter';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
}

// No screen has `getId`: it reorders the stack, after which react-native-screens 4.26 can stop delivering touches.
export function RootNavigator() {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const isWelcomeComplete = useAtomValue(usePreferences().isWelcomeCompleteAtom);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={isWelcomeComplete ? 'Tabs' : 'Welcome'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ModelSetup" component={ModelSetupScreen} />
        <Stack.Screen name="SourceList" component={SourceListScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="SourceDetail" component={SourceDetailScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        {/* On iOS 26 the back swipe starts anywhere on the screen, which includes the scrubber. */}
        <Stack.Screen
          name="Workspace"
          component={WorkspaceScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="TranslationHistory" component={TranslationHistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        {/* A native modal would cover the toasts and the app lock, so these are cards that slide up. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="Recorder" component={RecorderScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && isWelcomeComplete && <ShareRouter />}
    </NavigationContainer>
  );
}

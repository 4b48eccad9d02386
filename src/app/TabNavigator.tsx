import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ThreadListScreen } from '../screens/chat/ThreadListScreen';
import { KnowledgeScreen } from '../screens/knowledge/KnowledgeScreen';
import { RecordingsScreen } from '../screens/recordings/list/RecordingsScreen';
import { TranslateScreen } from '../screens/translate/TranslateScreen';
import type { TabRoutes } from '../state/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Knowledge" component={KnowledgeScreen} />
      <Tabs.Screen name="Chat" component={ThreadListScreen} />
      <Tabs.Screen name="Recordings" component={RecordingsScreen} />
      <Tabs.Screen name="Translate" component={TranslateScreen} />
    </Tabs.Navigator>
  );
}

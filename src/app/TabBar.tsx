import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Languages from 'lucide-react-native/icons/languages';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecorderBar } from '../components/RecorderBar';
import type { TabRoutes } from '../state/routes';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from '../ui/tokens';
import { useIsLandscapePhone } from '../ui/useIsLandscapePhone';

const TABS = {
  Knowledge: { icon: LibraryBig, labelKey: 'common.tabs.knowledge' },
  Chat: { icon: MessageCircle, labelKey: 'common.tabs.chat' },
  Recordings: { icon: AudioLines, labelKey: 'common.tabs.recordings' },
  Translate: { icon: Languages, labelKey: 'common.tabs.translate' },
} as const;

// Four labels share the width, so they scale less than body text.
const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLandscapePhone = useIsLandscapePhone();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  return (
    <View>
      <RecorderBar />
      <View style={[styles.bar, barStyle]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const { icon, labelKey } = TABS[route.name as keyof TabRoutes];
            const isSelected = index === state.index;
            const color = isSelected ? 'accent' : 'secondaryText';
            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-label={t(labelKey)}
                aria-selected={isSelected}
                style={[styles.tab, isLandscapePhone && styles.inlineTab]}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                  navigation.navigate(route.name);
                }}
              >
                <Icon icon={icon} size={24} color={color} />
                <Text
                  variant="caption"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {t(labelKey)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  inlineTab: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
});

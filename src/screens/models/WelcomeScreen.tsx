import AudioLines from 'lucide-react-native/icons/audio-lines';
import Languages from 'lucide-react-native/icons/languages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCompleteWelcome } from '../../state/preferences';
import type { ScreenProps } from '../../state/routes';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const FEATURES = [
  { id: 'record', icon: Mic, tone: 'danger' },
  { id: 'ask', icon: MessageCircle, tone: 'info' },
  { id: 'translate', icon: Languages, tone: 'violet' },
  { id: 'backup', icon: ShieldCheck, tone: 'accent' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const completeWelcome = useCompleteWelcome();

  function openRoutes(names: ('Tabs' | 'ModelSetup')[]): void {
    completeWelcome();
    navigation.reset({ index: names.length - 1, routes: names.map((name) => ({ name })) });
  }

  const footer = (
    <>
      <Button label={t('models.setUp')} onPress={() => openRoutes(['Tabs', 'ModelSetup'])} />
      <Button label={t('models.welcome.later')} variant="plain" onPress={() => openRoutes(['Tabs'])} />
    </>
  );

  return (
    <Screen scroll footer={footer} contentStyle={styles.content}>
      <IconTile icon={AudioLines} tone="solid" size={64} />
      <View style={styles.introduction}>
        <Text variant="largeTitle" heading>
          {t('models.welcome.title')}
        </Text>
        <Text color="secondaryText">{t('models.welcome.privacy')}</Text>
      </View>
      {FEATURES.map(({ id, icon, tone }) => (
        <View key={id} style={styles.feature}>
          <IconTile icon={icon} tone={tone} size={44} />
          <View style={styles.featureTexts}>
            <Text weight="semibold">{t(`models.welcome.${id}.title`)}</Text>
            <Text variant="secondary" color="secondaryText">
              {t(`models.welcome.${id}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  introduction: { gap: spacing.sm, marginBottom: spacing.xs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  featureTexts: { flex: 1 },
});

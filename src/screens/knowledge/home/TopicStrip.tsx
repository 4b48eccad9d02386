import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useTopics } from '../../../state/queries/knowledge';
import { useAppNavigation } from '../../../state/routes';
import { Chip } from '../../../ui/Chip';
import { spacing } from '../../../ui/tokens';

export function TopicStrip() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: topics } = useTopics();
  if (!topics?.length) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {topics.map(({ label, sourceCount: count }) => (
        <Chip
          key={label}
          icon={Hash}
          label={count > 1 ? t('knowledge.topics.withCount', { label, total: count }) : label}
          aria-label={t('knowledge.topics.open', { label, count })}
          onPress={() => navigation.navigate('SourceList', { topic: label })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The strip scrolls under the list's side padding.
  strip: { marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});

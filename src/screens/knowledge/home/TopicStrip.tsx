import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTopics } from '../../../state/queries/knowledge';
import { useAppNavigation } from '../../../state/routes';
import { Chip } from '../../../ui/Chip';
import { ChipStrip } from '../../../ui/ChipStrip';
import { spacing } from '../../../ui/tokens';

export function TopicStrip() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: topics } = useTopics();
  if (!topics?.length) return null;

  return (
    <ChipStrip style={styles.strip}>
      {topics.map(({ label, sourceCount: count }) => (
        <Chip
          key={label}
          icon={Hash}
          label={count > 1 ? t('knowledge.topics.withCount', { label, total: count }) : label}
          aria-label={t('knowledge.topics.open', { label, count })}
          onPress={() => navigation.navigate('SourceList', { topic: label })}
        />
      ))}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  // The strip scrolls under the list's side padding.
  strip: { marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
});

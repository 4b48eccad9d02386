import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupReminder } from '../../../components/BackupReminder';
import { ModelSetupPrompt } from '../../../components/ModelSetupPrompt';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/tokens';
import { ImportResults } from '../import/ImportResults';
import type { SourceSelection } from '../list/useSourceSelection';
import { CategoryGrid } from './CategoryGrid';
import { EmbeddingProgressCard } from './EmbeddingProgressCard';
import { TopicStrip } from './TopicStrip';

/** Everything above the recent sources. It stays during a selection, so that the rows do not move. */
export function LibraryOverview({ selection }: { selection: SourceSelection }) {
  const { t } = useTranslation();
  const selectAction = { label: t('knowledge.list.select'), onPress: selection.startSelecting };
  return (
    <View>
      <TopicStrip />
      <ImportResults />
      <ModelSetupPrompt set="language" style={styles.prompt} />
      <EmbeddingProgressCard />
      <BackupReminder />
      <CategoryGrid />
      <SectionHeader
        title={t('knowledge.recent')}
        action={selection.isSelecting ? undefined : selectAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { marginTop: spacing.lg } });

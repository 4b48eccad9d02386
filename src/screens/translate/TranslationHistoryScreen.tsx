import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadErrorState } from '../../components/LoadErrorState';
import { useTranslationHistory } from '../../state/queries/translate';
import { useAppNavigation } from '../../state/routes';
import { useServices } from '../../state/services';
import { useAction } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { renderContentScrollView } from '../../ui/ContentScrollView';
import { LoadingState } from '../../ui/LoadingState';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { ScrollingEmptyState } from '../../ui/ScrollingEmptyState';
import { spacing } from '../../ui/tokens';
import { HistoryCard } from './HistoryCard';

export function TranslationHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { translation } = useServices();
  const { data: translations, isError, refetch, loadNextPage } = useTranslationHistory();
  const [isClearSheetVisible, setIsClearSheetVisible] = useState(false);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const clearHistory = useAction(translation.clearHistory);
  const deleteTranslation = useAction(translation.deleteTranslation);

  // Leaving the screen stops speech.
  useEffect(() => translation.conversation.leave, [translation]);

  function renderContent() {
    if (isError) return <LoadErrorState onRetry={refetch} />;
    if (!translations) return <LoadingState />;
    if (translations.length === 0) {
      return (
        <ScrollingEmptyState
          icon={History}
          title={t('translate.history.emptyTitle')}
          message={t('translate.history.emptyMessage')}
          actions={<Button label={t('translate.history.emptyAction')} onPress={() => navigation.goBack()} />}
        />
      );
    }
    return (
      <FlashList
        data={translations}
        renderScrollComponent={renderContentScrollView}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HistoryCard translation={item} onDelete={() => setIdToDelete(item.id)} />}
        onEndReached={loadNextPage}
        contentContainerStyle={styles.list}
      />
    );
  }

  const clearButton = translations?.length ? (
    <Button
      label={t('common.clear')}
      variant="plain"
      size="compact"
      onPress={() => setIsClearSheetVisible(true)}
    />
  ) : undefined;

  return (
    <Screen
      list
      header={
        <NavigationHeader
          title={t('translate.history.title')}
          onBack={() => navigation.goBack()}
          actions={clearButton}
        />
      }
    >
      {renderContent()}
      <ConfirmSheet
        visible={isClearSheetVisible}
        onClose={() => setIsClearSheetVisible(false)}
        title={t('translate.history.clearTitle')}
        message={t('translate.history.clearMessage')}
        actions={[{ label: t('translate.history.clear'), destructive: true, onPress: clearHistory.run }]}
      />
      <ConfirmSheet
        visible={idToDelete !== null}
        onClose={() => setIdToDelete(null)}
        title={t('translate.history.deleteTitle')}
        message={t('translate.history.deleteMessage')}
        actions={[
          {
            label: t('common.delete'),
            destructive: true,
            onPress: () => idToDelete && deleteTranslation.run(idToDelete),
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});

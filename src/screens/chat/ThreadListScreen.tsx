import { FlashList } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadErrorState } from '../../components/LoadErrorState';
import { ModelSetupPrompt } from '../../components/ModelSetupPrompt';
import { SettingsButton } from '../../components/SettingsButton';
import { SOURCE_KIND_TILES } from '../../components/SourceKindTile';
import { useThreads } from '../../state/queries/chat';
import { useAppNavigation } from '../../state/routes';
import { Button } from '../../ui/Button';
import { ContentScrollView, renderContentScrollView } from '../../ui/ContentScrollView';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { LargeTitleHeader } from '../../ui/LargeTitleHeader';
import { LoadingState } from '../../ui/LoadingState';
import { getRowPosition } from '../../ui/rowPosition';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { ThreadRow } from './ThreadRow';
import { useThreadSheets } from './useThreadSheets';

export function ThreadListScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: threads, isError, refetch, loadNextPage } = useThreads();
  const { threadSheets, openSheet } = useThreadSheets();
  const startThread = () => navigation.navigate('Conversation');

  function renderContent() {
    if (isError) return <LoadErrorState onRetry={refetch} />;
    if (!threads) return <LoadingState />;
    if (threads.length === 0) {
      return (
        <ContentScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            tiles={[SOURCE_KIND_TILES.pdf, { icon: MessageCircle }, SOURCE_KIND_TILES.note]}
            title={t('chat.empty.title')}
            message={t('chat.empty.message')}
            actions={<Button label={t('chat.empty.action')} icon={SquarePen} onPress={startThread} />}
          />
          <ModelSetupPrompt set="language" style={styles.modelPrompt} />
        </ContentScrollView>
      );
    }
    return (
      <FlashList
        data={threads}
        renderScrollComponent={renderContentScrollView}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ModelSetupPrompt set="language" style={styles.listPrompt} />}
        onEndReached={loadNextPage}
        renderItem={({ item, index }) => (
          <ThreadRow
            {...getRowPosition(index, threads.length)}
            thread={item}
            onOpenMenu={() => openSheet('menu', item)}
            onDelete={() => openSheet('delete', item)}
          />
        )}
      />
    );
  }

  const actions = (
    <>
      <SettingsButton />
      <IconButton
        icon={SquarePen}
        iconSize={20}
        variant="accent"
        label={t('chat.newChat')}
        onPress={startThread}
      />
    </>
  );
  return (
    <Screen bottomInset={false} header={<LargeTitleHeader title={t('chat.title')} actions={actions} />}>
      {renderContent()}
      {threadSheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  listPrompt: { marginBottom: spacing.md },
  modelPrompt: { margin: spacing.lg, marginTop: spacing.sm },
});

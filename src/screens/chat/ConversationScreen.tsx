import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../../components/LoadErrorState';
import { isSameScope } from '../../core/chat/threadStore';
import type { SearchScope } from '../../core/search/SearchScope';
import { useThread, useTurns } from '../../state/queries/chat';
import type { ScreenProps } from '../../state/routes';
import { useServices } from '../../state/services';
import { useLeaveScreen } from '../../state/useLeaveScreen';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Composer } from './composer/Composer';
import { ScopeOptions } from './composer/ScopeOptions';
import { NewThreadSuggestions } from './NewThreadSuggestions';
import { TurnList } from './TurnList';
import { useQuestionActions } from './useQuestionActions';
import { useThreadSheets } from './useThreadSheets';

export function ConversationScreen(props: ScreenProps<'Conversation'>) {
  const { navigation, route } = props;
  const { t } = useTranslation();
  const { chat } = useServices();
  const threadId = route.params?.threadId;
  const { data: thread } = useThread(threadId);
  const { data: turns, isError, refetch, loadNextPage } = useTurns(threadId);
  const actions = useQuestionActions(props);
  const { threadSheets, openSheet } = useThreadSheets(useLeaveScreen());
  const [isScopePickerVisible, setIsScopePickerVisible] = useState(false);

  const scope = thread?.scope ?? route.params?.scope ?? { kind: 'all' };
  const generatingTurn = turns?.find(({ status }) => status === 'generating');

  function selectScope(selectedScope: SearchScope): void {
    setIsScopePickerVisible(false);
    // A thread's scope is fixed, so another scope starts a new thread.
    if (!isSameScope(selectedScope, scope))
      navigation.setParams({ threadId: undefined, scope: selectedScope });
  }

  function renderContent() {
    if (threadId === undefined)
      return <NewThreadSuggestions scope={scope} onAsk={actions.ask} onSelectScope={selectScope} />;
    if (isError) return <LoadErrorState onRetry={refetch} />;
    if (!turns) return <LoadingState variant="text" />;
    return <TurnList turns={turns} scope={scope} actions={actions} onLoadOlder={loadNextPage} />;
  }

  const header = (
    <NavigationHeader
      title={threadId === undefined ? t('chat.newChat') : thread?.title}
      onBack={() => navigation.goBack()}
      actions={
        thread && (
          <IconButton
            icon={Ellipsis}
            label={t('common.moreOptions')}
            onPress={() => openSheet('menu', thread)}
          />
        )
      }
    />
  );
  return (
    <Screen background="surface" header={header}>
      <View style={styles.content}>{renderContent()}</View>
      <Composer
        threadId={threadId}
        scope={scope}
        onAsk={actions.ask}
        onStop={generatingTurn && (() => chat.stopAnswer(generatingTurn.threadId))}
        onChangeScope={() => setIsScopePickerVisible(true)}
      />
      <Sheet
        visible={isScopePickerVisible}
        onClose={() => setIsScopePickerVisible(false)}
        title={t('chat.scope.title')}
        message={threadId && t('chat.scope.startsNewChat')}
        scroll={false}
      >
        <ScopeOptions selectedScope={scope} onSelect={selectScope} />
      </Sheet>
      {threadSheets}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

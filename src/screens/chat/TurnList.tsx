import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ModelSetupPrompt } from '../../components/ModelSetupPrompt';
import type { Turn } from '../../core/chat/Turn';
import type { SearchScope } from '../../core/search/SearchScope';
import { renderContentScrollView } from '../../ui/ContentScrollView';
import { spacing } from '../../ui/tokens';
import { LastQuestionNotice } from './LastQuestionNotice';
import { TurnView } from './TurnView';
import type { QuestionActions } from './useQuestionActions';

interface TurnListProps {
  /** Newest first. */
  turns: readonly Turn[];
  scope: SearchScope;
  actions: QuestionActions;
  onLoadOlder(): void;
}

/** The list is inverted, so that the end of the thread stays in view as an answer grows or the keyboard opens. */
export function TurnList({ turns, scope, actions, onLoadOlder }: TurnListProps) {
  const listRef = useRef<FlatList<Turn>>(null);
  const newestAnswerId = turns[0]?.answerId;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [newestAnswerId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={turns}
      renderScrollComponent={renderContentScrollView}
      keyExtractor={({ answerId }) => answerId}
      initialNumToRender={4}
      windowSize={9}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <LastQuestionNotice />
          <ModelSetupPrompt set="language" style={styles.modelPrompt} />
        </>
      }
      onEndReached={onLoadOlder}
      renderItem={({ item, index }) => (
        <TurnView turn={item} scope={scope} actions={index === 0 ? actions : undefined} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end puts a short thread at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  modelPrompt: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
});

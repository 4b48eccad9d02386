import { StyleSheet, View } from 'react-native';

import type { Turn } from '../../core/chat/Turn';
import type { SearchScope } from '../../core/search/SearchScope';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { NothingFound } from './answer/NothingFound';
import { StoredAnswer } from './answer/StoredAnswer';
import { StreamingAnswer } from './answer/StreamingAnswer';
import type { QuestionActions } from './useQuestionActions';

interface TurnViewProps {
  turn: Turn;
  scope: SearchScope;
  /** Only the newest turn can be retried. */
  actions?: QuestionActions;
}

export function TurnView({ turn, scope, actions }: TurnViewProps) {
  const { colors } = useTheme();

  function renderAnswer() {
    if (turn.status === 'generating') return <StreamingAnswer threadId={turn.threadId} />;
    if (turn.status === 'nothing_found') {
      return (
        <NothingFound
          turn={turn}
          scope={scope}
          onAnswerAnyway={actions && (() => actions.answerAnyway(turn))}
        />
      );
    }
    return (
      <StoredAnswer
        turn={turn}
        onRetry={actions && (() => actions.retry(turn))}
        onAskAgain={actions && (() => actions.ask({ text: turn.question }))}
      />
    );
  }

  return (
    <View style={styles.turn}>
      <View style={[styles.question, { backgroundColor: colors.fill }]}>
        <Text selectable>{turn.question}</Text>
      </View>
      {renderAnswer()}
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
  },
});

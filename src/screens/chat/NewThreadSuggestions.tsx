import Hash from 'lucide-react-native/icons/hash';
import ListCollapse from 'lucide-react-native/icons/list-collapse';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../../components/LoadErrorState';
import { ModelSetupPrompt } from '../../components/ModelSetupPrompt';
import type { Source } from '../../core/knowledge/sourceQueries';
import type { SearchScope } from '../../core/search/SearchScope';
import { useNewestSource } from '../../state/queries/chat';
import { useAppNavigation } from '../../state/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ContentScrollView } from '../../ui/ContentScrollView';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { LoadingState } from '../../ui/LoadingState';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { CategoryScopeChips } from './CategoryScopeChips';
import type { QuestionActions } from './useQuestionActions';
import { useScopeLabel } from './useScopeLabel';

const TOPIC_SUGGESTION_COUNT = 2;

interface SuggestionsProps {
  scope: SearchScope;
  onAsk: QuestionActions['ask'];
}

function SuggestionList({ source, scope, onAsk }: SuggestionsProps & { source: Source }) {
  const { t } = useTranslation();
  const isOneSource = scope.kind === 'source';
  const suggestions = [
    {
      icon: ListCollapse,
      text: isOneSource
        ? t('chat.start.summarizeThis')
        : t('chat.start.summarizeTitle', { title: source.title }),
      scope: { kind: 'source', sourceId: source.id } as const,
    },
    ...source.topics.slice(0, TOPIC_SUGGESTION_COUNT).map((topic) => ({
      icon: Hash,
      text: t(isOneSource ? 'chat.start.askTopic' : 'chat.start.askTopicInAll', { topic }),
      scope,
    })),
  ];

  return (
    <View style={styles.suggestions}>
      {suggestions.map(({ icon, ...question }) => (
        <Card key={question.text} variant="outline" onPress={() => onAsk(question)} style={styles.suggestion}>
          <Icon icon={icon} size={18} color="accent" />
          <Text variant="secondary" weight="medium" numberOfLines={2} style={styles.suggestionText}>
            {question.text}
          </Text>
        </Card>
      ))}
    </View>
  );
}

export function NewThreadSuggestions({
  scope,
  onAsk,
  onSelectScope,
}: SuggestionsProps & { onSelectScope: (scope: SearchScope) => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { label } = useScopeLabel(scope);
  const { data: source, isError, refetch } = useNewestSource(scope);
  if (isError) return <LoadErrorState onRetry={refetch} />;
  if (source === undefined) return <LoadingState variant="text" />;

  return (
    <ContentScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      {source ? (
        <>
          <EmptyState
            icon={MessageCircle}
            title={t('chat.start.title')}
            message={
              scope.kind === 'all'
                ? t('chat.start.allMessage')
                : t('chat.start.scopedMessage', { scope: label })
            }
          />
          {scope.kind === 'all' && <CategoryScopeChips onSelect={onSelectScope} />}
          <SuggestionList source={source} scope={scope} onAsk={onAsk} />
        </>
      ) : (
        <EmptyState
          icon={MessageCircle}
          title={t('chat.start.noSourcesTitle')}
          message={t('chat.start.noSourcesMessage')}
          actions={
            <Button
              variant="soft"
              label={t('chat.start.addSource')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Knowledge' })}
            />
          }
        />
      )}
      <ModelSetupPrompt set="language" style={styles.modelPrompt} />
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 13,
    borderRadius: radii.button,
  },
  suggestionText: { flex: 1 },
  modelPrompt: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});

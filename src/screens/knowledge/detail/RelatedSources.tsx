import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceKindTile } from '../../../components/SourceKindTile';
import type { SourceSummary } from '../../../core/knowledge/sourceQueries';
import { useRelatedSources } from '../../../state/queries/knowledge';
import { useAppNavigation } from '../../../state/routes';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/tokens';
import { useSourceSubtitle } from '../list/useSourceSubtitle';
import { useCategoryNameById } from '../useCategoryNameById';

function RelatedSourceCard({ source }: { source: SourceSummary }) {
  const navigation = useAppNavigation();
  const formatSubtitle = useSourceSubtitle();
  const categoryName = useCategoryNameById(source.categoryId);
  return (
    <Card
      variant="outline"
      style={styles.card}
      // A second tap during the transition must not push the screen again.
      onPress={() => navigation.isFocused() && navigation.push('SourceDetail', { sourceId: source.id })}
    >
      <SourceKindTile kind={source.kind} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {source.title}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {formatSubtitle(source, categoryName)}
        </Text>
      </View>
    </Card>
  );
}

interface RelatedSourcesProps {
  sourceId: string;
  heading?: ReactNode;
  emptyState?: ReactNode;
}

export function RelatedSources({ sourceId, heading, emptyState }: RelatedSourcesProps) {
  const { data: sources } = useRelatedSources(sourceId);
  if (!sources) return null;
  if (sources.length === 0) return emptyState;
  return (
    <View style={styles.list}>
      {heading}
      {sources.map((source) => (
        <RelatedSourceCard key={source.id} source={source} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  texts: { flex: 1 },
});

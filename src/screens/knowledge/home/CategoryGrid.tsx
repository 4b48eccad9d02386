import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCategories } from '../../../state/queries/knowledge';
import { useAppNavigation } from '../../../state/routes';
import { useCategoryName } from '../../../state/useCategoryName';
import { useFormatters } from '../../../state/useFormatters';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/tokens';

const COLLAPSED_CATEGORY_COUNT = 8;
/** At the default text size. A narrower window cuts ordinary names short in two columns. */
const MIN_TWO_COLUMN_WIDTH = 340;

export function CategoryGrid() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const getCategoryName = useCategoryName();
  const { width, fontScale } = useWindowDimensions();
  const categories = useCategories().data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCategories = isExpanded ? categories : categories.slice(0, COLLAPSED_CATEGORY_COUNT);
  const cellWidth = width / fontScale >= MIN_TWO_COLUMN_WIDTH && categories.length > 1 ? '50%' : '100%';

  return (
    <View>
      <SectionHeader
        title={t('knowledge.categories.title')}
        action={{
          label: t('common.edit'),
          accessibilityLabel: t('knowledge.categories.edit'),
          onPress: () => navigation.navigate('Categories'),
        }}
      />
      <View style={styles.grid}>
        {visibleCategories.map((category) => (
          <View key={category.id} style={[styles.cell, { width: cellWidth }]}>
            <Card
              aria-label={t('knowledge.categories.open', {
                name: getCategoryName(category),
                count: category.sourceCount,
              })}
              onPress={() => navigation.navigate('SourceList', { categoryId: category.id })}
              style={styles.card}
            >
              <Icon icon={Folder} size={18} color="accent" />
              <Text weight="semibold" numberOfLines={2} style={styles.name}>
                {getCategoryName(category)}
              </Text>
              <Text variant="secondary" color="secondaryText" tabular>
                {formatNumber(category.sourceCount)}
              </Text>
            </Card>
          </View>
        ))}
      </View>
      {visibleCategories.length < categories.length && (
        <Button
          variant="plain"
          label={t('knowledge.categories.showAll', { total: categories.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  name: { flex: 1 },
});
